import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../../i18n';
import { Sheet } from './Sheet';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Wrapper({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  );
}

function TestSheet({ name, isVisible = true, onHidden, children }) {
  return (
    <Sheet
      title={name}
      isVisible={isVisible}
      onClose={() => {}}
      onHidden={onHidden}
    >
      {children ?? <Text>Content</Text>}
    </Sheet>
  );
}

function SiblingSheets({ isFirstVisible, isSecondVisible }) {
  return (
    <>
      <TestSheet name="First" isVisible={isFirstVisible} />
      <TestSheet name="Second" isVisible={isSecondVisible} />
    </>
  );
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function renderAndSettle(element) {
  render(element, { wrapper: Wrapper });
  await finishAnimations();
}

async function rerenderAndSettle(element) {
  screen.rerender(element);
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('waits while another sheet is open', async () => {
  await renderAndSettle(
    <SiblingSheets isFirstVisible isSecondVisible={false} />,
  );

  await rerenderAndSettle(<SiblingSheets isFirstVisible isSecondVisible />);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

it('opens once the other sheet is dismissed', async () => {
  await renderAndSettle(
    <SiblingSheets isFirstVisible isSecondVisible={false} />,
  );

  await rerenderAndSettle(
    <SiblingSheets isFirstVisible={false} isSecondVisible />,
  );

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('opens over the sheet that contains it', async () => {
  const createSheets = (isInnerVisible) => (
    <TestSheet name="Outer">
      <TestSheet name="Inner" isVisible={isInnerVisible} />
    </TestSheet>
  );
  await renderAndSettle(createSheets(false));

  await rerenderAndSettle(createSheets(true));

  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

it('calls onHidden once, after its content is unmounted', async () => {
  const onHidden = jest.fn(() => screen.queryByText('Content'));
  await renderAndSettle(<TestSheet name="Menu" onHidden={onHidden} />);

  await rerenderAndSettle(
    <TestSheet name="Menu" isVisible={false} onHidden={onHidden} />,
  );

  expect(onHidden).toHaveBeenCalledTimes(1);
  expect(onHidden).toHaveReturnedWith(null);
});

it('dismisses the keyboard of the screen under it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderAndSettle(<TestSheet name="Menu" />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});
