import { PARIS } from '../../../dev/testing/places';
import { createGpsPlace, hasMovedAway } from './gpsPlace';

it('names a position after the nearest city and keeps its coordinates and the given zone', async () => {
  const position = { latitude: 48.8566, longitude: 2.3522 };

  expect(await createGpsPlace(position, 'America/Toronto')).toEqual({
    ...PARIS,
    timeZone: 'America/Toronto',
  });
});

it.each([
  ['Longwy', 'FR', 49.52, 5.761, 'Europe/Paris'],
  ['Longwy', 'FR', 49.52, 5.761, 'Europe/Luxembourg'],
  ['Bouillon', 'BE', 49.794, 5.067, 'Europe/Brussels'],
  ['Paris', 'FR', 48.8925, 2.3444, 'Europe/Paris'],
  ['Bruxelles', 'BE', 50.8467, 4.3525, 'Europe/Brussels'],
  ['Casablanca', 'MA', 33.59, -7.61, 'Africa/Casablanca'],
])(
  'names %s, %s at %d, %d in %s',
  async (placeName, countryCode, latitude, longitude, timeZone) => {
    expect(
      await createGpsPlace({ latitude, longitude }, timeZone),
    ).toMatchObject({ placeName, countryCode });
  },
);

it.each([
  ['Europe/Paris', 'FR'],
  ['Europe/Brussels', 'BE'],
])(
  'takes the country of the zone %s in a forest on the border',
  async (timeZone, expected) => {
    const place = await createGpsPlace(
      { latitude: 49.77, longitude: 5.01 },
      timeZone,
    );

    expect(place.countryCode).toBe(expected);
  },
);

it('marks a position far from any town as approximate', async () => {
  const place = await createGpsPlace(
    { latitude: 45, longitude: -20 },
    'Atlantic/Azores',
  );

  expect(place.isApproximate).toBe(true);
});

it.each([
  [4.9, false],
  [5.1, true],
])('for a move of %d km, hasMovedAway is %s', (distanceKm, expected) => {
  const position = { ...PARIS, latitude: PARIS.latitude + distanceKm / 111.2 };

  expect(hasMovedAway(PARIS, position)).toBe(expected);
});
