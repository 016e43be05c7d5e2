import { Reader, type CityResponse } from 'mmdb-lib';
import { readSourceFile } from './sourceFile';

export interface GeoLitePostalCode {
  countryCode: string;
  postalCode: string;
  name: string;
  latitude: number;
  longitude: number;
}

export interface GeoLiteData {
  frenchNameByGeoNamesId: Map<number, string>;
  postalCodes: GeoLitePostalCode[];
}

/** mmdb-lib has no call that lists records, so the search tree is read through these members. */
interface ReaderInternals {
  walker: Record<'left' | 'right', (nodeOffset: number) => number>;
  resolveDataPointer(pointer: number): CityResponse;
}

const BRUSSELS_MUNICIPALITY = /^Bruxelles \((.+)\)$/;

const POSTAL_COUNTRY_CODES = ['BE', 'LU', 'CA', 'FR'];

/** Yields each distinct record once, the one that the most networks use first. */
function* listRecords(): Generator<CityResponse> {
  const reader = new Reader<CityResponse>(
    readSourceFile('geoip-database/GeoLite2-City.mmdb'),
    { cache: new Map() },
  );
  const internals = reader as unknown as ReaderInternals;
  const { nodeCount, nodeByteSize } = reader.metadata;
  const networkCounts = new Map<number, number>();
  for (let node = 0; node < nodeCount; node++) {
    for (const side of ['left', 'right'] as const) {
      const pointer = internals.walker[side](node * nodeByteSize);
      if (pointer > nodeCount) {
        networkCounts.set(pointer, (networkCounts.get(pointer) ?? 0) + 1);
      }
    }
  }
  const entries = [...networkCounts].sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );
  for (const [pointer] of entries) {
    yield internals.resolveDataPointer(pointer);
  }
}

function getFrenchName({ fr }: { fr?: string }): string | undefined {
  return fr?.replace(BRUSSELS_MUNICIPALITY, '$1');
}

export function readGeoLiteData(): GeoLiteData {
  const frenchNameByGeoNamesId = new Map<number, string>();
  const postalCodes = new Map<string, GeoLitePostalCode>();
  for (const { city, country, postal, location } of listRecords()) {
    const frenchName = city && getFrenchName(city.names);
    if (frenchName) {
      frenchNameByGeoNamesId.set(city.geoname_id, frenchName);
    }
    if (!city || !country || !postal || !location) {
      continue;
    }
    const postalCode = postal.code.replace(/^L-/, '');
    const key = `${country.iso_code} ${postalCode}`;
    if (
      POSTAL_COUNTRY_CODES.includes(country.iso_code) &&
      !postalCodes.has(key)
    ) {
      postalCodes.set(key, {
        countryCode: country.iso_code,
        postalCode,
        name: frenchName ?? city.names.en,
        latitude: location.latitude,
        longitude: location.longitude,
      });
    }
  }
  return { frenchNameByGeoNamesId, postalCodes: [...postalCodes.values()] };
}
