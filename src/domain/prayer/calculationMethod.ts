export const CALCULATION_METHODS = [
  'mwl',
  'france_uoif',
  'isna',
  'egypt',
  'umm_al_qura',
] as const;

export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

interface MethodParameters {
  /** Degrees of the sun's centre below the horizon. */
  fajrAngle: number;
  isha:
    | { angle: number }
    | { intervalMinutes: number; ramadanIntervalMinutes: number };
}

export const METHOD_PARAMETERS: Record<CalculationMethod, MethodParameters> = {
  mwl: { fajrAngle: 18, isha: { angle: 17 } },
  france_uoif: { fajrAngle: 12, isha: { angle: 12 } },
  isna: { fajrAngle: 15, isha: { angle: 15 } },
  egypt: { fajrAngle: 19.5, isha: { angle: 17.5 } },
  umm_al_qura: {
    fajrAngle: 18.5,
    isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 },
  },
};

const METHOD_BY_COUNTRY: Record<string, CalculationMethod> = {
  FR: 'france_uoif',
  SA: 'umm_al_qura',
  EG: 'egypt',
  US: 'isna',
  CA: 'isna',
};

export function getDefaultMethod(countryCode: string): CalculationMethod {
  return METHOD_BY_COUNTRY[countryCode] ?? 'mwl';
}
