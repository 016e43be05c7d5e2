import { getSeriesProgress } from './seriesProgress';

const episodes = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
const finishedAt = (updatedAt) => ({
  positionSec: 0,
  isFinished: true,
  updatedAt,
});
const pausedAt = (updatedAt) => ({
  positionSec: 60,
  isFinished: false,
  updatedAt,
});

describe('getSeriesProgress', () => {
  it.each([
    ['starts a new series', {}, 'start', 'a'],
    [
      'resumes the latest paused episode',
      { a: pausedAt(1), c: pausedAt(2) },
      'resume',
      'c',
    ],
    [
      'continues after the latest finished episode',
      { b: finishedAt(1) },
      'continue',
      'c',
    ],
    [
      'returns to a skipped episode after the last',
      { a: finishedAt(1), c: finishedAt(2) },
      'continue',
      'b',
    ],
    [
      'restarts a finished series',
      { a: finishedAt(1), b: finishedAt(2), c: finishedAt(3) },
      'restart',
      'a',
    ],
    [
      'ignores an episode marked as new',
      { c: { ...pausedAt(1), positionSec: 0 } },
      'start',
      'a',
    ],
  ])('%s', (_, saved, action, id) => {
    const progress = getSeriesProgress(
      episodes,
      new Map(Object.entries(saved)),
    );

    expect(progress).toMatchObject({ action, episode: { id } });
  });

  it('counts only the finished episodes of this series', () => {
    const saved = new Map([
      ['a', finishedAt(1)],
      ['b', pausedAt(2)],
      ['other', finishedAt(3)],
    ]);

    expect(getSeriesProgress(episodes, saved).finishedCount).toBe(1);
  });

  it('returns null for a series without episodes', () => {
    expect(getSeriesProgress([], new Map())).toBeNull();
  });
});
