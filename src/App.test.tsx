import { act, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
} from 'react-native';
import { pressButton } from '../dev/testing/formActions';
import { renderApp } from '../dev/testing/renderApp';
import { t } from './i18n';
import { showToast } from './store/toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('opens the link that launched the app', async () => {
  await renderApp({ launchUrl: 'oulfa://about' });

  expect(await screen.findByText(t('about.tagline'))).toBeOnTheScreen();
});

it('announces a toast to screen readers', async () => {
  const { services } = await renderApp();

  await act(async () => showToast(services.toastStore, 'Code renvoyé'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Code renvoyé',
  );
});

it('shows a toast above the keyboard', async () => {
  await renderApp();
  const overlay = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)
    .children[0];

  await act(async () => {
    overlay.props.onLayout({
      persist() {},
      nativeEvent: { layout: { y: 0, height: 844 } },
    });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 544 },
    });
  });

  expect(overlay.children[0]).toHaveStyle({ paddingBottom: 300 });
});

it('announces the error of a field to screen readers', async () => {
  await renderApp({ screen: 'SignIn' });

  await pressButton(t('account.signIn.action'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    t('account.errors.emailRequired'),
  );
});
