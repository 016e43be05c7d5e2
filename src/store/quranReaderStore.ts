import type { VersePosition } from '../domain/quran/verseId';
import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export interface QuranReaderState {
  lastPosition: VersePosition | null;
  /** The size of the verses, in percent of the default. */
  textScalePercent: number;
  isTranslationVisible: boolean;
}

export function createQuranReaderStore(
  context: StoreContext,
): PersistedStore<QuranReaderState> {
  return createPersistedStore<QuranReaderState>(context, {
    name: 'quranReader',
    version: 1,
    initialState: {
      lastPosition: null,
      textScalePercent: 100,
      isTranslationVisible: true,
    },
    validators: {
      lastPosition: (lastPosition) =>
        lastPosition === null ||
        hasFields(lastPosition, { surah: 'number', verse: 'number' }),
    },
  });
}
