import { INITIAL_ZOOM, MAX_SCALE, scaleZoom, translateZoom } from './zoom';

const CENTER = { x: 0, y: 0 };
const LAYOUT = {
  viewport: { width: 400, height: 700 },
  content: { width: 400, height: 300 },
};

it.each([
  [0.2, 1],
  [2, 2],
  [50, MAX_SCALE],
])('gives a factor of %d the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, LAYOUT).scale).toBe(
    expectedScale,
  );
});

it('keeps the pinched point in place', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 0 }, LAYOUT).x).toBe(-100);
});

it('stops a drag at the edges of the image', () => {
  const zoom = { scale: 3, x: 0, y: 0 };

  expect(translateZoom(zoom, { x: 999, y: -999 }, LAYOUT)).toEqual({
    scale: 3,
    x: 400,
    y: -100,
  });
});

it('centres the image when it returns to its size', () => {
  const zoom = { scale: 3, x: 400, y: 100 };

  expect(scaleZoom(zoom, 0.1, CENTER, LAYOUT)).toEqual(INITIAL_ZOOM);
});
