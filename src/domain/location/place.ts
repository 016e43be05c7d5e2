import type { Coordinates } from '../../platform/geolocation';
import { isSupportedTimeZone } from '../time/timeZone';
import type { Region } from './tableFormat';

export interface Place extends Coordinates {
  placeName: string;
  countryCode: string;
  timeZone: string;
  /** True when `placeName` is only the nearest known place. */
  isApproximate: boolean;
  postalCode?: string;
}

/** A place from a location table, with the French names of its country and zone. */
export type TablePlace = Place & Region;

export function areValidCoordinates({
  latitude,
  longitude,
}: Coordinates): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

/** Checks a place that was read from storage. */
export function isValidPlace(place: Place): boolean {
  return (
    typeof place.placeName === 'string' &&
    typeof place.timeZone === 'string' &&
    areValidCoordinates(place) &&
    isSupportedTimeZone(place.timeZone)
  );
}
