import type { Coordinates } from '../../platform/geolocation';
import { calculateDistanceKm, findNearest } from './distance';
import { loadTable } from './locationTables';
import type { Place } from './place';

const RECOMPUTE_DISTANCE_KM = 5;

/** Beyond this distance from the city's centre, the place is shown as near the city. */
const CITY_RADIUS_KM = 8;

export function hasMovedAway(
  lastUsedPosition: Coordinates,
  position: Coordinates,
): boolean {
  return (
    calculateDistanceKm(lastUsedPosition, position) > RECOMPUTE_DISTANCE_KM
  );
}

/** Names `position` after the nearest city, and keeps its own coordinates. */
export async function createGpsPlace(
  position: Coordinates,
  timeZone: string,
): Promise<Place> {
  const cities = (await loadTable('cities')).map((row) => row.place);
  const city = findNearest(position, cities);
  return {
    placeName: city.placeName,
    countryCode: city.countryCode,
    latitude: position.latitude,
    longitude: position.longitude,
    timeZone,
    isApproximate: calculateDistanceKm(position, city) > CITY_RADIUS_KM,
  };
}
