import type { Coordinates } from '../../platform/geolocation';
import { calculateDistanceKm } from './distance';
import {
  decodeRow,
  findOffsets,
  loadPostalTables,
  loadTable,
} from './locationTables';
import type { Place } from './place';
import {
  decodePosition,
  encodeCell,
  POSITION_PREFIX,
  type EncodedTable,
} from './tableFormat';

interface Neighbour {
  place: Place;
  distanceKm: number;
}

const RECOMPUTE_DISTANCE_KM = 5;

/** Beyond this distance from a town's centre, the place is shown as near the town. */
const TOWN_RADIUS_KM = 8;

/** Within this distance of a town's centre, the position is in that town's country. */
const CERTAIN_COUNTRY_RADIUS_KM = 2;

const TOWN_SEARCH_RADIUS_KM = 20;
const CITY_SEARCH_RADIUS_KM = 200;
const KM_PER_DEGREE = 111;

export function hasMovedAway(
  lastUsedPosition: Coordinates,
  position: Coordinates,
): boolean {
  return (
    calculateDistanceKm(lastUsedPosition, position) > RECOMPUTE_DISTANCE_KM
  );
}

function listWholeDegrees(center: number, radius: number): number[] {
  const first = Math.floor(center - radius);
  return Array.from(
    { length: Math.floor(center + radius) - first + 1 },
    (_, index) => first + index,
  );
}

/** Returns the cells that hold every point within `radiusKm` of `position`, except near the poles. */
function listCells(
  { latitude, longitude }: Coordinates,
  radiusKm: number,
): string[] {
  const latitudeRadius = radiusKm / KM_PER_DEGREE;
  const longitudeRadius =
    latitudeRadius / Math.max(0.25, Math.cos((latitude * Math.PI) / 180));
  return listWholeDegrees(latitude, latitudeRadius).flatMap((south) =>
    listWholeDegrees(longitude, longitudeRadius).map((west) =>
      encodeCell(south, west),
    ),
  );
}

/** Returns the places within `radiusKm`, the nearest first, and the most populous among equals. */
function listNeighbours(
  tables: EncodedTable[],
  position: Coordinates,
  radiusKm: number,
): Neighbour[] {
  const cells = listCells(position, radiusKm);
  return tables
    .flatMap((table) =>
      cells
        .flatMap((cell) => findOffsets(table, cell))
        .flatMap((offset) => {
          const distanceKm = calculateDistanceKm(
            position,
            decodePosition(table.rows, offset),
          );
          return distanceKm <= radiusKm
            ? { place: decodeRow(table, offset).place, distanceKm }
            : [];
        }),
    )
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Reads every city, for a position at sea or in a desert. */
function findRemoteCity(
  cities: EncodedTable,
  position: Coordinates,
): Neighbour {
  const { offset, distanceKm } = findOffsets(cities, POSITION_PREFIX)
    .map((offset) => ({
      offset,
      distanceKm: calculateDistanceKm(
        position,
        decodePosition(cities.rows, offset),
      ),
    }))
    .reduce((nearest, other) =>
      other.distanceKm < nearest.distanceKm ? other : nearest,
    );
  return { place: decodeRow(cities, offset).place, distanceKm };
}

/** The tables hold no borders. Between two towns, the device's zone tells on which side it is. */
function chooseTown(
  neighbours: Neighbour[],
  timeZone: string,
): Neighbour | undefined {
  const [nearest] = neighbours;
  if (!nearest || nearest.distanceKm <= CERTAIN_COUNTRY_RADIUS_KM)
    return nearest;
  return neighbours.find(({ place }) => place.timeZone === timeZone) ?? nearest;
}

/** Names `position` after the nearest town, and keeps its own coordinates. */
export async function createGpsPlace(
  position: Coordinates,
  timeZone: string,
): Promise<Place> {
  const [cities, postalTables] = await Promise.all([
    loadTable('cities'),
    loadPostalTables(),
  ]);
  const { place, distanceKm } =
    chooseTown(
      listNeighbours(
        [cities, ...postalTables],
        position,
        TOWN_SEARCH_RADIUS_KM,
      ),
      timeZone,
    ) ??
    listNeighbours([cities], position, CITY_SEARCH_RADIUS_KM)[0] ??
    findRemoteCity(cities, position);
  return {
    placeName: place.placeName,
    countryCode: place.countryCode,
    latitude: position.latitude,
    longitude: position.longitude,
    timeZone,
    isApproximate: distanceKm > TOWN_RADIUS_KM,
  };
}
