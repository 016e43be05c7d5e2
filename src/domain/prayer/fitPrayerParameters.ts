import { parseClockTime } from '../time/clockTime';
import {
  calculateResiduals,
  getCommonShift,
  matchTimetable,
  type Observation,
  type Residuals,
  type TimetableRules,
} from './matchTimetable';
import {
  DAILY_PRAYERS,
  MAX_CORRECTION_MINUTES,
  type DailyPrayer,
} from './prayer';

export interface FittedParameters extends TimetableRules {
  timeZone: string;
  corrections: Residuals;
}

/** A time that is out of step with the others, by `deviationMinutes`; positive when it is late. */
export interface SuspectTime {
  prayer: DailyPrayer;
  deviationMinutes: number;
}

export interface TimetableFit {
  /** Null if no rule comes close to the times. */
  parameters: FittedParameters | null;
  /** A likely typing error or iqama time. A small one does not prevent a fit. */
  suspectTime: SuspectTime | null;
}

const SUSPECT_DEVIATION_MINUTES = 9;
const MAX_DEVIATION_MINUTES = 20;

function findSuspectTime(residuals: Residuals): SuspectTime | null {
  const shift = getCommonShift(residuals);
  const [suspectTime = null] = DAILY_PRAYERS.map((prayer) => ({
    prayer,
    deviationMinutes: residuals[prayer] - shift,
  }))
    .filter(
      ({ deviationMinutes }) =>
        Math.abs(deviationMinutes) >= SUSPECT_DEVIATION_MINUTES,
    )
    .sort(
      (first, second) =>
        Math.abs(second.deviationMinutes) - Math.abs(first.deviationMinutes),
    );
  return suspectTime;
}

/** `observation.observedTimes` must be valid `HH:mm` strings. */
export function fitTimetable(observation: Observation): TimetableFit {
  const rules = matchTimetable(observation);
  const corrections = calculateResiduals(observation, rules);
  const isBoardNearby =
    Object.values(corrections).every(Number.isFinite) &&
    Math.abs(getCommonShift(corrections)) <= MAX_CORRECTION_MINUTES;
  if (!isBoardNearby) return { parameters: null, suspectTime: null };
  const suspectTime = findSuspectTime(corrections);
  const isPlausible =
    Math.abs(suspectTime?.deviationMinutes ?? 0) <= MAX_DEVIATION_MINUTES;
  return {
    parameters: isPlausible
      ? { ...rules, timeZone: observation.timeZone, corrections }
      : null,
    suspectTime,
  };
}

/** Returns the five times as `HH:mm`, or null if one of them is not a time of day. */
export function parseObservedTimes(
  inputs: Partial<Record<DailyPrayer, string>>,
): Observation['observedTimes'] | null {
  const entries = DAILY_PRAYERS.map((prayer) => [
    prayer,
    parseClockTime(inputs[prayer] ?? ''),
  ]);
  return entries.every(([, time]) => time !== null)
    ? (Object.fromEntries(entries) as Observation['observedTimes'])
    : null;
}

/**
 * Returns the parameters with which `calculatePrayerTimes` gives `observedTimes` on `date`, and
 * follows the same mosque on other dates. Null for a malformed or implausible time.
 */
export function fitPrayerParameters(
  observation: Observation,
): FittedParameters | null {
  const observedTimes = parseObservedTimes(observation.observedTimes);
  return (
    observedTimes && fitTimetable({ ...observation, observedTimes }).parameters
  );
}
