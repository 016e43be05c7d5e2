import { act, screen } from '@testing-library/react-native';
import {
  createLessonHandlers,
  createSeries,
} from '../../../dev/testing/factories/lessons';
import { pressButton } from '../../../dev/testing/formActions';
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

it('queues the audio episodes and passes over a video', async () => {
  const { adapters } = await renderSeries(
    createSeries({}, [{}, { mediaType: 'video' }, {}]),
  );
  await pressButton('Commencer la série');

  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

  expect(adapters.audioPlayer.source.title).toBe('Leçon 3');
});

it('says offline that an episode is available online, and does not play it', async () => {
  const { adapters, device } = await renderSeries();
  act(() => device.setState({ isOnline: false }));

  await pressButton(/^1\. Leçon 1, Disponible en ligne/);

  expect(screen.getByText(/n’est pas téléchargé/)).toBeOnTheScreen();
  expect(adapters.audioPlayer.source).toBeNull();
});
