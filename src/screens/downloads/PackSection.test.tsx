import { act, screen } from '@testing-library/react-native';
import {
  createRemoteFile,
  serveRequests,
} from '../../../dev/testing/downloads';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const audioFile = createRemoteFile('name');
const namesPack = {
  id: 'names',
  version: '1',
  audioVersion: '1',
  textFiles: [{ url: '/divine-names?version=1', sizeBytes: 500_000 }],
  audioFiles: [audioFile],
};

function renderPacks(handlers = {}) {
  return renderApp({
    screen: 'Downloads',
    handlers: {
      'GET /divine-names': { items: [] },
      'GET /packs/names': namesPack,
      ...handlers,
    },
    arrange: ({ adapters }) =>
      serveRequests(adapters.fileSystem, [{ files: [audioFile] }]),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('downloads only the audio of the names, whose text is already stored', async () => {
  const { adapters } = await renderPacks();
  await screen.findByText('Audio · 1 Mo');

  await pressButton('Télécharger : Noms d’Allah');

  expect(adapters.fileSystem.requestedUrls).toEqual([
    expect.stringContaining(audioFile.url),
  ]);
});

it('has nothing to download for a pack without audio', async () => {
  await renderPacks({ 'GET /packs/names': { ...namesPack, audioFiles: [] } });

  expect(await screen.findByText('Déjà sur ce téléphone')).toBeOnTheScreen();
});

it('offers no pack whose text could not be stored', async () => {
  await renderPacks({ 'GET /divine-names': undefined });

  expect(
    await screen.findByRole('button', { name: /Réessayer.*Noms d’Allah/ }),
  ).toBeOnTheScreen();
});

it.each([
  [{ version: '2' }, 'Téléchargé · 1 Mo'],
  [{ version: '2', audioVersion: '2' }, 'Mise à jour disponible'],
])('after the change %j shows "%s"', async (changes, expectedText) => {
  const { server, services } = await renderPacks();
  await pressButton('Télécharger : Noms d’Allah');

  server.handlers['GET /packs/names'] = { ...namesPack, ...changes };
  await act(() => services.queryClient.invalidateQueries());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('deletes a pack after a confirmation', async () => {
  const { adapters } = await renderPacks();
  await pressButton('Télécharger : Noms d’Allah');

  await pressButton('Supprimer le téléchargement : Noms d’Allah');
  await pressButton('Supprimer');

  expect(adapters.fileSystem.files.size).toBe(0);
});
