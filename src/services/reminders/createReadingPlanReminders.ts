import { setHours } from 'date-fns/setHours';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { HijriCalendar } from '../../domain/hijri/hijriDate';
import { getPlanStatus } from '../../domain/quran/readingPlan';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { listDates, toLocalNoon } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';
import {
  getReadingPlan,
  listPagesRead,
} from '../../store/memberRecords/readingPlanRecords';
import type { QuranReaderStore } from '../../store/quranReaderStore';
import type { ReminderSource } from './ReminderSource';

const DAY_COUNT = 7;

/** One reminder on each day whose portion is unread. */
export function createReadingPlanReminders(
  records: MemberRecords,
  readerStore: QuranReaderStore,
  calendarStore: StoreApi<HijriCalendar>,
): ReminderSource {
  const listReminders: ReminderSource['listReminders'] = ({ now }) => {
    const hour = readerStore.getState().planReminderHour;
    const plan = getReadingPlan(records);
    if (hour === null || !plan) return [];
    const pagesRead = listPagesRead(records.getCollection('pageRead'));
    const calendar = calendarStore.getState();
    return listDates(getDeviceDate(now), DAY_COUNT)
      .filter(
        (date) =>
          getPlanStatus(plan, pagesRead, date, calendar).phase === 'reading',
      )
      .map((date) => ({
        id: `reading-plan-${date}`,
        time: setHours(toLocalNoon(date), hour),
        title: t('readingPlan.reminder.title'),
        body: t('readingPlan.reminder.body'),
        link: 'oulfa://reading-plan',
      }));
  };

  const getInputs = (): unknown[] => [
    readerStore.getState().planReminderHour,
    getReadingPlan(records),
    records.getCollection('pageRead'),
    calendarStore.getState(),
  ];

  return {
    listReminders,
    subscribe(listener) {
      // These stores also change with each scroll and each second of playback.
      let inputs = getInputs();
      function handleChange(): void {
        const previousInputs = inputs;
        inputs = getInputs();
        if (!shallow(inputs, previousInputs)) listener();
      }
      const unsubscribers = [records.store, readerStore, calendarStore].map(
        (store) => store.subscribe(handleChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
