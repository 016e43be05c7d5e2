import { act, screen, waitFor } from '@testing-library/react-native';
import { createDivineName } from '../../../dev/testing/factories/divineNames';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderNames(items = [createDivineName(1), createDivineName(2)]) {
  return renderApp({
    screen: 'DivineNames',
    handlers: { 'GET /divine-names': { items } },
  });
}

it('plays every name that has audio, in order', async () => {
  const { adapters } = await renderNames([
    createDivineName(1),
    createDivineName(2, { audioUrl: null }),
    createDivineName(3),
  ]);
  await pressButton('Tout écouter');

  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

  await waitFor(() =>
    expect(adapters.audioPlayer.source?.uri).toContain('name-3.mp3'),
  );
});

it('plays one name from its detail', async () => {
  const { adapters } = await renderNames();
  await pressButton(/^2\. /);

  await pressButton('Écouter');

  await waitFor(() =>
    expect(adapters.audioPlayer.source?.uri).toContain('name-2.mp3'),
  );
});

it('shows no play control when no name has audio', async () => {
  await renderNames([createDivineName(1, { audioUrl: null })]);
  await screen.findByText('Nom 1');

  expect(screen.queryByText('Tout écouter')).toBeNull();
});

it('moves from a detail to the next name', async () => {
  await renderNames();
  await pressButton(/^1\. /);

  await pressButton(/^Suivant/);

  expect(screen.getByText('Explication 2')).toBeOnTheScreen();
});

it('resumes all the names at the one that was paused', async () => {
  const { adapters } = await renderNames();
  await pressButton('Tout écouter');
  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));
  await act(async () => adapters.audioPlayer.emit({ type: 'paused' }));

  await pressButton('Reprendre');

  expect(adapters.audioPlayer.source?.uri).toContain('name-2.mp3');
  expect(adapters.audioPlayer.isPlaying).toBe(true);
});

it('plays all from the first name after another one was paused', async () => {
  const { adapters } = await renderNames();
  await pressButton(/^2\. /);
  await pressButton('Écouter');
  await pressButton(/^Pause$/);
  await pressButton('Retour');

  await pressButton('Tout écouter');

  await waitFor(() =>
    expect(adapters.audioPlayer.source?.uri).toContain('name-1.mp3'),
  );
});
