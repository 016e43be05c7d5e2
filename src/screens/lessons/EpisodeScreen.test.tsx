import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  createLessonHandlers,
  createSeries,
  createTrack,
} from '../../../dev/testing/factories/lessons';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  getPlaybackProgress,
  savePlaybackProgress,
} from '../../store/memberRecords/accessors';

const series = createSeries({}, [
  { mediaType: 'video' },
  {},
  { mediaType: 'video' },
]);

function renderEpisode(options = {}) {
  return renderApp({
    screen: 'LessonEpisode',
    params: { seriesId: 'prayer', id: 'prayer-1' },
    handlers: createLessonHandlers(series),
    ...options,
  });
}

async function sendFromPage(message) {
  await act(async () =>
    fireEvent(
      screen.getByTestId('web-view'),
      'message',
      JSON.stringify(message),
    ),
  );
}

async function startVideo(options) {
  const testServices = await renderEpisode(options);
  await userEvent.press(
    await screen.findByRole('button', { name: /^Regarder/ }),
  );
  await sendFromPage({ type: 'ready' });
  await sendFromPage({ type: 'playing' });
  return testServices;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads a video at its saved position and the remembered speed', async () => {
  const { adapters } = await startVideo({
    arrange({ services }) {
      services.player.rateStore.setState({ speech: 1.5 });
      savePlaybackProgress(services.memberRecords, {
        targetType: 'lesson',
        targetId: 'prayer-1',
        positionSec: 754,
        durationSec: 1800,
        isFinished: false,
      });
    },
  });

  expect(adapters.WebView.messages.at(-1)).toMatchObject({
    type: 'load',
    source: { positionSec: 754, rate: 1.5 },
  });
});

it('marks a video as finished at its end', async () => {
  await startVideo();

  await sendFromPage({ type: 'ended' });

  expect(screen.getByRole('checkbox', { name: 'Terminé' })).toBeChecked();
});

it('saves the position and stops the video when its screen is left', async () => {
  const { services } = await startVideo();
  await sendFromPage({ type: 'progress', positionSec: 42, durationSec: 1800 });

  await userEvent.press(screen.getByRole('tab', { name: 'Plus' }));

  expect(
    getPlaybackProgress(services.memberRecords, 'lesson', 'prayer-1')
      .positionSec,
  ).toBe(42);
  expect(
    screen.queryByTestId('web-view', { includeHiddenElements: true }),
  ).toBeNull();
});

it('stops the audio when a video starts', async () => {
  const { adapters, services } = await startVideo({
    arrange: ({ services }) =>
      services.player.playQueue([createTrack('audio')]),
  });

  expect(adapters.audioPlayer.isPlaying).toBe(false);
  expect(services.player.playbackStore.getState().status).toBe('paused');
});

it('stops the video when audio starts', async () => {
  await startVideo();

  await userEvent.press(screen.getByRole('button', { name: /^2\. Leçon 2/ }));

  expect(screen.queryByTestId('web-view')).toBeNull();
});

it('plays the video that is chosen among the next episodes', async () => {
  const { adapters } = await startVideo();

  await userEvent.press(screen.getByRole('button', { name: /^3\. Leçon 3/ }));
  await sendFromPage({ type: 'ready' });

  expect(adapters.WebView.messages.at(-1)).toMatchObject({
    type: 'load',
    source: { title: 'Leçon 3' },
  });
});

it('continues a video as sound, from the same position', async () => {
  const { adapters } = await startVideo();
  await sendFromPage({ type: 'playing' });
  await sendFromPage({ type: 'progress', positionSec: 120, durationSec: 1800 });

  await userEvent.press(
    screen.getByRole('button', { name: 'Écouter sans l’image' }),
  );

  expect(adapters.audioPlayer.source).toMatchObject({
    title: 'Leçon 1',
    positionSec: 120,
  });
});

it('has no heading of next episodes under the last one', async () => {
  await renderEpisode({ params: { seriesId: 'prayer', id: 'prayer-3' } });

  expect(await screen.findByText('Toute la série')).toBeOnTheScreen();
  expect(
    screen.queryByRole('heading', { name: /À suivre|Dernier/ }),
  ).toBeNull();
});

it('offers a retry when the system ends the web view', async () => {
  await startVideo();

  await act(async () => fireEvent(screen.getByTestId('web-view'), 'error'));

  expect(
    screen.getByRole('button', { name: /^Lecture impossible/ }),
  ).toBeEnabled();
});

it('says that an episode was removed from its series', async () => {
  await renderEpisode({ params: { seriesId: 'prayer', id: 'removed' } });

  expect(await screen.findByText('Épisode introuvable')).toBeOnTheScreen();
});
