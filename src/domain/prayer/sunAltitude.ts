import type { Coordinates } from '../../platform/geolocation';
import { DAY_MS } from '../time/isoDate';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;
const RADIANS_PER_DEGREE = Math.PI / 180;
const CROSSING_PRECISION_MS = 500;

const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);

/**
 * Returns the sun's direction as a unit vector in equatorial coordinates, `days` after J2000.
 * Meeus, Astronomical Algorithms, chapter 25.
 */
function calculateSunDirection(days: number): {
  x: number;
  y: number;
  z: number;
} {
  const centuries = days / DAYS_PER_CENTURY;
  const meanLongitude = 280.46646 + 36_000.76983 * centuries;
  const meanAnomaly = 357.52911 + 35_999.05029 * centuries;
  const equationOfCentre =
    (1.914602 - 0.004817 * centuries) * sin(meanAnomaly) +
    0.019993 * sin(2 * meanAnomaly) +
    0.000289 * sin(3 * meanAnomaly);
  const aberration = -0.00569;
  const eclipticLongitude = meanLongitude + equationOfCentre + aberration;
  const lunarNode = 125.04 - 1934.136 * centuries;
  const obliquity = 23.439291 - 0.013004 * centuries + 0.00256 * cos(lunarNode);
  return {
    x: cos(eclipticLongitude),
    y: sin(eclipticLongitude) * cos(obliquity),
    z: sin(eclipticLongitude) * sin(obliquity),
  };
}

/** Returns the sun's declination in degrees. */
export function calculateSunDeclination(timeMs: number): number {
  const { z } = calculateSunDirection((timeMs - J2000_MS) / DAY_MS);
  return Math.asin(z) / RADIANS_PER_DEGREE;
}

/** Returns the geometric altitude of the sun's centre in degrees, within 0.01°. Meeus, chapters 12 and 13. */
export function calculateSunAltitude(
  timeMs: number,
  { latitude, longitude }: Coordinates,
): number {
  const days = (timeMs - J2000_MS) / DAY_MS;
  const { x, y, z } = calculateSunDirection(days);
  const siderealTime = 280.46061837 + 360.98564736629 * days + longitude;
  const altitudeSine =
    cos(latitude) * (x * cos(siderealTime) + y * sin(siderealTime)) +
    sin(latitude) * z;
  return Math.asin(altitudeSine) / RADIANS_PER_DEGREE;
}

/** Returns the altitude at which a shadow exceeds its noon length by `shadowFactor` object heights. */
export function calculateShadowAltitude(
  noonAltitude: number,
  shadowFactor: number,
): number {
  const noonShadowLength = cos(noonAltitude) / sin(noonAltitude);
  return Math.atan(1 / (noonShadowLength + shadowFactor)) / RADIANS_PER_DEGREE;
}

/**
 * Finds by bisection when the sun crosses `altitude` between solar noon and the adjacent solar
 * midnight, in either order. Returns null if it stays above or below.
 */
export function findAltitudeCrossing(
  altitude: number,
  noonMs: number,
  midnightMs: number,
  coordinates: Coordinates,
): number | null {
  const isAbove = (timeMs: number): boolean =>
    calculateSunAltitude(timeMs, coordinates) > altitude;
  if (!isAbove(noonMs) || isAbove(midnightMs)) {
    return null;
  }
  let aboveMs = noonMs;
  let belowMs = midnightMs;
  while (Math.abs(aboveMs - belowMs) > CROSSING_PRECISION_MS) {
    const middleMs = (aboveMs + belowMs) / 2;
    if (isAbove(middleMs)) {
      aboveMs = middleMs;
    } else {
      belowMs = middleMs;
    }
  }
  return belowMs;
}
