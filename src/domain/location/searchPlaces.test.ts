import { loadTable } from './locationTables';
import { POSTAL_COUNTRY_CODES } from './postalCode';
import { searchPlaces } from './searchPlaces';

it.each([
  ['liege', 'BE', 'Liège'],
  ['FES', null, 'Fès'],
  ['tromso', null, 'Tromsø'],
  ['st etienne', 'FR', 'Saint-Étienne'],
  ['hay les roses', 'FR', 'L’Haÿ-les-Roses'],
  ["l'haÿ", 'FR', 'L’Haÿ-les-Roses'],
  ['mecque', 'FR', 'La Mecque'],
  ['makkah', 'FR', 'La Mecque'],
  ['مكة', null, 'La Mecque'],
  ['antwerpen', 'BE', 'Anvers'],
  ['casa', 'FR', 'Casablanca'],
  ['ixelles', 'BE', 'Ixelles'],
  ['chateau-chinon', 'FR', 'Château-Chinon (Ville)'],
  ['1000', 'BE', 'Bruxelles'],
])('finds "%s" from %s first as %s', async (input, countryCode, expected) => {
  const { places } = await searchPlaces(input, countryCode);

  expect(places[0].placeName).toBe(expected);
});

it('puts the selected country first among cities of the same name', async () => {
  const { places } = await searchPlaces('london', 'CA');

  expect(places.slice(0, 2).map((place) => place.countryCode)).toEqual([
    'CA',
    'GB',
  ]);
});

it('lists a city once, however many postal codes it has', async () => {
  const { places } = await searchPlaces('marseille', 'FR');

  expect(
    places.filter((place) => place.placeName === 'Marseille'),
  ).toHaveLength(1);
});

it.each([
  [' p ', 'FR', 'tooShort'],
  ['zzzzzz', 'FR', 'unknownCity'],
  ['(((', 'FR', 'unknownCity'],
  ['00000', 'FR', 'unknownPostalCode'],
  ['750', 'FR', 'malformedPostalCode'],
  ['20000', null, 'unsupportedPostalCode'],
])('answers "%s" from %s with %s', async (input, countryCode, status) => {
  expect(await searchPlaces(input, countryCode)).toEqual({ status });
});

it.each(['cities', ...POSTAL_COUNTRY_CODES])(
  'has valid coordinates and zones in the %s table',
  async (tableName) => {
    const places = (await loadTable(tableName)).map((row) => row.place);

    const invalidPlaces = places.filter(
      ({ latitude, longitude }) =>
        !(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180),
    );

    expect(invalidPlaces).toEqual([]);
    for (const timeZone of new Set(places.map((place) => place.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  },
);

it('finds again the cities that a deleted letter had excluded', async () => {
  const expected = await searchPlaces('mar', 'FR');
  await searchPlaces('marseille', 'FR');

  expect(await searchPlaces('mar', 'FR')).toEqual(expected);
});
