import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

const VIEWPORT = { y: 100, height: 400 };
const SCROLL_Y = 1000;

/** Shows the keyboard for a field at `y` in the window, and returns the `scrollTo` spy. */
function showKeyboard({ y, height, isInsideScrollView = true }) {
  const scrollTo = jest.fn();
  const viewport = {
    measureInWindow: (callback) =>
      callback(0, VIEWPORT.y, 390, VIEWPORT.height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureInWindow: (callback) => callback(0, y, 390, height),
    measureLayout(_ancestor, callback) {
      if (isInsideScrollView) callback(0, SCROLL_Y + y - VIEWPORT.y);
    },
  });
  const ref = { current: { scrollTo, getNativeScrollRef: () => viewport } };
  renderHook(() => useFocusedFieldScroll(ref));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

afterEach(() => jest.restoreAllMocks());

it('scrolls a covered field to 32 points above the end of the viewport', () => {
  expect(showKeyboard({ y: 450, height: 132 })).toHaveBeenCalledWith({
    y: SCROLL_Y + 114,
  });
});

it('keeps the top of a field that is taller than the viewport in view', () => {
  expect(showKeyboard({ y: 300, height: 900 })).toHaveBeenCalledWith({
    y: SCROLL_Y + 168,
  });
});

it('does not scroll for a visible field', () => {
  expect(showKeyboard({ y: 200, height: 44 })).not.toHaveBeenCalled();
});

it('does not scroll for the field of another screen', () => {
  expect(
    showKeyboard({ y: 450, height: 132, isInsideScrollView: false }),
  ).not.toHaveBeenCalled();
});
