import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createVideoFields,
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import { pressButton } from '../../../dev/testing/formActions';
import { publishSeries } from '../../../dev/testing/launchLessons';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderSeries(series = createSeries()) {
  const testServices = await renderApp({
    screen: 'LessonSeries',
    params: { id: series.id },
    handlers: createLessonHandlers(series),
  });
  await screen.findByText('Leçon 1');
  return testServices;
}

async function markFirstEpisodeFinished() {
  await pressButton(/^Options\s: Leçon 1/);
  await pressButton('Marquer comme terminé');
  await screen.findByText('1 sur 3 terminé');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('offers the next episode once one is marked as finished', async () => {
  await renderSeries();

  await markFirstEpisodeFinished();

  expect(
    screen.getByRole('button', { name: 'Continuer avec l’épisode 2' }),
  ).toBeOnTheScreen();
});

it('keeps progress with its episode after a reordering', async () => {
  const series = createSeries();
  const { server, services } = await renderSeries(series);
  await markFirstEpisodeFinished();
  server.handlers['GET /lessons/prayer'] = {
    ...series,
    episodes: [...series.episodes]
      .reverse()
      .map((episode, index) => ({ ...episode, order: index + 1 })),
  };

  await act(() => services.queryClient.invalidateQueries());

  expect(
    await screen.findByRole('button', { name: /^3\. Leçon 1,.* terminé$/ }),
  ).toBeOnTheScreen();
});

it('goes on with the sound of a video', async () => {
  const { adapters } = await renderSeries(
    createSeries({}, [{}, createVideoFields('video')]),
  );
  await pressButton('Commencer la série');

  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

  expect(adapters.audioPlayer.source.uri).toMatch(/video\.m4a$/);
});

it('plays offline the sound that was downloaded of a video', async () => {
  const series = createSeries({}, [createVideoFields('video')]);
  const phone = await renderSeries(series);
  publishSeries(phone, series);
  await pressButton('Télécharger : Leçon 1');
  await pressButton(/^Le son seul · 200/);
  await screen.findByRole('button', {
    name: /^Supprimer le téléchargement\s: Leçon 1/,
  });
  act(() => phone.device.setState({ isOnline: false }));

  await pressButton(/^1\. Leçon 1/);

  expect(phone.adapters.audioPlayer.source.uri).toMatch(/^file:.*\.m4a$/);
});

it('plays next the episode chosen with "Lire ensuite"', async () => {
  const { adapters, services } = await renderSeries();
  await pressButton('Commencer la série');
  await pressButton(/^Options\s: Leçon 3/);
  await pressButton('Lire ensuite');
  await waitFor(() =>
    expect(services.toastStore.getState().message).toMatch(/lu ensuite/),
  );

  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

  expect(adapters.audioPlayer.source.title).toBe('Leçon 3');
});

it('marks an episode published since the series was followed', async () => {
  const phone = await renderSeries(createSeries({}, [{}]));
  await userEvent.press(screen.getByRole('switch', { name: /^Suivre/ }));

  publishSeries(phone, createSeries({}, [{}, {}]));
  await act(phone.services.content.revalidate);

  expect(
    await screen.findByRole('button', { name: /Nouveau$/ }),
  ).toHaveTextContent(/Leçon 2/);
});

it('shows a stream that sends nothing as loading in each control', async () => {
  const { adapters } = await renderSeries();
  adapters.audioPlayer.isStalled = true;

  await pressButton('Commencer la série');

  expect(
    screen.getAllByRole('button', { name: 'Pause', busy: true }),
  ).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: /^1\. Leçon 1, Chargement/ }),
  ).toBeOnTheScreen();
});

it('no longer offers the episodes of an unpublished series', async () => {
  const phone = await renderSeries();

  publishSeries(phone);
  await act(phone.services.content.revalidate);

  await waitFor(() => expect(screen.queryByText('Leçon 1')).toBeNull());
});

it('says offline that an episode is available online, and does not play it', async () => {
  const { adapters, device } = await renderSeries();
  act(() => device.setState({ isOnline: false }));

  await pressButton(/^1\. Leçon 1, Disponible en ligne/);

  expect(screen.getByText(/n’est pas téléchargé/)).toBeOnTheScreen();
  expect(adapters.audioPlayer.source).toBeNull();
});

it('says that an open series was withdrawn', async () => {
  const { server, services } = await renderSeries();
  server.handlers['GET /lessons'] = { items: [] };
  server.handlers['GET /lessons/prayer'] = createErrorResponse(404);

  await act(services.content.revalidate);

  expect(await screen.findByText('Contenu retiré')).toBeOnTheScreen();
});
