import type { Coordinates } from '../../platform/geolocation';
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
