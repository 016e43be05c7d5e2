import { screen } from '@testing-library/react-native';
import { createIllustratedGuide } from '../../../dev/testing/factories/guide';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { CONTENT_IDS } from '../../domain/content/contentIds.generated';

function createGuide(key, title) {
  const id = CONTENT_IDS.guideItem[key];
  return { ...createIllustratedGuide(), id, title, body: `Texte ${key}` };
}

const items = [
  createGuide('prayer', 'La prière'),
  createGuide('umrah', 'L’omra'),
  createGuide('faith', 'La foi'),
];

function renderPath(options = {}) {
  return renderApp({
    screen: 'FirstSteps',
    handlers: { 'GET /guide': { items } },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lists the published guides of the path in its own order', async () => {
  await renderPath();

  const titles = await screen.findAllByText(/^\d\. /);

  expect(titles.map(({ props }) => props.children)).toEqual([
    '1. La foi',
    '2. La prière',
  ]);
});

it('leads from a finished guide to the next one', async () => {
  await renderPath();
  await pressButton('Commencer');
  await pressButton('3. Le visage');
  await pressButton('Terminer');

  await pressButton(/^À suivre.*La prière/);

  expect(await screen.findByText('Texte prayer')).toBeOnTheScreen();
});

it('shows its progress on the Guide after a restart', async () => {
  const { adapters } = await renderPath();
  await pressControl('checkbox', /La foi/);
  screen.unmount();

  await renderPath({
    screen: 'Guide',
    adapters: { storage: adapters.storage },
  });

  expect(await screen.findByText('1 sur 2')).toBeOnTheScreen();
});

it('says when every guide is finished', async () => {
  await renderPath();

  await pressControl('checkbox', /La foi/);
  await pressControl('checkbox', /La prière/);

  expect(screen.getByText('Parcours terminé')).toBeOnTheScreen();
});

it('is absent from a Guide that has none of its guides', async () => {
  await renderPath({
    screen: 'Guide',
    handlers: { 'GET /guide': { items: [createGuide('umrah', 'L’omra')] } },
  });
  await screen.findByText('L’omra');

  expect(screen.queryByText('Premiers pas')).toBeNull();
});
