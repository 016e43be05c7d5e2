import { act, screen } from '@testing-library/react-native';
import {
  createQuranHandlers,
  createSurah,
  serveSurahFiles,
} from '../../../dev/testing/factories/quran';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const surahs = [createSurah(1), createSurah(2)];
const revisedSurahs = surahs.map((surah) => ({
  ...surah,
  verses: [{ ...surah.verses[0], textFr: 'Texte révisé' }],
}));

function renderList() {
  return renderApp({
    screen: 'Quran',
    handlers: createQuranHandlers(surahs),
    arrange: ({ adapters }) => serveSurahFiles(adapters.fileSystem, surahs),
  });
}

async function renderWithPack() {
  const testServices = await renderList();
  await pressButton('Télécharger : Texte du Coran');
  return testServices;
}

async function publishRevision({ server, adapters, services }) {
  Object.assign(server.handlers, createQuranHandlers(revisedSurahs, '2'));
  serveSurahFiles(adapters.fileSystem, revisedSurahs, '2');
  await act(() => services.queryClient.invalidateQueries());
}

function goOffline({ device }) {
  return act(async () => device.setState({ isOnline: false }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows its size before the download', async () => {
  await renderList();

  expect(await screen.findByText('Arabe et français · 1 Mo')).toBeOnTheScreen();
});

it('opens a surah from its own file alone', async () => {
  const { adapters, server } = await renderWithPack();
  const readText = jest.spyOn(adapters.fileSystem, 'readText');

  await pressButton(/Nom 2/);

  expect(await screen.findByText('Traduction 2:1')).toBeOnTheScreen();
  expect(readText).toHaveBeenCalledTimes(1);
  expect(server.requests.map(({ route }) => route)).not.toContain(
    'GET /quran/surahs/2',
  );
});

it.each(['{', 'null', '{}', '{"number":2,"verses":[null]}'])(
  'reads from the server when its file holds %s',
  async (text) => {
    const { adapters } = await renderWithPack();
    for (const file of adapters.fileSystem.files.values()) file.text = text;

    await pressButton(/Nom 2/);

    expect(await screen.findByText('Traduction 2:1')).toBeOnTheScreen();
  },
);

it('reads the revised text online while the pack is outdated', async () => {
  await publishRevision(await renderWithPack());

  await pressButton(/Nom 2/);

  expect(await screen.findByText('Texte révisé')).toBeOnTheScreen();
});

it('reads the revised text offline after an update', async () => {
  const testServices = await renderWithPack();
  await publishRevision(testServices);

  await pressButton('Mettre à jour : Texte du Coran');
  await goOffline(testServices);
  await pressButton(/Nom 2/);

  expect(await screen.findByText('Texte révisé')).toBeOnTheScreen();
});

it('stays readable when its update is interrupted', async () => {
  const testServices = await renderWithPack();
  await publishRevision(testServices);
  testServices.adapters.fileSystem.serve('/quran/surahs/2?version=2', {
    outcome: 'disconnect',
  });

  await pressButton('Mettre à jour : Texte du Coran');
  await goOffline(testServices);
  await pressButton(/Nom 2/);

  expect(await screen.findByText('Traduction 2:1')).toBeOnTheScreen();
});
