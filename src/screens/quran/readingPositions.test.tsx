import { act, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderReader } from '../../../dev/testing/renderReader';

/** As version 1.0.0 stored it. */
const RELEASED_ENTRY = JSON.stringify({
  version: 1,
  state: {
    lastPosition: { surah: 2, verse: 150 },
    textScalePercent: 140,
    isTranslationVisible: false,
  },
});

function renderWithPosition(options = {}) {
  const storage = createMemoryStorage({ 'store:quranReader': RELEASED_ENTRY });
  return renderReader({ screen: 'Quran', adapters: { storage }, ...options });
}

async function openSurah(params) {
  const app = await renderWithPosition({ screen: 'Surah', params });
  await act(async () =>
    app.services.quranReaderStore.setState({ view: 'pages' }),
  );
  return app;
}

function waitSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

function listPositions({ services }) {
  return services.quranReaderStore
    .getState()
    .positions.map(({ surah, verse }) => `${surah}:${verse}`);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00') }));
afterEach(() => jest.useRealTimers());

it('keeps the position and the settings of version 1', async () => {
  const { services } = await renderWithPosition();

  expect(
    await screen.findByRole('button', { name: /Nom 2, verset 150/ }),
  ).toBeOnTheScreen();
  expect(services.quranReaderStore.getState()).toMatchObject({
    textScalePercent: 140,
    isTranslationVisible: false,
  });
});

it.each([{ surah: '2' }, { surah: '2', verse: '255' }])(
  'keeps the position of a surah that is only opened, with %j',
  async (params) => {
    const app = await openSurah(params);

    await waitSeconds(60);

    expect(listPositions(app)).toEqual(['2:150']);
  },
);

it('saves nothing for a glance at another surah', async () => {
  const app = await openSurah({ surah: '18' });

  await waitSeconds(1);

  expect(listPositions(app)).toEqual(['2:150']);
});

it('adds the position of another surah that is read', async () => {
  const app = await openSurah({ surah: '18', verse: '24' });

  await waitSeconds(5);

  expect(listPositions(app)).toEqual(['18:24', '2:150']);
});

it('replaces the position of a surah once its reader moves on', async () => {
  const app = await openSurah({ surah: '2' });
  await waitSeconds(5);

  await pressButton('Page suivante');

  expect(listPositions(app)).toEqual(['2:6']);
});

it('offers the saved verse at the start of its surah', async () => {
  await renderWithPosition({ screen: 'Surah', params: { surah: '2' } });

  expect(
    await screen.findByRole('button', { name: 'Reprendre au verset 150' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Juz', 'Nom 2 142 · page 22'],
  ['Hizb', 'Nom 2 75 · page 11'],
])('lists the start of each %s', async (indexName, expectedName) => {
  await renderWithPosition();

  await pressControl('tab', indexName);

  expect(
    await screen.findByRole('button', { name: expectedName }),
  ).toBeOnTheScreen();
});
