import {
  Coordinates as AdhanCoordinates,
  Qibla as calculateBearing,
} from 'adhan';
import { magvar } from 'magvar';
import type { Coordinates } from '../../platform/geolocation';
import { calculateDistanceKm } from '../location/distance';

export interface Qibla {
  /** Degrees clockwise from true north, along the great circle. */
  bearing: number;
  distanceKm: number;
  /** True when the stored place is too coarse to give the direction of so near a target. */
  isInMakkah: boolean;
  /** The degrees to add to a magnetic heading to get a true one. */
  declination: number;
}

export type TurnAdvice =
  'aligned' | 'slightlyLeft' | 'slightlyRight' | 'left' | 'right' | 'around';

const KAABA = { latitude: 21.4225, longitude: 39.8262 };
const MAKKAH_RADIUS_KM = 15;
const MAX_ALIGNED_DEGREES = 5;
const MAX_SLIGHT_TURN_DEGREES = 30;
const MAX_TURN_DEGREES = 150;

export function calculateQibla({ latitude, longitude }: Coordinates): Qibla {
  const distanceKm = calculateDistanceKm({ latitude, longitude }, KAABA);
  return {
    bearing: calculateBearing(new AdhanCoordinates(latitude, longitude)),
    distanceKm,
    isInMakkah: distanceKm < MAKKAH_RADIUS_KM,
    declination: magvar(latitude, longitude),
  };
}

/** Returns the shorter turn from `heading` to `bearing`, within ±180°; positive is clockwise. */
export function calculateTurn(heading: number, bearing: number): number {
  const degrees = bearing - heading;
  return degrees - 360 * Math.round(degrees / 360);
}

export function getTurnAdvice(heading: number, bearing: number): TurnAdvice {
  const turn = calculateTurn(heading, bearing);
  const degrees = Math.abs(turn);
  if (degrees <= MAX_ALIGNED_DEGREES) return 'aligned';
  if (degrees <= MAX_SLIGHT_TURN_DEGREES)
    return turn > 0 ? 'slightlyRight' : 'slightlyLeft';
  if (degrees <= MAX_TURN_DEGREES) return turn > 0 ? 'right' : 'left';
  return 'around';
}
