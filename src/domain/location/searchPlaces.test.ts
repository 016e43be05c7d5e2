import { findRows, loadTable } from './locationTables';
import { POSTAL_COUNTRY_CODES } from './postalCode';
import { searchPlaces } from './searchPlaces';
import { POSITION_PREFIX } from './tableFormat';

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
  ['B-1000', 'BE', 'Bruxelles'],
  ['h2x 1y4', 'CA', 'Montréal'],
  ['Lyon, France', 'FR', 'Lyon'],
  ['Casablanca Maroc', 'FR', 'Casablanca'],
  ['Casablanca 20000', 'FR', 'Casablanca'],
  ['1000 Bruxelles', 'FR', 'Bruxelles'],
  ['Fort de France', 'FR', 'Fort-de-France'],
  ['Vitry s/ Seine', 'FR', 'Vitry-sur-Seine'],
  ['Aulnay s/ Bois', 'FR', 'Aulnay-sous-Bois'],
  ['Aulnay ss bois 93', 'FR', 'Aulnay-sous-Bois'],
  ['Ivry/Seine', 'FR', 'Ivry-sur-Seine'],
  ['Aix Provence', 'FR', 'Aix-en-Provence'],
  ['Havre', 'FR', 'Le Havre'],
  ['Saint-Denis, Seine-Saint-Denis', 'FR', 'Saint-Denis'],
  ['Marseile', 'FR', 'Marseille'],
  ['Lile', 'FR', 'Lille'],
  ['Bruxelels', 'BE', 'Bruxelles'],
  ['Aix en Provance', 'FR', 'Aix-en-Provence'],
  ['Kasablanca, Maroc', null, 'Casablanca'],
  ['75000', 'FR', 'Paris'],
  ['Giverny', 'FR', 'Giverny'],
  ['Giverny', 'BE', 'Giverny'],
  ['27620 Giverny', 'FR', 'Giverny'],
  ['Île-de-Sein', 'FR', 'Île-de-Sein'],
  ['Djerba', 'FR', 'Djerba (Houmt Souk)'],
])('finds "%s" from %s first as %s', async (input, countryCode, expected) => {
  const { places } = await searchPlaces(input, countryCode);

  expect(places[0].placeName).toBe(expected);
});

it.each([
  ['Paris 18e', 'FR', '75018'],
  ['18ème arrondissement, Paris', 'FR', '75018'],
  ['paris05', 'FR', '75005'],
  ['Lyon 1er', 'FR', '69001'],
  ['Marseille 13015', 'FR', '13015'],
  ['3 rue Myrha, 75018 Paris, France', 'FR', '75018'],
  ['rue Myrha 75018 Paris', 'FR', '75018'],
  ['Saint-Denis 974', 'FR', '97400'],
  ['Sainte-Colombe (69)', 'FR', '69560'],
  ['1080 Bruxelles', 'BE', '1080'],
])(
  'finds "%s" from %s first with the code %s',
  async (input, countryCode, expected) => {
    const { places } = await searchPlaces(input, countryCode);

    expect(places[0].postalCode).toBe(expected);
  },
);

it('keeps only the country that is named', async () => {
  const { places } = await searchPlaces('Tripoli Liban', 'FR');

  expect(places.map((place) => place.countryCode)).toEqual(['LB']);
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
  ['=|@#', 'FR', 'unknownCity'],
  ['🕌🕋', 'FR', 'unknownCity'],
  ['00000', 'FR', 'unknownPostalCode'],
  ['750', 'FR', 'malformedPostalCode'],
  ['20000', null, 'unsupportedPostalCode'],
])('answers "%s" from %s with %s', async (input, countryCode, status) => {
  expect(await searchPlaces(input, countryCode)).toEqual({ status });
});

it.each(['cities', ...POSTAL_COUNTRY_CODES])(
  'has valid coordinates and zones in the %s table',
  async (tableName) => {
    const places = findRows(await loadTable(tableName), POSITION_PREFIX).map(
      (row) => row.place,
    );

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
