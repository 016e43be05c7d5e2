import type { PrayerName } from './prayer';

export const PUBLISHED_METHODS = [
  'france_uoif',
  'paris_mosque',
  'mwl',
  'isna',
  'morocco',
  'algeria',
  'tunisia',
  'turkey',
  'egypt',
  'umm_al_qura',
] as const;

export const CALCULATION_METHODS = [...PUBLISHED_METHODS, 'custom'] as const;

export type PublishedMethod = (typeof PUBLISHED_METHODS)[number];
export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

/** Degrees of the sun's centre below the horizon. */
export interface FixedAngle {
  angle: number;
}

/**
 * `winterAngle` while the sun's declination is under `winterDeclination`. The angle then falls in
 * proportion to the declination, down to `summerAngle` at the solstice.
 */
export interface SeasonalAngle {
  winterAngle: number;
  summerAngle: number;
  winterDeclination: number;
}

/** Minutes after Maghrib. */
export interface FixedInterval {
  intervalMinutes: number;
  ramadanIntervalMinutes?: number;
}

export type AngleRule = FixedAngle | SeasonalAngle;
export type IshaRule = AngleRule | FixedInterval;

export interface TwilightRules {
  fajr: AngleRule;
  isha: IshaRule;
}

/** Minutes added to each time. */
export type MinuteOffsets = Partial<Record<PrayerName, number>>;

export interface MethodRules extends TwilightRules {
  margins: MinuteOffsets;
}

export interface MethodChoice {
  method: CalculationMethod;
  /** Required by the `custom` method, and ignored by the others. */
  customRules?: TwilightRules;
}

/** docs/prayer-times.md gives the source of each method. */
export const METHOD_RULES: Record<PublishedMethod, MethodRules> = {
  france_uoif: {
    fajr: { angle: 12 },
    isha: { angle: 12 },
    margins: { fajr: -4, dhuhr: 4, maghrib: 3, isha: 4 },
  },
  paris_mosque: {
    fajr: { winterAngle: 18, summerAngle: 14.5, winterDeclination: -14 },
    isha: { winterAngle: 16, summerAngle: 12.6, winterDeclination: -10 },
    margins: { maghrib: 3 },
  },
  mwl: { fajr: { angle: 18 }, isha: { angle: 17 }, margins: {} },
  isna: { fajr: { angle: 15 }, isha: { angle: 15 }, margins: {} },
  morocco: {
    fajr: { angle: 19 },
    isha: { angle: 17 },
    margins: { sunrise: -5, dhuhr: 4, maghrib: 5 },
  },
  algeria: {
    fajr: { angle: 18 },
    isha: { angle: 17 },
    margins: { maghrib: 3 },
  },
  tunisia: {
    fajr: { angle: 18 },
    isha: { angle: 18 },
    margins: { dhuhr: 6, maghrib: 2 },
  },
  turkey: {
    fajr: { angle: 18 },
    isha: { angle: 17 },
    margins: { sunrise: -7, dhuhr: 4, asr: 4, maghrib: 7 },
  },
  egypt: { fajr: { angle: 19.5 }, isha: { angle: 17.5 }, margins: {} },
  umm_al_qura: {
    fajr: { angle: 18.5 },
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 },
    margins: {},
  },
};

const METHOD_BY_COUNTRY: Record<string, PublishedMethod> = {
  FR: 'france_uoif',
  MA: 'morocco',
  EH: 'morocco',
  DZ: 'algeria',
  TN: 'tunisia',
  TR: 'turkey',
  SA: 'umm_al_qura',
  EG: 'egypt',
  US: 'isna',
  CA: 'isna',
};

const SOLSTICE_DECLINATION = 23.44;

export function getDefaultMethod(countryCode: string): PublishedMethod {
  return METHOD_BY_COUNTRY[countryCode] ?? 'mwl';
}

export function getMethodRules({
  method,
  customRules,
}: MethodChoice): MethodRules {
  if (method !== 'custom') return METHOD_RULES[method];
  if (!customRules) {
    throw new Error('customRules is required when method is "custom"');
  }
  return { ...customRules, margins: {} };
}

/** `declination` is in degrees, and positive in the summer of the place's hemisphere. */
export function getTwilightAngle(rule: AngleRule, declination: number): number {
  if ('angle' in rule) return rule.angle;
  const { winterAngle, summerAngle, winterDeclination } = rule;
  const summerFraction =
    Math.max(0, declination - winterDeclination) /
    (SOLSTICE_DECLINATION - winterDeclination);
  return winterAngle + (summerAngle - winterAngle) * summerFraction;
}

export function getIntervalMinutes(
  { intervalMinutes, ramadanIntervalMinutes = intervalMinutes }: FixedInterval,
  isInRamadan: boolean,
): number {
  return isInRamadan ? ramadanIntervalMinutes : intervalMinutes;
}
