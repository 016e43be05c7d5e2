import { createTrack } from '../../../dev/testing/factories/lessons';
import {
  addNextTrack,
  applySeriesOrder,
  EMPTY_QUEUE,
  endQueue,
  moveTrack,
  removeTrack,
  startQueue,
} from './queue';

const [a1, a2, a3] = ['a1', 'a2', 'a3'].map((id) =>
  createTrack(id, { seriesId: 'a' }),
);
const [b1, b2] = ['b1', 'b2'].map((id) => createTrack(id, { seriesId: 'b' }));
const guide = createTrack('guide', { kind: 'guide' });
const verse = createTrack('2:1', { kind: 'verse' });
const seriesQueue = startQueue(EMPTY_QUEUE, [a1, a2, a3], {});

/** The ids in order, with the current one in brackets. */
function formatQueue({ tracks, currentIndex }) {
  return tracks
    .map(({ id }, index) => (index === currentIndex ? `[${id}]` : id))
    .join(' ');
}

describe('addNextTrack', () => {
  it.each([
    ['an episode of another series', b1, '[a1] b1 a2 a3'],
    ['a guide recording', guide, '[a1] guide a2 a3'],
    ['an episode that is already queued', a3, '[a1] a3 a2'],
    ['the current episode', a1, '[a1] a2 a3'],
  ])('adds %s', (_, track, expectedQueue) => {
    expect(formatQueue(addNextTrack(seriesQueue, track))).toBe(expectedQueue);
  });

  it('adds a track once after a double tap', () => {
    const queue = addNextTrack(addNextTrack(seriesQueue, b1), b1);

    expect(formatQueue(queue)).toBe('[a1] b1 a2 a3');
  });

  it('makes the track current in an empty queue', () => {
    expect(formatQueue(addNextTrack(EMPTY_QUEUE, b1))).toBe('[b1]');
  });

  it('does not interrupt a recitation', () => {
    const queue = addNextTrack(startQueue(EMPTY_QUEUE, [verse], {}), b1);

    expect(formatQueue(queue)).toBe('[2:1]');
    expect(formatQueue(endQueue(queue))).toBe('[b1]');
  });
});

describe('an added track', () => {
  const queue = addNextTrack(seriesQueue, guide);

  it('follows the first episode of another series', () => {
    expect(formatQueue(startQueue(queue, [b1, b2], {}))).toBe('[b1] guide b2');
  });

  it('returns after a recitation', () => {
    expect(formatQueue(endQueue(startQueue(queue, [verse], {})))).toBe(
      '[guide]',
    );
  });

  it('is not kept once playback has passed it', () => {
    const laterQueue = { ...queue, currentIndex: 2 };

    expect(formatQueue(startQueue(laterQueue, [b1], {}))).toBe('[b1]');
  });

  it('stays next when the series is reordered', () => {
    expect(formatQueue(applySeriesOrder(queue, [a3, a1, a2]))).toBe(
      'a3 [a1] guide a2',
    );
  });

  it('stays current when the series is reordered', () => {
    const reordered = applySeriesOrder({ ...queue, currentIndex: 1 }, [
      a1,
      a3,
      a2,
    ]);

    expect(formatQueue(reordered)).toBe('a1 [guide] a3 a2');
  });
});

it('moves a track', () => {
  expect(formatQueue(moveTrack(seriesQueue, a3, 1))).toBe('[a1] a3 a2');
});

it('removes a track', () => {
  expect(formatQueue(removeTrack(seriesQueue, a2))).toBe('[a1] a3');
});

describe('starting the current episode again', () => {
  it('keeps the order that the user chose', () => {
    const queue = moveTrack(seriesQueue, a3, 1);

    expect(formatQueue(startQueue(queue, [a1, a2, a3], {}))).toBe('[a1] a3 a2');
  });

  it('queues its series when nothing follows it', () => {
    const queue = addNextTrack(EMPTY_QUEUE, b1);

    expect(formatQueue(startQueue(queue, [b1, b2], {}))).toBe('[b1] b2');
  });
});
