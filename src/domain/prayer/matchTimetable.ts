import type { Coordinates } from '../../platform/geolocation';
import type { HijriCalendar } from '../hijri/hijriDate';
import { toMinuteOfDay } from '../time/clockTime';
import type { IsoDate } from '../time/isoDate';
import { formatTimeInTimeZone } from '../time/timeZone';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { getMethodRules, type MethodChoice } from './calculationMethod';
import {
  ANGLE_CANDIDATES,
  INTERVAL_CANDIDATES,
  listMethodCandidates,
  type Candidate,
} from './fitCandidates';
import { HIGH_LATITUDE_RULES, type HighLatitudeRule } from './highLatitudeRule';
import { DAILY_PRAYERS, type AsrSchool, type DailyPrayer } from './prayer';

export interface Observation extends Coordinates, HijriCalendar {
  date: IsoDate;
  timeZone: string;
  /** The calls to prayer on the mosque's board for `date`, as `HH:mm`. */
  observedTimes: Record<DailyPrayer, string>;
}

export interface TimetableRules extends MethodChoice {
  asrSchool: AsrSchool;
  highLatitudeRule: HighLatitudeRule;
}

/** The minutes from each calculated time to the observed one; infinite for a time that does not exist. */
export type Residuals = Record<DailyPrayer, number>;

interface Scored<Value> {
  value: Value;
  /** In minutes of error. */
  cost: number;
}

const MINUTES_PER_DAY = 24 * 60;

/** Fajr and Isha usually come from one method, and a night that is too short from the default rule. */
const MIXED_RULES_PENALTY = 3;
const OTHER_HIGH_LATITUDE_RULE_PENALTY = 4;

/** Mosques add their own margins to the three daytime prayers, which therefore only break ties. */
const TIE_BREAK_WEIGHT = 0.1;

/** A fixed interval has no rounding error, so one minute off counts as several. */
const INTERVAL_WEIGHT = 3;

/** An Asr this far from the Hanafi time is an error rather than that school. */
const MAX_HANAFI_DEVIATION_MINUTES = 12;

export function calculateResiduals(
  observation: Observation,
  rules: TimetableRules,
): Residuals {
  const times = calculatePrayerTimes({
    ...observation,
    ...rules,
    corrections: {},
  });

  function getResidual(prayer: DailyPrayer): number {
    const time = times[prayer]?.time;
    if (!time) return Infinity;
    const minutes =
      toMinuteOfDay(observation.observedTimes[prayer]) -
      toMinuteOfDay(formatTimeInTimeZone(time, observation.timeZone));
    // A summer Isha and its observation can lie on either side of midnight.
    return minutes - MINUTES_PER_DAY * Math.round(minutes / MINUTES_PER_DAY);
  }

  return Object.fromEntries(
    DAILY_PRAYERS.map((prayer) => [prayer, getResidual(prayer)]),
  ) as Residuals;
}

/** Returns what moves the whole board, such as a timetable that was made for a nearby town. */
export function getCommonShift({ dhuhr, asr, maghrib }: Residuals): number {
  const [, median = 0] = [dhuhr, asr, maghrib].sort(
    (first, second) => first - second,
  );
  return median;
}

function findBest<Value>(entries: Scored<Value>[]): Scored<Value> {
  return entries.reduce((best, entry) =>
    entry.cost < best.cost ? entry : best,
  );
}

function detectAsrSchool(observation: Observation): AsrSchool {
  const { dhuhr, asr, maghrib } = calculateResiduals(observation, {
    method: 'mwl',
    asrSchool: 'hanafi',
    highLatitudeRule: 'seventh_fallback',
  });
  const deviation = Math.min(Math.abs(asr - dhuhr), Math.abs(asr - maghrib));
  return deviation <= MAX_HANAFI_DEVIATION_MINUTES ? 'hanafi' : 'standard';
}

/** Returns the cost of a candidate for Fajr alone, for Isha alone, and as the whole method. */
function scoreCandidate(
  { choice, penalty }: Candidate,
  residuals: Residuals,
): { choice: MethodChoice; fajr: number; isha: number; whole: number } {
  const shift = getCommonShift(residuals);
  const getDeviation = (prayer: DailyPrayer): number =>
    Math.abs(residuals[prayer] - shift);
  const fajr = getDeviation('fajr');
  const isha =
    'intervalMinutes' in getMethodRules(choice).isha
      ? INTERVAL_WEIGHT * Math.abs(residuals.isha - residuals.maghrib)
      : getDeviation('isha');
  const tieBreak =
    TIE_BREAK_WEIGHT *
    (getDeviation('dhuhr') + getDeviation('asr') + getDeviation('maghrib'));
  return {
    choice,
    fajr: fajr + penalty,
    isha: isha + penalty,
    whole: fajr + isha + penalty + tieBreak,
  };
}

function matchTwilightRules(
  observation: Observation,
  asrSchool: AsrSchool,
  highLatitudeRule: HighLatitudeRule,
): Scored<TimetableRules> {
  const score = (candidate: Candidate): ReturnType<typeof scoreCandidate> =>
    scoreCandidate(
      candidate,
      calculateResiduals(observation, {
        ...candidate.choice,
        asrSchool,
        highLatitudeRule,
      }),
    );
  const methods = listMethodCandidates(observation.timeZone).map(score);
  const anyRules = [
    ...methods,
    ...[...ANGLE_CANDIDATES, ...INTERVAL_CANDIDATES].map(score),
  ];
  const fajr = findBest(
    anyRules.map(({ choice, fajr }) => ({
      value: getMethodRules(choice).fajr,
      cost: fajr,
    })),
  );
  const isha = findBest(
    anyRules.map(({ choice, isha }) => ({
      value: getMethodRules(choice).isha,
      cost: isha,
    })),
  );
  const { value: choice, cost } = findBest<MethodChoice>([
    ...methods.map(({ choice, whole }) => ({ value: choice, cost: whole })),
    {
      value: {
        method: 'custom',
        customRules: { fajr: fajr.value, isha: isha.value },
      },
      cost: fajr.cost + isha.cost + MIXED_RULES_PENALTY,
    },
  ]);
  const penalty =
    highLatitudeRule === 'seventh_fallback'
      ? 0
      : OTHER_HIGH_LATITUDE_RULE_PENALTY;
  return {
    value: { ...choice, asrSchool, highLatitudeRule },
    cost: cost + penalty,
  };
}

/** Returns the most likely rules behind one day of a mosque's timetable, however poor the match. */
export function matchTimetable(observation: Observation): TimetableRules {
  const asrSchool = detectAsrSchool(observation);
  return findBest(
    HIGH_LATITUDE_RULES.map((rule) =>
      matchTwilightRules(observation, asrSchool, rule),
    ),
  ).value;
}
