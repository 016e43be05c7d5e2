import {
  findNearRamadanYear,
  getRamadanPeriod,
  type Period,
} from '../../domain/quran/readingPlan';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';

/** The days of Ramadan that a new plan can use, when the month is near. */
export function useNearRamadan(): Period | null {
  const today = useClockValue(getDeviceDate);
  const calendar = useHijriCalendar();
  const year = findNearRamadanYear(today, calendar);
  return year === null ? null : getRamadanPeriod(year, today, calendar);
}
