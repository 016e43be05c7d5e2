import type { RepeatCount } from '../domain/player/queue';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface RecitationSettings {
  /** How many times each verse plays before the next one. Null until the user chooses. */
  verseRepeatCount: RepeatCount | null;
}

export type RecitationStore = PersistedStore<RecitationSettings>;

export function getVerseRepeatCount(settings: RecitationSettings): RepeatCount {
  return settings.verseRepeatCount ?? 1;
}

export function createRecitationStore(context: StoreContext): RecitationStore {
  return createPersistedStore<RecitationSettings>(context, {
    name: 'recitation',
    version: 1,
    initialState: { verseRepeatCount: null },
    validators: {
      verseRepeatCount: (count) =>
        count === null || count === 'forever' || Number.isInteger(count),
    },
  });
}
