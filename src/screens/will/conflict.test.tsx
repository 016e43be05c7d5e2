import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderSavedWill, typeDebts } from '../../../dev/testing/renderWill';
import {
  createFakeWillServer,
  readWill,
  saveWill,
} from '../../../dev/testing/wills';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = createFakeWillServer();
});

it('offers both versions when another device saved during the edit', async () => {
  const { device, other } = await renderSavedWill(server);
  await typeDebts('Écrit ici');
  await saveWill(other, { debts: 'Écrit ailleurs' });
  await act(device.services.will.synchronize);

  await pressButton('Enregistrer');

  expect(await screen.findByText('Écrit ici')).toBeVisible();
  expect(screen.getByText('Écrit ailleurs')).toBeVisible();
});

describe('during a conflict', () => {
  let other;

  beforeEach(async () => {
    ({ other } = await renderSavedWill(server));
    await typeDebts('Écrit ici');
    await saveWill(other, { debts: 'Écrit ailleurs', burialWishes: 'À Lyon' });
    await pressButton('Enregistrer');
  });

  it('keeps the chosen text with the other changes', async () => {
    await pressControl('radio', /^Ce téléphone/);
    await pressButton('Garder mon choix');
    await pressButton('Confirmer');

    expect(await readWill(other, server.stored)).toMatchObject({
      debts: 'Écrit ici',
      burialWishes: 'À Lyon',
    });
  });

  it('does not call a postponed version backed up', async () => {
    await pressButton('Plus tard');

    expect(screen.getByText(/sur ce téléphone seulement/)).toBeOnTheScreen();
  });
});
