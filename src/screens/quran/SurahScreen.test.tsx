import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createQuranHandlers,
  createSurah,
} from '../../../dev/testing/factories/quran';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

function renderSurah(overrides = {}, options = {}) {
  return renderApp({
    screen: 'Surah',
    params: { surah: '1' },
    handlers: createQuranHandlers([createSurah(1, overrides), createSurah(2)]),
    ...options,
  });
}

function endTrack({ audioPlayer }) {
  return act(async () => audioPlayer.emit({ type: 'ended' }));
}

function getRecitedId({ player }) {
  return player.playbackStore.getState().track?.id;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads online without the pack', async () => {
  await renderSurah();

  expect(await screen.findByText('Traduction 1:3')).toBeOnTheScreen();
  expect(screen.getByText('نص 1 3')).toBeOnTheScreen();
  expect(screen.getByText('بسملة')).toBeOnTheScreen();
});

it('explains that it is offline without the pack', async () => {
  await renderSurah({}, { deviceState: { isOnline: false } });

  expect(await screen.findByText('Hors ligne')).toBeOnTheScreen();
});

it('explains a link to a surah that does not exist', async () => {
  await renderSurah({}, { params: { surah: '115' } });

  expect(await screen.findByText('Sourate introuvable')).toBeOnTheScreen();
});

it('has no audio control without a recitation', async () => {
  const { verses } = createSurah(1);
  await renderSurah({
    verses: verses.map((verse) => ({ ...verse, audioUrl: null })),
  });
  await screen.findByText('Traduction 1:1');

  expect(screen.queryByRole('button', { name: /Écouter|Répéter/ })).toBeNull();
});

it('recites from the chosen verse to the next', async () => {
  const { adapters, services } = await renderSurah();

  await pressButton(/Traduction 1:2/);
  await pressButton('Écouter');
  await endTrack(adapters);

  expect(getRecitedId(services)).toBe('1:3');
});

it('bookmarks one verse', async () => {
  await renderSurah();

  await pressButton('Ajouter aux favoris : Verset 2');

  expect(
    screen.getByRole('button', { name: /Retirer des favoris/ }),
  ).toHaveAccessibleName('Retirer des favoris : Verset 2');
});

it('shares a verse with its reference', async () => {
  const { device } = await renderSurah();

  await pressButton(/Traduction 1:2/);
  await pressButton('Partager');

  expect(device.getState().sharedItems).toMatchObject([
    { message: 'نص 1 2\n\nTraduction 1:2\n\nCoran 1:2, sourate Nom 1' },
  ]);
});

it('names the valid range of a verse number', async () => {
  await renderSurah();
  await pressButton(/aller à un autre verset/);

  await userEvent.type(screen.getByLabelText('Numéro du verset'), '4');
  await pressButton('Y aller');

  expect(screen.getByText('Saisissez un numéro de 1 à 3.')).toBeOnTheScreen();
});

it('hides the translation on request', async () => {
  await renderSurah();
  await screen.findByText('Traduction 1:1');
  await pressButton('Affichage');

  await userEvent.press(screen.getByRole('switch', { name: /Traduction/ }));

  expect(
    screen.queryByText('Traduction 1:1', { includeHiddenElements: true }),
  ).toBeNull();
});

it('continues to the next surah', async () => {
  await renderSurah();

  await pressButton(/Sourate suivante/);

  expect(await screen.findByText('Traduction 2:1')).toBeOnTheScreen();
});

it('shows the transliteration on request', async () => {
  await renderSurah();
  await screen.findByText('Traduction 1:1');
  await pressButton('Affichage');

  await pressControl('switch', 'Phonétique');

  expect(
    screen.getByText('Phonétique 1:1', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('follows the recitation into the next surah', async () => {
  const { adapters } = await renderSurah();
  await pressButton(/Traduction 1:3/);
  await pressButton('Écouter');
  await act(() => jest.advanceTimersByTimeAsync(100));

  await endTrack(adapters);

  expect(await screen.findByText('Traduction 2:1')).toBeOnTheScreen();
});

it('keeps the screen awake from one surah to the next', async () => {
  const { device } = await renderSurah();

  await pressButton(/Sourate suivante/);

  expect(device.getState().isScreenKeptAwake).toBe(true);
});

it('lets the screen lock once the reader is left', async () => {
  const { device } = await renderSurah();

  await pressControl('tab', /Plus/);

  expect(device.getState().isScreenKeptAwake).toBe(false);
});
