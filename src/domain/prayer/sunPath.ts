import type { Coordinates } from '../../platform/geolocation';
import { HOUR_MS } from '../time/isoDate';
import { listOccurrences, type PrayerDay } from './prayerSchedule';
import { calculateSunAltitude } from './sunAltitude';

/** Both coordinates run from 0 to 1, from the top left corner. */
export interface PathPoint {
  x: number;
  y: number;
}

export interface SunPath {
  points: PathPoint[];
  horizonY: number;
  /** A time before or after the path gives its first or last point. */
  getPoint: (timeMs: number) => PathPoint;
}

const SEGMENT_COUNT = 48;
const MARGIN_MS = HOUR_MS / 2;

/** Keeps the path an arc on polar days, when Dhuhr can be the first time. */
const MIN_HALF_DURATION_MS = 5 * HOUR_MS;

/** Returns the sun's true altitude over `day`, from before its first time to after its last. */
export function calculateSunPath(
  day: PrayerDay,
  coordinates: Coordinates,
): SunPath {
  const timesMs = listOccurrences([day]).flatMap(({ prayer, time }) =>
    prayer === 'dhuhr'
      ? [
          time.getTime() - MIN_HALF_DURATION_MS,
          time.getTime() + MIN_HALF_DURATION_MS,
        ]
      : [time.getTime()],
  );
  const startMs = Math.min(...timesMs) - MARGIN_MS;
  const endMs = Math.max(...timesMs) + MARGIN_MS;
  const sampleTimesMs = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => startMs + ((endMs - startMs) * index) / SEGMENT_COUNT,
  );
  const altitudes = sampleTimesMs.map((timeMs) =>
    calculateSunAltitude(timeMs, coordinates),
  );
  const maxAltitude = Math.max(0, ...altitudes);
  const minAltitude = Math.min(0, ...altitudes);

  function getY(altitude: number): number {
    return (maxAltitude - altitude) / (maxAltitude - minAltitude);
  }

  function getPoint(timeMs: number): PathPoint {
    const clampedMs = Math.min(endMs, Math.max(startMs, timeMs));
    return {
      x: (clampedMs - startMs) / (endMs - startMs),
      y: getY(calculateSunAltitude(clampedMs, coordinates)),
    };
  }

  return { points: sampleTimesMs.map(getPoint), horizonY: getY(0), getPoint };
}
