import { INVOCATION_TARGETS } from '../../domain/invocations/invocationTargets';
import { MINUTE_MS, type IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import type {
  InvocationState,
  InvocationStore,
} from '../../store/invocationStore';
import type { ReminderSource } from './ReminderSource';

/** Leaves time for the prayer itself. */
export const REMINDER_DELAY_MINUTES = 20;

const REMINDERS = [
  { key: 'morning', prayer: 'fajr' },
  { key: 'evening', prayer: 'asr' },
] as const;

function getFinishedDate(
  { countsByOccasion }: InvocationState,
  key: (typeof REMINDERS)[number]['key'],
): IsoDate | undefined {
  const entry = countsByOccasion[INVOCATION_TARGETS[key].id];
  return entry?.isFinished ? entry.date : undefined;
}

/** The reminders after Fajr and Asr, except that of an occasion already finished on its day. */
export function createInvocationReminders(
  store: InvocationStore,
): ReminderSource {
  return {
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        // The store also changes at each tap on a counter.
        const hasChanged =
          state.areRemindersEnabled !== previous.areRemindersEnabled ||
          REMINDERS.some(
            ({ key }) =>
              getFinishedDate(state, key) !== getFinishedDate(previous, key),
          );
        if (hasChanged) listener();
      }),
    listReminders({ prayerDays }) {
      const state = store.getState();
      if (!state.areRemindersEnabled) return [];
      return prayerDays.flatMap(({ date, times }) =>
        REMINDERS.flatMap(({ key, prayer }) => {
          const prayerTime = times[prayer]?.time;
          if (!prayerTime || getFinishedDate(state, key) === date) return [];
          return {
            id: `invocations-${date}-${key}`,
            time: new Date(
              prayerTime.getTime() + REMINDER_DELAY_MINUTES * MINUTE_MS,
            ),
            title: t(`invocations.reminders.${key}`),
            body: t('invocations.reminders.body'),
            link: `oulfa://invocation-session/${INVOCATION_TARGETS[key].id}`,
          };
        }),
      );
    },
  };
}
