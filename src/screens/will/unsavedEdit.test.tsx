import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton } from '../../../dev/testing/formActions';
import { getRestartOptions } from '../../../dev/testing/launchServices';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  advanceTimers,
  DEBTS_LABEL,
  renderSavedWill,
  typeDebts,
} from '../../../dev/testing/renderWill';
import { createFakeWillServer } from '../../../dev/testing/wills';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = createFakeWillServer();
});

it('asks before leaving with unsaved changes', async () => {
  await renderSavedWill(server);
  await typeDebts('Modifiées');

  await pressButton('Retour');

  expect(
    await screen.findByText(/modifications seront perdues/),
  ).toBeOnTheScreen();
});

it('drops the autosave when the member leaves without saving', async () => {
  const { device } = await renderSavedWill(server);
  await typeDebts('Modifiées');
  await advanceTimers();
  await pressButton('Retour');

  await pressButton('Quitter sans enregistrer');
  await advanceTimers();

  expect(device.services.will.autosaveStore.getState().byUserId).toEqual({});
});

it('restores unsaved text after a crash', async () => {
  const { device } = await renderSavedWill(server);
  await typeDebts('Modifiées');
  await advanceTimers();
  screen.unmount();

  await renderApp({ screen: 'Will', ...getRestartOptions(device) });
  await pressButton(/^Dettes/);

  expect(screen.getByLabelText(DEBTS_LABEL)).toHaveDisplayValue('Modifiées');
});

it('stores unsaved text as soon as the app leaves the foreground', async () => {
  const { device } = await renderSavedWill(server);
  await typeDebts('Modifiées');

  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener('background'));

  expect(device.services.will.autosaveStore.getState().byUserId).not.toEqual(
    {},
  );
});

it('keeps the text when the device cannot store it', async () => {
  const { device } = await renderSavedWill(server);
  await typeDebts('Modifiées');
  device.adapters.storage.setItem = () =>
    Promise.reject(new Error('disk full'));

  await pressButton('Enregistrer');

  expect(
    await screen.findByText(/Enregistrement impossible/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(DEBTS_LABEL)).toHaveDisplayValue('Modifiées');
});
