import { formatRegion } from './formatPrayer';

it.each([
  ['Bruxelles', 'heure de Bruxelles'],
  ['Alger', 'heure d’Alger'],
  ['Le Caire', 'heure du Caire'],
])('names the time zone of %s', (timeZoneCity, expected) => {
  expect(formatRegion({ countryName: 'Pays', timeZoneCity })).toBe(
    `Pays · ${expected}`,
  );
});
