import type { VersePosition } from '../domain/quran/verseId';
import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export const READER_VIEWS = ['verses', 'pages'] as const;

export interface ReadingPosition extends VersePosition {
  /** Milliseconds since the epoch. Null for the position of version 1, which had no date. */
  readAt: number | null;
}

export interface QuranReaderState {
  /** At most one per surah, the most recent first. */
  positions: ReadingPosition[];
  view: (typeof READER_VIEWS)[number];
  /** The size of the verses, in percent of the default. */
  textScalePercent: number;
  isTranslationVisible: boolean;
  isTransliterationVisible: boolean;
  /** The hour of the reading plan's reminder, or null when it is off. */
  planReminderHour: number | null;
}

export type QuranReaderStore = PersistedStore<QuranReaderState>;

interface Version1State extends Pick<
  QuranReaderState,
  'textScalePercent' | 'isTranslationVisible'
> {
  lastPosition: VersePosition | null;
}

const INITIAL_STATE: QuranReaderState = {
  positions: [],
  view: 'verses',
  textScalePercent: 100,
  isTranslationVisible: true,
  isTransliterationVisible: false,
  planReminderHour: null,
};

function migrateVersion1(storedState: unknown): QuranReaderState {
  const { lastPosition, ...settings } = storedState as Version1State;
  return {
    ...INITIAL_STATE,
    ...settings,
    positions: lastPosition ? [{ ...lastPosition, readAt: null }] : [],
  };
}

export function createQuranReaderStore(
  context: StoreContext,
): QuranReaderStore {
  return createPersistedStore<QuranReaderState>(context, {
    name: 'quranReader',
    version: 2,
    initialState: INITIAL_STATE,
    migrate: migrateVersion1,
    validators: {
      positions: (positions) =>
        positions.every((position) =>
          hasFields(position, { surah: 'number', verse: 'number' }),
        ),
      view: (view) => READER_VIEWS.includes(view),
      planReminderHour: (hour) => hour === null || Number.isInteger(hour),
    },
  });
}

export function findReadingPosition(
  { positions }: QuranReaderState,
  surah: number,
): ReadingPosition | undefined {
  return positions.find((position) => position.surah === surah);
}

export function saveReadingPosition(
  store: QuranReaderStore,
  { surah, verse }: VersePosition,
): void {
  store.setState(({ positions }) => ({
    positions: [
      { surah, verse, readAt: Date.now() },
      ...positions.filter((position) => position.surah !== surah),
    ],
  }));
}
