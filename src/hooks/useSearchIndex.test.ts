import { renderHook } from '@testing-library/react-native';
import { INDEXING_DELAY_MS, useSearchIndex } from './useSearchIndex';

jest.useFakeTimers();

function renderSearchIndex() {
  const buildIndex = jest.fn((text: string) => text.toUpperCase());
  const hook = renderHook((text: string) => useSearchIndex(text, buildIndex), {
    initialProps: 'fajr',
  });
  return { ...hook, buildIndex };
}

it('builds nothing during the first render', () => {
  expect(renderSearchIndex().buildIndex).not.toHaveBeenCalled();
});

it('builds the index after the delay', () => {
  const { buildIndex } = renderSearchIndex();

  jest.advanceTimersByTime(INDEXING_DELAY_MS);

  expect(buildIndex).toHaveBeenCalledTimes(1);
});

it('builds the index once for a search that precedes the delay', () => {
  const { result, buildIndex } = renderSearchIndex();

  const index = result.current();
  jest.advanceTimersByTime(INDEXING_DELAY_MS);

  expect(index).toBe('FAJR');
  expect(buildIndex).toHaveBeenCalledTimes(1);
});

it('builds a new index when the source changes', () => {
  const { result, rerender } = renderSearchIndex();
  result.current();

  rerender('isha');

  expect(result.current()).toBe('ISHA');
});
