import { hasMovedAway } from './gpsPlace';
import type { Place } from './place';

const MAX_RECENT_PLACE_COUNT = 5;

/** Returns the recent places after a move from `previousPlace` to `place`. Neither is listed twice. */
export function updateRecentPlaces(
  recentPlaces: Place[],
  previousPlace: Place | null,
  place: Place,
): Place[] {
  const candidates = previousPlace
    ? [
        previousPlace,
        ...recentPlaces.filter((other) => hasMovedAway(other, previousPlace)),
      ]
    : recentPlaces;
  return candidates
    .filter((other) => hasMovedAway(other, place))
    .slice(0, MAX_RECENT_PLACE_COUNT);
}
