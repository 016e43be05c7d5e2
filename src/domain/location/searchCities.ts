import { normalizeSearchText } from '../text/normalizeSearchText';
import { isSupportedTimeZone } from '../time/timeZone';
import { calculateDistanceKm } from './distance';
import { loadTable, type TableName } from './locationTables';
import type { TablePlace } from './place';
import { isPostalCountryCode } from './postalCode';

interface IndexEntry {
  place: TablePlace;
  /** The normalized names, each between two `NAME_DELIMITER`s. */
  key: string;
}

const MAX_RESULT_COUNT = 6;
const NAME_DELIMITER = '=';
const ROW_DELIMITER = '|';

/** The suffix that tells homonyms apart, as in "Springfield (IL)". */
const QUALIFIER = / \([^)|]*\)/g;

/** A postal row this close to a result of the same name is the same town. */
const SAME_TOWN_RADIUS_KM = 20;

const indexes = new Map<TableName, IndexEntry[]>();

/** Adds a spelling with spaces for apostrophes, so that "isle adam" finds "L’Isle-Adam". */
function listSpellings(names: string): string {
  return names.includes('’') ? `${names};${names.replace(/’/g, ' ')}` : names;
}

function normalizePlaceName(name: string): string {
  return normalizeSearchText(name).replace(/\bst(e?) /g, 'saint$1 ');
}

async function loadIndex(tableName: TableName): Promise<IndexEntry[]> {
  const rows = await loadTable(tableName);
  const cachedIndex = indexes.get(tableName);
  if (cachedIndex) {
    return cachedIndex;
  }
  // One call for the whole table, since `String.normalize` crosses into native code on Hermes.
  const keys = normalizePlaceName(
    rows
      .map((row) => listSpellings(row.names))
      .join(ROW_DELIMITER)
      .replace(QUALIFIER, '')
      .replace(/;/g, NAME_DELIMITER),
  ).split(ROW_DELIMITER);
  const index = rows.map(({ place }, rowIndex) => ({
    place,
    key: `${NAME_DELIMITER}${keys[rowIndex]}${NAME_DELIMITER}`,
  }));
  indexes.set(tableName, index);
  return index;
}

/** The cities, then the towns of `countryCode` if it has a postal table. Each is built on first use. */
export async function loadCityIndexes(
  countryCode: string | null,
): Promise<IndexEntry[][]> {
  const cities = await loadIndex('cities');
  return countryCode !== null && isPostalCountryCode(countryCode)
    ? [cities, await loadIndex(countryCode)]
    : [cities];
}

function filterByWordStart(entries: IndexEntry[], text: string): IndexEntry[] {
  const [nameStart, wordStart] = [`${NAME_DELIMITER}${text}`, ` ${text}`];
  // The first test rejects most keys in one scan.
  return entries.filter(
    ({ key }) =>
      key.includes(text) &&
      (key.includes(nameStart) || key.includes(wordStart)),
  );
}

/** The entries of each index that matched its last query. */
const lastSearches = new Map<
  IndexEntry[],
  { query: string; matches: IndexEntry[] }
>();

/** A query that extends the previous one reads only its matches, rather than the whole `index`. */
function findMatches(index: IndexEntry[], query: string): IndexEntry[] {
  const lastSearch = lastSearches.get(index);
  const candidates =
    lastSearch && query.startsWith(lastSearch.query)
      ? lastSearch.matches
      : index;
  const matches = filterByWordStart(candidates, query);
  lastSearches.set(index, { query, matches });
  return matches;
}

/** Lower is better: a whole name, then the start of a name, then the start of a later word. */
function getMatchRank(key: string, nameStart: string): number {
  if (key.includes(`${nameStart}${NAME_DELIMITER}`)) {
    return 0;
  }
  return key.includes(nameStart) ? 1 : 2;
}

/** Three match ranks, each split into cities and towns, then into this country and the others. */
const RANK_COUNT = 3 * 2 * 2;

function getRank(
  { place, key }: IndexEntry,
  nameStart: string,
  countryCode: string | null,
): number {
  const isTown = Number(place.postalCode !== undefined);
  const isAbroad = Number(place.countryCode !== countryCode);
  return getMatchRank(key, nameStart) * 4 + isTown * 2 + isAbroad;
}

function isSameTown(first: TablePlace, second: TablePlace): boolean {
  return (
    normalizeSearchText(first.placeName) ===
      normalizeSearchText(second.placeName) &&
    calculateDistanceKm(first, second) < SAME_TOWN_RADIUS_KM
  );
}

/**
 * Searches the cities worldwide and the smaller towns of the postal table of `countryCode`.
 * Among equal matches, cities precede towns, then that country comes first, then the most populous.
 */
export async function searchCities(
  input: string,
  countryCode: string | null,
): Promise<TablePlace[]> {
  const query = normalizePlaceName(input);
  if (query === '') {
    return [];
  }
  const nameStart = `${NAME_DELIMITER}${query}`;
  const placesByRank = Array.from(
    { length: RANK_COUNT },
    (): TablePlace[] => [],
  );
  for (const index of await loadCityIndexes(countryCode)) {
    for (const entry of findMatches(index, query)) {
      placesByRank[getRank(entry, nameStart, countryCode)]?.push(entry.place);
    }
  }

  const results: TablePlace[] = [];
  for (const place of placesByRank.flat()) {
    if (results.length === MAX_RESULT_COUNT) {
      break;
    }
    const isDuplicate = results.some((result) => isSameTown(result, place));
    if (!isDuplicate && isSupportedTimeZone(place.timeZone)) {
      results.push(place);
    }
  }
  return results;
}
