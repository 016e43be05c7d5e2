import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let testStartMs = 0;
beforeEach(() => {
  testStartMs += 10_000;
});

function renderControls({
  isFirstRepeatable = false,
  isSecondRepeatable = false,
} = {}) {
  const handlers = { first: jest.fn(), second: jest.fn() };
  render(
    <>
      <Touchable
        aria-label="first"
        isRepeatable={isFirstRepeatable}
        onPress={handlers.first}
      />
      <Touchable
        aria-label="second"
        isRepeatable={isSecondRepeatable}
        onPress={handlers.second}
      />
    </>,
  );
  return handlers;
}

function tapControl(name, delayMs, pageY = 700) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 200, pageY, timestamp: testStartMs + delayMs },
  });
}

it.each([false, true])(
  'ignores a second tap on the control that has replaced the first (repeatable: %s)',
  (isSecondRepeatable) => {
    const { second } = renderControls({ isSecondRepeatable });

    tapControl('first', 0);
    tapControl('second', 300, 706);

    expect(second).not.toHaveBeenCalled();
  },
);

it('acts once on a double tap', () => {
  const { first } = renderControls();

  tapControl('first', 0);
  tapControl('first', 150);

  expect(first).toHaveBeenCalledTimes(1);
});

it('accepts a later tap at the same position', () => {
  const { second } = renderControls();

  tapControl('first', 0);
  tapControl('second', 400);

  expect(second).toHaveBeenCalledTimes(1);
});

it('accepts a rapid tap at another position', () => {
  const { second } = renderControls();

  tapControl('first', 0);
  tapControl('second', 150, 656);

  expect(second).toHaveBeenCalledTimes(1);
});

it('counts every rapid tap on a repeatable control', () => {
  const { first } = renderControls({ isFirstRepeatable: true });

  [0, 120, 240].forEach((delayMs) => tapControl('first', delayMs));

  expect(first).toHaveBeenCalledTimes(3);
});

it('accepts every activation by a screen reader', () => {
  const { first } = renderControls();
  const control = screen.getByRole('button', { name: 'first' });

  fireEvent.press(control, { nativeEvent: {} });
  fireEvent.press(control, { nativeEvent: {} });

  expect(first).toHaveBeenCalledTimes(2);
});
