import { BRUSSELS } from '../../../dev/testing/places';
import { calculateDistanceKm } from './distance';
import { resolvePostalCode } from './resolvePostalCode';

it.each([
  ['BE', '1000', 'Bruxelles', 'Europe/Brussels'],
  ['BE', ' 1000 ', 'Bruxelles', 'Europe/Brussels'],
  ['BE', 'B-1000', 'Bruxelles', 'Europe/Brussels'],
  ['BE', '١٠٠٠', 'Bruxelles', 'Europe/Brussels'],
  ['be', '1000 Bruxelles', 'Bruxelles', 'Europe/Brussels'],
  ['BE', '1620', 'Drogenbos', 'Europe/Brussels'],
  ['CH', '1000', 'Lausanne', 'Europe/Zurich'],
  ['FR', '01000', 'Bourg-en-Bresse', 'Europe/Paris'],
  ['FR', '75 018', 'Paris', 'Europe/Paris'],
  ['FR', '97400', 'Saint-Denis', 'Indian/Reunion'],
  ['CA', 'h2x 1y4', 'Montréal', 'America/Toronto'],
  ['CA', 'V6H', 'Vancouver', 'America/Vancouver'],
])(
  'resolves %s "%s" to %s',
  async (countryCode, input, placeName, timeZone) => {
    expect(await resolvePostalCode(countryCode, input)).toMatchObject({
      placeName,
      timeZone,
      isApproximate: false,
    });
  },
);

it('gives the coordinates of the place', async () => {
  const place = await resolvePostalCode('BE', '1000');

  expect(calculateDistanceKm(place, BRUSSELS)).toBeLessThan(5);
});

it.each([
  ['LU', 'L-1234', '1234', 'Europe/Luxembourg'],
  ['BE', '9001', '9001', 'Europe/Brussels'],
])(
  'takes a neighbouring code for the missing %s "%s"',
  async (countryCode, input, postalCode, timeZone) => {
    expect(await resolvePostalCode(countryCode, input)).toMatchObject({
      postalCode,
      timeZone,
      isApproximate: true,
    });
  },
);

it.each([
  ['FR', '00000'],
  ['FR', '75999'],
  ['FR', '1000'],
  ['BE', '0000'],
  ['BE', '10000'],
  ['BE', 'L-1000'],
  ['BE', ''],
  ['MA', '20000'],
])('resolves %s "%s" to null', async (countryCode, input) => {
  expect(await resolvePostalCode(countryCode, input)).toBeNull();
});
