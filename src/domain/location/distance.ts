import type { Coordinates } from '../../platform/geolocation';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance. */
export function calculateDistanceKm(
  start: Coordinates,
  end: Coordinates,
): number {
  const centralAngleHaversine =
    getHaversine(end.latitude - start.latitude) +
    Math.cos(start.latitude * RADIANS_PER_DEGREE) *
      Math.cos(end.latitude * RADIANS_PER_DEGREE) *
      getHaversine(end.longitude - start.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(centralAngleHaversine));
}
