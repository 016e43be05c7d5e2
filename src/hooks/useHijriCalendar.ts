import { useStore } from 'zustand';
import type { HijriCalendar } from '../domain/hijri/hijriDate';
import { useServices } from './useServices';

/** The object changes only with the user's offset or an announcement. */
export function useHijriCalendar(): Required<HijriCalendar> {
  return useStore(useServices().hijriCalendarStore);
}
