import {
  formatDuration,
  formatFileSize,
  formatTimecode,
} from './formatQuantity';

it.each([
  [45, '45\u00a0s'],
  [59.6, '1\u00a0min'],
  [1_320, '22\u00a0min'],
  [3_590, '1\u00a0h'],
  [14_700, '4\u00a0h\u00a005'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [372.9, '6:12'],
  [3_605, '1:00:05'],
])('formats the position %d s as %s', (positionSec, expected) => {
  expect(formatTimecode(positionSec)).toBe(expected);
});

it.each([
  [1, '1\u00a0Ko'],
  [8_440_000, '8,4\u00a0Mo'],
  [84_400_000, '84\u00a0Mo'],
  [1_700_000_000, '1,7\u00a0Go'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
