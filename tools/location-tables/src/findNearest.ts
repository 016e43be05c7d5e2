import { calculateDistanceKm } from '../../../src/domain/location/distance';
import type { Coordinates } from '../../../src/platform/geolocation';

/** `candidates` must not be empty. */
export function findNearest<Candidate extends Coordinates>(
  position: Coordinates,
  candidates: Candidate[],
): Candidate {
  return candidates
    .map((candidate) => ({
      candidate,
      distanceKm: calculateDistanceKm(position, candidate),
    }))
    .reduce((nearest, other) =>
      other.distanceKm < nearest.distanceKm ? other : nearest,
    ).candidate;
}
