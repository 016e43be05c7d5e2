import { PARIS } from '../../../dev/testing/places';
import { createGpsPlace, hasMovedAway } from './gpsPlace';

it('names a position after the nearest city and keeps its coordinates and the given zone', async () => {
  const position = { latitude: 48.8566, longitude: 2.3522 };

  expect(await createGpsPlace(position, 'America/Toronto')).toEqual({
    ...PARIS,
    timeZone: 'America/Toronto',
  });
});

it('marks a position far from any city as approximate', async () => {
  const place = await createGpsPlace(
    { latitude: 44.3, longitude: 3.6 },
    'Europe/Paris',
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
