import { act, screen } from '@testing-library/react-native';
import { createTrack } from '../../../dev/testing/factories/lessons';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../../dev/testing/formActions';
import { renderReader } from '../../../dev/testing/renderReader';
import { addNextTrack } from '../../domain/player/queue';

async function openForm(firstVerse = '2', lastVerse = '3') {
  const app = await renderReader({ screen: 'Surah', params: { surah: '1' } });
  await pressButton('Apprendre par cœur');
  await fillFields({ 'Du verset': firstVerse, 'Au verset': lastVerse });
  return app;
}

async function startLearning() {
  await pressButton('Commencer');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function endTrack({ adapters }) {
  return act(async () => adapters.audioPlayer.emit({ type: 'ended' }));
}

function getRecitedId({ services }) {
  return services.player.playbackStore.getState().track?.id;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('repeats the chosen verses, and counts the passes', async () => {
  const app = await openForm();
  await startLearning();

  await endTrack(app);
  await endTrack(app);

  expect(getRecitedId(app)).toBe('1:2');
  expect(screen.getByText('Versets 2 à 3 · 2e écoute sur 5')).toBeOnTheScreen();
});

it('repeats each verse as often as asked', async () => {
  const app = await openForm();
  await pressControl('radio', '2×');
  await startLearning();

  await endTrack(app);
  expect(getRecitedId(app)).toBe('1:2');
  await endTrack(app);
  expect(getRecitedId(app)).toBe('1:3');
});

it('names the valid range of the last verse', async () => {
  await openForm('4', '2');

  await pressButton('Commencer');

  expect(screen.getByText('De 4 à 7')).toBeOnTheScreen();
});

it('hides the Arabic of the passage only', async () => {
  await openForm();
  await startLearning();

  await pressButton('Masquer le texte');

  expect(screen.queryByText('نص 1 2')).toBeNull();
  expect(screen.getByText('نص 1 4')).toBeOnTheScreen();
});

it('reveals the one verse that is tapped', async () => {
  await openForm();
  await pressControl('switch', 'Masquer le texte');
  await startLearning();

  await pressButton(/Verset 2 masqué/);

  expect(screen.getByText('نص 1 2')).toBeOnTheScreen();
  expect(screen.queryByText('نص 1 3')).toBeNull();
});

it('stops the repetition when learning ends', async () => {
  const app = await openForm();
  await startLearning();

  await pressButton('Quitter l’apprentissage');

  expect(getRecitedId(app)).toBeUndefined();
});

it('leaves paused what "Lire ensuite" added when learning ends', async () => {
  const { player } = (await openForm()).services;
  const track = createTrack('episode');
  await startLearning();
  await act(async () =>
    player.updateQueue((queue) => addNextTrack(queue, track)),
  );

  await pressButton('Quitter l’apprentissage');

  expect(player.playbackStore.getState()).toMatchObject({
    track,
    status: 'paused',
  });
});
