import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createGuideItems,
  createIllustratedGuide,
  createReminder,
} from '../../../dev/testing/factories/guide';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const handlers = { 'GET /guide': { items: createGuideItems() } };

async function renderList() {
  const testServices = await renderApp({ screen: 'Guide', handlers });
  await screen.findByText('Les ablutions');
  return testServices;
}

function renderItem(id, options = {}) {
  return renderApp({
    screen: 'GuideItem',
    params: { id },
    handlers,
    ...options,
  });
}

function renderSteps(stepIndex, options = {}) {
  const params = { id: 'illustrated', stepIndex };
  return renderApp({ screen: 'GuideSteps', params, handlers, ...options });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('shows a card for each type', async () => {
    await renderList();

    for (const text of ['Rappel du jour', '6:12', 'Illustré · 3 étapes']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText(/^Audio · 6/)).toBeOnTheScreen();
  });

  it('keeps the selected type', async () => {
    await renderList();

    await pressControl('radio', 'Audio');

    expect(screen.getByText('La patience')).toBeOnTheScreen();
    expect(screen.queryByText('Les ablutions')).toBeNull();
  });

  it('hides the filters that would keep nothing', async () => {
    const items = [createIllustratedGuide(), createReminder()];
    await renderApp({ screen: 'Guide', handlers: { 'GET /guide': { items } } });
    await screen.findByText('Illustrés');

    expect(screen.queryByText(/^(Audio|Vidéo|Favoris)$/)).toBeNull();
  });

  it('keeps the selected topic', async () => {
    await renderList();

    await pressButton('Thème');
    await pressControl('radio', 'Prière');

    expect(await screen.findByText('La prière du matin')).toBeOnTheScreen();
    expect(screen.queryByText('La patience')).toBeNull();
  });

  it('keeps the bookmarked items', async () => {
    await renderList();

    await pressButton(/Ajouter aux favoris/);
    await pressControl('checkbox', 'Favoris');

    expect(screen.getByText('Rapporté par Muslim')).toBeOnTheScreen();
    expect(screen.queryByText('La patience')).toBeNull();
  });

  it('offers the whole guide when a search finds nothing', async () => {
    await renderList();
    await pressButton('Rechercher');
    fireEvent.changeText(screen.getByRole('searchbox'), 'zakat');

    await pressButton('Voir tout le guide');

    expect(screen.getByText('Les ablutions')).toBeOnTheScreen();
  });

  it('plays an audio item in the shared player', async () => {
    const { adapters } = await renderList();

    await pressButton(/^Écouter.*La patience/);

    await waitFor(() => expect(adapters.audioPlayer.isPlaying).toBe(true));
  });

  it('loads after a retry', async () => {
    const { server } = await renderApp({
      screen: 'Guide',
      handlers: { 'GET /guide': createErrorResponse(400) },
    });
    await screen.findByText('Chargement impossible');
    Object.assign(server.handlers, handlers);

    await pressButton('Réessayer');

    expect(await screen.findByText('Les ablutions')).toBeOnTheScreen();
  });
});

describe('an item', () => {
  it('shares a reminder with its source', async () => {
    const { quotation, source, title } = createReminder();
    const { device } = await renderItem('reminder');

    await pressButton('Partager');

    expect(device.getState().sharedItems).toMatchObject([
      {
        title,
        message: `${quotation.textAr}\n\n${quotation.textFr}\n\n${source}`,
      },
    ]);
  });

  it('says that a withdrawn item is unavailable', async () => {
    await renderItem('deleted');

    expect(await screen.findByText('Contenu indisponible')).toBeOnTheScreen();
  });

  it('finds an item that is newer than the loaded list', async () => {
    const { server, device } = await renderList();
    server.handlers['GET /guide'] = { items: [createReminder({ id: 'new' })] };

    act(() => device.setState({ incomingLink: 'oulfa://guide/new' }));

    expect(await screen.findByText('Une réflexion.')).toBeOnTheScreen();
  });

  it('says offline that an audio item is available online', async () => {
    const { device } = await renderItem('audio');
    await screen.findByText('Un résumé.');

    act(() => device.setState({ isOnline: false }));

    expect(await screen.findByText('Disponible en ligne')).toBeOnTheScreen();
  });

  it('stores the image of every step when a guide is opened', async () => {
    const { services } = await renderItem('illustrated', {
      arrange: ({ adapters }) =>
        adapters.fileSystem.serve('large.webp', { contentType: 'image/webp' }),
    });

    await waitFor(() =>
      expect(
        services.imageCache.findUri('/media/step-3/large.webp'),
      ).toBeDefined(),
    );
  });
});

describe('the steps', () => {
  it('show the words to say', async () => {
    await renderSteps(0);

    expect(await screen.findByText('Bismi Llāh')).toBeOnTheScreen();
    expect(screen.getByText('Au nom d’Allah.')).toBeOnTheScreen();
  });

  it('play the recording of the words', async () => {
    const guide = createIllustratedGuide();
    guide.steps[0].audioUrl = '/media/words.mp3';
    const { adapters } = await renderSteps(0, {
      handlers: { 'GET /guide': { items: [guide] } },
    });

    await pressButton(/^Écouter.*L’intention/);

    await waitFor(() =>
      expect(adapters.audioPlayer.source?.uri).toContain('words.mp3'),
    );
  });

  it('follow a swipe with their progress', async () => {
    await renderSteps(0);

    fireEvent(await screen.findByTestId('pager'), 'pageChange', 1);

    expect(await screen.findByText('Légende 2')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 67,
    });
  });

  it('return to the guide after the last one', async () => {
    await renderItem('illustrated');
    await pressButton('2. Les mains');

    await pressButton('Suivant');
    await pressButton('Terminer');

    expect(screen.queryByText('Légende 3')).toBeNull();
    expect(screen.getByText('Les étapes')).toBeOnTheScreen();
  });

  it('show the last step when the requested one was removed', async () => {
    await renderSteps(7);

    expect(await screen.findByText('Étape 3 sur 3')).toBeOnTheScreen();
  });

  it('say offline that an image never opened is available online', async () => {
    const { device } = await renderSteps(0);

    act(() => device.setState({ isOnline: false }));

    expect(await screen.findByText('Disponible en ligne')).toBeOnTheScreen();
  });
});
