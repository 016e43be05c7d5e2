import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../../dev/testing/formActions';
import { renderReader } from '../../../dev/testing/renderReader';

async function renderPages(params) {
  const app = await renderReader({ screen: 'Surah', params });
  await act(async () =>
    app.services.quranReaderStore.setState({ view: 'pages' }),
  );
  return app;
}

function listVerseIds() {
  return screen
    .getAllByRole('link')
    .map(({ props }) => props.testID.replace('verse-', ''));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the position when the view changes', async () => {
  await renderReader({ screen: 'Surah', params: { surah: '2', verse: '3' } });
  await pressButton('Affichage');

  await pressControl('tab', 'Pages');

  expect(
    screen.getByText('Page 2', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows the verses of its page, without their translation', async () => {
  await renderPages({ surah: '2' });

  expect(listVerseIds()).toEqual(['2:1', '2:2', '2:3', '2:4', '2:5']);
  expect(screen.queryByText(/Traduction 2/)).toBeNull();
});

it('heads each surah of a shared page', async () => {
  await renderPages({ surah: '112' });

  expect(await screen.findByLabelText('Nom 114')).toBeOnTheScreen();
  expect(screen.getAllByText('بسملة')).toHaveLength(3);
});

it('has the next page on the left', async () => {
  await renderPages({ surah: '1' });
  const pager = screen.getByTestId('pager');

  await act(async () => fireEvent(pager, 'pageChange', 602));

  expect(screen.getByText('Page 2')).toBeOnTheScreen();
});

it('goes to a typed page', async () => {
  await renderPages({ surah: '1' });
  await pressButton(/aller à une autre page/);

  await fillFields({ 'Numéro de la page': '582' });
  await pressButton('Y aller');

  expect(
    screen.getByText('Juz 30 · Hizb 59', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows the translation of a tapped verse', async () => {
  await renderPages({ surah: '1' });

  await pressControl('link', /نص 1 3/);

  expect(screen.getByText(/Traduction 1:3/)).toBeOnTheScreen();
});

it('keeps a double tap on a verse from reaching its actions', async () => {
  await renderPages({ surah: '1' });
  const tap = { nativeEvent: { pageX: 200, pageY: 700, timestamp: 1000 } };

  fireEvent.press(screen.getByRole('link', { name: /نص 1 3/ }), tap);
  fireEvent.press(screen.getByLabelText('Fermer les actions du verset'), tap);

  expect(screen.getByText(/Traduction 1:3/)).toBeOnTheScreen();
});

it('selects the verse of a link', async () => {
  const { device } = await renderPages({ surah: '1' });

  await act(async () =>
    device.setState({ incomingLink: 'oulfa://quran/2/255' }),
  );

  expect(await screen.findByText(/Traduction 2:255/)).toBeOnTheScreen();
});

it('gives the tabs back when it is left', async () => {
  const { services } = await renderPages({ surah: '1' });
  expect(screen.queryByRole('tab', { name: /Accueil/ })).toBeNull();

  await act(async () => services.quranReaderStore.setState({ view: 'verses' }));

  expect(screen.getByRole('tab', { name: /Accueil/ })).toBeOnTheScreen();
});

it('turns the page with the recitation', async () => {
  const { adapters } = await renderPages({ surah: '2' });
  await pressControl('link', /نص 2 5/);
  await pressButton('Écouter');

  await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

  expect(screen.getByText('Page 3')).toBeOnTheScreen();
});
