import {
  METHOD_RULES,
  PUBLISHED_METHODS,
  type AngleRule,
  type IshaRule,
  type MethodChoice,
  type PublishedMethod,
} from './calculationMethod';

/** A rule that a mosque may follow. `penalty` is in minutes of error, and grows with its rarity. */
export interface Candidate {
  choice: MethodChoice;
  penalty: number;
}

const FOREIGN_METHOD_PENALTY = 2;
const UNPUBLISHED_RULE_PENALTY = 3;

const NATIONAL_TIME_ZONES: Partial<Record<PublishedMethod, string>> = {
  paris_mosque: 'Europe/Paris',
  morocco: 'Africa/Casablanca',
  algeria: 'Africa/Algiers',
  tunisia: 'Africa/Tunis',
  turkey: 'Europe/Istanbul',
  egypt: 'Africa/Cairo',
  umm_al_qura: 'Asia/Riyadh',
};

const UNPUBLISHED_ANGLES = [13, 14, 16, 17, 20];
const USUAL_INTERVAL_MINUTES = 90;
const OTHER_INTERVALS_MINUTES = [60, 70, 75, 80, 105, 120];

function createCustomCandidate(
  fajr: AngleRule,
  isha: IshaRule,
  penalty: number,
): Candidate {
  return { choice: { method: 'custom', customRules: { fajr, isha } }, penalty };
}

export function listMethodCandidates(timeZone: string): Candidate[] {
  return PUBLISHED_METHODS.map((method) => {
    const isForeign = (NATIONAL_TIME_ZONES[method] ?? timeZone) !== timeZone;
    return {
      choice: { method },
      penalty: isForeign ? FOREIGN_METHOD_PENALTY : 0,
    };
  });
}

export const ANGLE_CANDIDATES = UNPUBLISHED_ANGLES.map((angle) =>
  createCustomCandidate({ angle }, { angle }, UNPUBLISHED_RULE_PENALTY),
);

/** For Isha only. */
export const INTERVAL_CANDIDATES = [
  USUAL_INTERVAL_MINUTES,
  ...OTHER_INTERVALS_MINUTES,
].map((intervalMinutes) =>
  createCustomCandidate(
    METHOD_RULES.mwl.fajr,
    { intervalMinutes },
    intervalMinutes === USUAL_INTERVAL_MINUTES ? 0 : UNPUBLISHED_RULE_PENALTY,
  ),
);
