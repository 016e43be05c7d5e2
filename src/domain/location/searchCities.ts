import { isSupportedTimeZone } from '../time/timeZone';
import { calculateDistanceKm } from './distance';
import { loadPostalTables, loadTable, type TableRow } from './locationTables';
import {
  findByLaterWord,
  findByMisspeltName,
  findByNameAfterArticle,
  findByNameStart,
  findByWholeName,
} from './matchPlaceName';
import type { TablePlace } from './place';
import {
  normalizePlaceName,
  toSearchKey,
  WORD_DELIMITER,
  type EncodedTable,
} from './tableFormat';

type Matcher = (table: EncodedTable, key: string) => TableRow[];

interface Tables {
  cities: EncodedTable[];
  towns: EncodedTable[];
}

const MAX_RESULT_COUNT = 8;
const MAX_WORD_COUNT = 10;

/** A row this close to a result of the same name is the same town. */
const SAME_TOWN_RADIUS_KM = 15;

/** The suffix that tells homonyms apart, as in "Springfield (IL)". */
const HOMONYM_SUFFIX = / \(.*\)$/;

/** Returns the rows that `key` can mean, in groups from the most to the least likely. */
function listMatchGroups(
  { cities, towns }: Tables,
  key: string,
  isWholeName: boolean,
): TableRow[][] {
  const match = (tables: EncodedTable[], matcher: Matcher): TableRow[] =>
    tables.flatMap((table) => matcher(table, key));
  const exactGroups = [
    [
      ...match(cities, findByWholeName),
      ...match(cities, findByNameAfterArticle),
    ],
    match(towns, findByWholeName),
  ];
  const matchers = [
    ...(isWholeName ? [] : [findByNameStart, findByLaterWord]),
    ...(exactGroups.flat().length > 0 ? [] : [findByMisspeltName]),
  ];
  return [
    ...exactGroups,
    ...[cities, towns].flatMap((tables) =>
      matchers.map((matcher) => match(tables, matcher)),
    ),
  ];
}

/** Finds "Aulnay-sous-Bois" for the key "aulnay" and `laterWords` that omit or abbreviate "sous". */
function listCompoundNameRows(
  { cities, towns }: Tables,
  key: string,
  laterWords: string[],
): TableRow[] {
  if (laterWords.length === 0) return [];
  return [...cities, ...towns]
    .flatMap((table) => findByNameStart(table, key + WORD_DELIMITER))
    .filter(({ place }) => {
      const name = normalizePlaceName(place.placeName);
      return laterWords.some((word) => name.endsWith(` ${word}`));
    });
}

/** `qualifier` is the start of a country's name or of a postal code, such as a department's number. */
function filterByQualifier(rows: TableRow[], qualifier: string): TableRow[] {
  return rows.flatMap(({ place, postalCodes }) => {
    const postalCode = postalCodes.find((code) =>
      code.toLowerCase().startsWith(qualifier),
    );
    if (postalCode) return { place: { ...place, postalCode }, postalCodes };
    const isInCountry =
      normalizePlaceName(place.countryName).startsWith(qualifier) ||
      place.countryCode.toLowerCase() === qualifier;
    return isInCountry ? { place, postalCodes } : [];
  });
}

function isSameTown(first: TablePlace, second: TablePlace): boolean {
  const getName = ({ placeName }: TablePlace): string =>
    normalizePlaceName(placeName.replace(HOMONYM_SUFFIX, ''));
  return (
    calculateDistanceKm(first, second) < SAME_TOWN_RADIUS_KM &&
    getName(first) === getName(second)
  );
}

function listDistinctPlaces(rows: TableRow[]): TablePlace[] {
  const places: TablePlace[] = [];
  for (const { place } of rows) {
    if (places.length === MAX_RESULT_COUNT) break;
    const isDuplicate = places.some((other) => isSameTown(other, place));
    if (!isDuplicate && isSupportedTimeZone(place.timeZone)) places.push(place);
  }
  return places;
}

/**
 * Searches the cities worldwide and the towns of the postal tables, for the longest run of `words`
 * that starts a name. The words after it, a country or a postal code, narrow the results if they can.
 * Among equal matches, `countryCode` comes first, then the most populous.
 */
export async function searchCities(
  words: string[],
  countryCode: string | null,
): Promise<TablePlace[]> {
  const [cities, towns] = await Promise.all([
    loadTable('cities'),
    loadPostalTables(),
  ]);
  const tables = { cities: [cities], towns };
  const isLocal = ({ place }: TableRow): boolean =>
    place.countryCode === countryCode;
  for (
    let wordCount = Math.min(words.length, MAX_WORD_COUNT);
    wordCount > 0;
    wordCount -= 1
  ) {
    const key = toSearchKey(words.slice(0, wordCount).join(' '));
    if (key === '') break;
    const qualifiers = words.slice(wordCount);
    const rows = [
      listCompoundNameRows(tables, key, qualifiers),
      ...listMatchGroups(tables, key, qualifiers.length > 0),
    ].flatMap((group) => [
      ...group.filter(isLocal),
      ...group.filter((row) => !isLocal(row)),
    ]);
    if (rows.length > 0) {
      return listDistinctPlaces(
        qualifiers.reduce((kept, qualifier) => {
          const qualified = filterByQualifier(kept, qualifier);
          return qualified.length > 0 ? qualified : kept;
        }, rows),
      );
    }
  }
  return [];
}
