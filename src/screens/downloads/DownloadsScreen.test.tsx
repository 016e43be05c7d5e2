import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createDownloadRequest,
  serveRequests,
} from '../../../dev/testing/downloads';
import {
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { createSeriesDownloads } from '../../services/tracks/lessonTracks';

const first = createDownloadRequest('1', { order: 1 });
const second = createDownloadRequest('2', { order: 2 });
const series = createSeries();
const STALLED_RESPONSE = { sizeBytes: 640_000, outcome: 'stall' };

/** `firstResponse` replaces the correct response to the first episode. */
function renderDownloads(requests, firstResponse?, options = {}) {
  return renderApp({
    screen: 'Downloads',
    handlers: createLessonHandlers(),
    deviceState: { isUnmetered: true },
    async arrange({ adapters: { fileSystem }, services }) {
      serveRequests(fileSystem, requests);
      if (firstResponse) fileSystem.serve(first.files[0].url, firstResponse);
      services.downloads.enqueue(requests);
      await jest.advanceTimersByTimeAsync(0);
    },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('explains how to download when there is nothing', async () => {
  await renderDownloads([], undefined, {
    handlers: createLessonHandlers(series),
  });

  expect(await screen.findByText('Aucun épisode téléchargé')).toBeOnTheScreen();
});

it('offers neither lessons nor a recitation when the server has none', async () => {
  await renderDownloads([]);

  expect(await screen.findByText('Texte du Coran')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Cours et guide|Aucun épisode|Récitation/),
  ).toBeNull();
});

it('counts only stored files in the size of a group', async () => {
  await renderDownloads([first, second], { statusCode: 404 });

  expect(await screen.findByText('1 élément · 1 Mo')).toBeOnTheScreen();
});

it('stays under an episode that is opened from it', async () => {
  await renderDownloads(createSeriesDownloads(series), undefined, {
    handlers: createLessonHandlers(series),
  });
  await pressButton(/^Leçon 2/);
  await screen.findByText('Épisode 2 sur 3');

  await pressButton('Retour');

  expect(screen.getByText('Espace utilisé')).toBeOnTheScreen();
});

it('offers the update of a replaced file', async () => {
  const replacedSeries = createSeries({}, [{ mediaUrl: '/media/new.mp3' }]);
  const { adapters, services } = await renderDownloads(
    createSeriesDownloads(series),
    undefined,
    { handlers: createLessonHandlers(replacedSeries) },
  );
  serveRequests(adapters.fileSystem, createSeriesDownloads(replacedSeries));

  await pressButton('Mettre à jour : Leçon 1');

  expect(services.downloads.getLocalUri('/media/new.mp3')).not.toBeNull();
});

it('shows the storage used', async () => {
  await renderDownloads([first, second]);

  expect(await screen.findByText('2 Mo')).toBeOnTheScreen();
});

it('shows the storage used on the More screen', async () => {
  await renderDownloads([first, second], undefined, { screen: 'More' });

  expect(await screen.findByText('2 Mo')).toBeOnTheScreen();
});

it('lists the episodes of a series in their order', async () => {
  await renderDownloads([{ ...first, order: 3 }, second]);

  const titles = await screen.findAllByText(/^Épisode/);

  expect(titles.map(({ props }) => props.children)).toEqual([
    'Épisode 2',
    'Épisode 1',
  ]);
});

it('shows the progress of the active download and the queue', async () => {
  await renderDownloads([first, second], STALLED_RESPONSE);

  expect(await screen.findByText('Téléchargement · 64 %')).toBeOnTheScreen();
  expect(screen.getByText('En file d’attente')).toBeOnTheScreen();
});

it('cancels a download', async () => {
  await renderDownloads([first], STALLED_RESPONSE);

  await pressButton('Annuler le téléchargement : Épisode 1');

  expect(screen.queryByText('Épisode 1')).toBeNull();
});

it.each([
  [/autre chose que ce fichier/, { contentType: 'text/html' }],
  [/fichier reçu est incomplet/, { contentType: 'audio/mpeg', sizeBytes: 4e5 }],
  [/connexion a été coupée/, { outcome: 'disconnect' }],
  [/n’est plus disponible/, { statusCode: 404 }],
])('explains a failure with %s', async (message, response) => {
  await renderDownloads([first], response);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { adapters } = await renderDownloads([first], { statusCode: 503 });
  serveRequests(adapters.fileSystem, [first]);

  await pressButton('Réessayer le téléchargement : Épisode 1');

  expect(await screen.findAllByText('1 Mo')).toHaveLength(2);
});

it.each([
  ['Supprimer le téléchargement : Épisode 1', 1],
  ['Supprimer le téléchargement : Apprendre la prière', 0],
  ['Tout supprimer', 0],
])('deletes files after "%s" is confirmed', async (label, fileCount) => {
  const { adapters } = await renderDownloads([first, second]);
  await pressButton(label);
  expect(adapters.fileSystem.files.size).toBe(2);

  await pressButton('Supprimer');

  expect(adapters.fileSystem.files.size).toBe(fileCount);
});

it('waits for Wi-Fi once mobile data is refused', async () => {
  const { device } = await renderDownloads([first], STALLED_RESPONSE);

  await pressButton(/^Télécharger sans Wi-Fi/);
  await userEvent.press(screen.getByRole('radio', { name: /^Jamais/ }));
  await act(async () => device.setState({ isUnmetered: false }));

  expect(await screen.findByText('En attente du Wi-Fi')).toBeOnTheScreen();
});
