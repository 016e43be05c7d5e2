import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isRamadan } from '../domain/hijri/hijriDate';
import type { PrayerParameters } from '../domain/prayer/calculatePrayerTimes';
import {
  getLastPassedTime,
  getPrayerStatus,
  listSurroundingDays,
  type PrayerStatus,
} from '../domain/prayer/prayerSchedule';
import {
  getPrayerParameters,
  type PrayerSettings,
} from '../domain/prayer/prayerSettings';
import type { IsoDate } from '../domain/time/isoDate';
import { getDateInTimeZone, getDeviceTimeZone } from '../domain/time/timeZone';
import { useClockValue } from './useClockValue';
import { useHijriCalendar } from './useHijriCalendar';
import { useServices } from './useServices';

export function usePrayerSettings<Value>(
  selector: (settings: PrayerSettings) => Value,
): Value {
  return useStore(useServices().prayerSettingsStore, selector);
}

/** Null until a place is set. The object changes only when a setting that moves the times does. */
export function usePrayerParameters(): PrayerParameters | null {
  const parameters = usePrayerSettings(useShallow(getPrayerParameters));
  const calendar = useHijriCalendar();
  return useMemo(
    () => parameters && { ...parameters, ...calendar },
    [parameters, calendar],
  );
}

/** The calendar day at the chosen place, or on the device until there is one. */
export function useToday(): IsoDate {
  const timeZone = usePrayerSettings(({ place }) => place?.timeZone);
  return useClockValue((now) =>
    getDateInTimeZone(now, timeZone ?? getDeviceTimeZone()),
  );
}

export function useIsRamadan(): boolean {
  return isRamadan(useToday(), useHijriCalendar());
}

/** Renders the caller when one of the six times passes and at midnight, not each minute. */
export function usePrayerStatus(parameters: PrayerParameters): PrayerStatus {
  const today = useToday();
  const days = useMemo(
    () => listSurroundingDays(parameters, today),
    [parameters, today],
  );
  const lastPassedMs = useClockValue((now) =>
    getLastPassedTime(days, now).getTime(),
  );
  return useMemo(
    () => getPrayerStatus(days, new Date(lastPassedMs)),
    [days, lastPassedMs],
  );
}
