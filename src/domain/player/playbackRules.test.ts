import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/isoDate';
import { getResumePositionSec } from './playbackRules';

describe('getResumePositionSec', () => {
  const saved = {
    positionSec: 754,
    durationSec: 1800,
    isFinished: false,
    updatedAt: 0,
  };

  it.each([
    [MINUTE_MS - 1, 754],
    [MINUTE_MS, 751],
    [HOUR_MS, 744],
    [30 * DAY_MS, 734],
  ])('after a pause of %i ms resumes at %i s', (pauseMs, expectedSec) => {
    expect(getResumePositionSec(saved, pauseMs)).toBe(expectedSec);
  });

  it('does not rewind before the start', () => {
    expect(getResumePositionSec({ ...saved, positionSec: 4 }, DAY_MS)).toBe(0);
  });

  it.each([
    [600, 0],
    [800, 0],
    [1500, 754],
    [3600, 754],
  ])(
    'in a replacement file of %i s resumes at %i s',
    (durationSec, expectedSec) => {
      expect(getResumePositionSec(saved, 0, durationSec)).toBe(expectedSec);
    },
  );
});
