import { createStore, type StoreApi } from 'zustand';
import type { HijriCalendar } from '../domain/hijri/hijriDate';
import type { PrayerSettingsStore } from '../store/prayerSettingsStore';

export type HijriCalendarStore = StoreApi<Required<HijriCalendar>>;

/** The one calendar that screens and reminders share. */
export function createHijriCalendarStore(
  settingsStore: PrayerSettingsStore,
): HijriCalendarStore {
  const store = createStore<Required<HijriCalendar>>(() => ({
    hijriOffsetDays: null,
    monthAnnouncements: [],
  }));
  settingsStore.subscribe(({ hijriOffsetDays }) => {
    if (hijriOffsetDays !== store.getState().hijriOffsetDays) {
      store.setState({ hijriOffsetDays });
    }
  });
  return store;
}
