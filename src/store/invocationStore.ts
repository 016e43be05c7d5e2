import type { InvocationCounts } from '../domain/invocations/invocationProgress';
import type { IsoDate } from '../domain/time/isoDate';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface DailyCounts {
  date: IsoDate;
  counts: InvocationCounts;
  /** Stored for the reminders, which are planned without the invocations. */
  isFinished: boolean;
}

export interface InvocationState {
  /** The last day on which each occasion was counted, by its id. */
  countsByOccasion: Record<string, DailyCounts>;
  /** The size of the texts, in percent of the default. */
  textScalePercent: number;
  isTransliterationVisible: boolean;
  areRemindersEnabled: boolean;
}

export type InvocationStore = PersistedStore<InvocationState>;

const NO_COUNTS: InvocationCounts = {};

export function createInvocationStore(context: StoreContext): InvocationStore {
  return createPersistedStore<InvocationState>(context, {
    name: 'invocations',
    version: 1,
    initialState: {
      countsByOccasion: {},
      textScalePercent: 100,
      isTransliterationVisible: true,
      areRemindersEnabled: false,
    },
    validators: {
      countsByOccasion: (entries) =>
        Object.values(entries).every(
          ({ date, counts }) => typeof date === 'string' && Boolean(counts),
        ),
    },
  });
}

export function getInvocationCounts(
  { countsByOccasion }: InvocationState,
  occasionId: string,
  date: IsoDate,
): InvocationCounts {
  const entry = countsByOccasion[occasionId];
  return entry?.date === date ? entry.counts : NO_COUNTS;
}

export function setInvocationCounts(
  store: InvocationStore,
  occasionId: string,
  dailyCounts: DailyCounts,
): void {
  store.setState(({ countsByOccasion }) => ({
    countsByOccasion: { ...countsByOccasion, [occasionId]: dailyCounts },
  }));
}
