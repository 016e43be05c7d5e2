import { QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { HijriCalendar } from '../domain/hijri/hijriDate';
import type { PrayerSettingsStore } from '../store/prayerSettingsStore';
import type { CoreServices } from './createCoreServices';
import { createMonthAnnouncementsQuery } from './queries/calendarQueries';

export type HijriCalendarStore = StoreApi<Required<HijriCalendar>>;

/** The one calendar that screens and reminders share: the user's offset and the stored announcements. */
export function createHijriCalendarStore(
  { api, content, queryClient, storeContext }: CoreServices,
  settingsStore: PrayerSettingsStore,
): HijriCalendarStore {
  const query = createMonthAnnouncementsQuery(api);
  const store = createStore<Required<HijriCalendar>>(() => ({
    hijriOffsetDays: null,
    monthAnnouncements: [],
  }));

  function updateCalendar(): void {
    const previous = store.getState();
    const calendar = {
      hijriOffsetDays: settingsStore.getState().hijriOffsetDays,
      monthAnnouncements:
        queryClient.getQueryData(query.queryKey) ?? previous.monthAnnouncements,
    };
    if (!shallow(calendar, previous)) store.setState(calendar);
  }

  settingsStore.subscribe(updateCalendar);
  // `ContentSync` fetches the query, so the observer only listens.
  new QueryObserver(queryClient, { ...query, enabled: false }).subscribe(
    updateCalendar,
  );
  // The first screen and a background fetch must not start from the tabular date.
  storeContext.trackLoading(content.restore(query).then(updateCalendar));
  return store;
}
