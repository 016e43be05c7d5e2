import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TYPING_PAUSE_MS, useSearchListProps } from './useSearchListProps';

jest.useFakeTimers();

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ROWS = Array.from({ length: 40 }, (_, index) => index);

function InsetsProvider({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  );
}

/** The bars and the insets leave 639 points for the header and the rows. */
function renderSearchList(layout = {}) {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 1, fontScale: 1 },
  });
  return renderHook(
    (searchKey: string) =>
      useSearchListProps(searchKey, { data: ROWS, rowHeight: 100, ...layout }),
    { initialProps: 'f', wrapper: InsetsProvider },
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it.each([
  ['rows of one height', {}, 7],
  ['rows under a header', { headerHeight: 150 }, 5],
  ['a tall first row', { rowHeight: (row) => (row === 0 ? 400 : 100) }, 4],
  ['a header taller than the screen', { headerHeight: 900 }, 1],
])('starts with what fills the screen, for %s', (_name, layout, rowCount) => {
  const { result } = renderSearchList(layout);

  expect(result.current.data).toEqual(ROWS.slice(0, rowCount));
});

it('holds every row once typing pauses', () => {
  const { result } = renderSearchList();

  advanceTime(TYPING_PAUSE_MS);

  expect(result.current.data).toBe(ROWS);
});

it('holds only the visible rows while letters follow each other', () => {
  const { result, rerender } = renderSearchList();
  advanceTime(TYPING_PAUSE_MS);

  rerender('fa');
  advanceTime(TYPING_PAUSE_MS - 1);
  rerender('faj');
  advanceTime(TYPING_PAUSE_MS - 1);

  expect(result.current.data).toHaveLength(7);
});

it('keeps every row when it renders again for the same search', () => {
  const { result, rerender } = renderSearchList();
  advanceTime(TYPING_PAUSE_MS);

  rerender('f');

  expect(result.current.data).toBe(ROWS);
});
