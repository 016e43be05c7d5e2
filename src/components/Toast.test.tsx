import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { pressButton } from '../../dev/testing/formActions';
import { signInMember } from '../../dev/testing/members';
import { renderApp } from '../../dev/testing/renderApp';
import { focusedFooterStore, ScreenFooter } from './ui';

jest.useFakeTimers();

function getToastOffset() {
  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
  return StyleSheet.flatten(wrapperStyle).bottom;
}

async function renderFooter(height) {
  await renderApp({ screen: 'AskQuestion', arrange: signInMember });
  fireEvent(screen.UNSAFE_getByType(ScreenFooter).children[0], 'layout', {
    nativeEvent: { layout: { height } },
  });
}

it('shows above a footer of two rows', async () => {
  await renderFooter(160);

  expect(getToastOffset()).toBe(160);
});

it('returns above the tab bar once the footer has gone', async () => {
  await renderFooter(160);

  await pressButton('Retour');

  expect(getToastOffset()).toBe(72);
});

it('shows above the tab bar, the mini-player and a footer together', async () => {
  const { services } = await renderApp({ screen: 'More' });

  act(() => {
    services.toastStore.setState({ miniPlayerHeight: 60 });
    focusedFooterStore.setState({
      footer: { height: 70, isAboveTabBar: true },
    });
  });

  expect(getToastOffset()).toBe(72 + 60 + 70);
});
