/**
 * - `seventh_fallback`: the true angle whenever the sun reaches it, else one seventh of the night.
 * - `seventh_cap`: the twilight never lasts more than one seventh of the night.
 * - `angle_based`: it never lasts more than one sixtieth of the night for each degree of its angle.
 */
export const HIGH_LATITUDE_RULES = [
  'seventh_fallback',
  'seventh_cap',
  'angle_based',
] as const;

export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const DEFAULT_HIGH_LATITUDE_RULE: HighLatitudeRule = 'seventh_fallback';

/** A time in epoch milliseconds, before rounding, margin and correction. */
export interface RawTime {
  timeMs: number;
  isEstimated: boolean;
}

export interface Twilight {
  angle: number;
  /** When the sun crosses `angle`, or null if it does not. */
  crossingMs: number | null;
}

export function toExactTime(timeMs: number | null): RawTime | null {
  return timeMs === null ? null : { timeMs, isEstimated: false };
}

/**
 * Returns Fajr or Isha. `nearEdgeMs` is the end of the night that the twilight touches (sunrise for
 * Fajr, sunset for Isha), and `farEdgeMs` is the other end.
 */
export function applyHighLatitudeRule(
  rule: HighLatitudeRule,
  { angle, crossingMs }: Twilight,
  nearEdgeMs: number | null,
  farEdgeMs: number | null,
): RawTime | null {
  if (nearEdgeMs === null || farEdgeMs === null) return toExactTime(crossingMs);
  const nightFraction = rule === 'angle_based' ? angle / 60 : 1 / 7;
  const limitMs = (farEdgeMs - nearEdgeMs) * nightFraction;
  const isCrossingUsed =
    crossingMs !== null &&
    (rule === 'seventh_fallback' ||
      Math.abs(crossingMs - nearEdgeMs) <= Math.abs(limitMs));
  return isCrossingUsed
    ? toExactTime(crossingMs)
    : { timeMs: nearEdgeMs + limitMs, isEstimated: true };
}
