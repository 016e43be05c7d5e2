import { createNetworkError } from '../../dev/memory/createFakeServer';
import { createTrack } from '../../dev/testing/factories/lessons';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../dev/testing/launchServices';

const handlers = { 'POST /openings': {} };

function listSentOpenings({ server }) {
  return server.requests
    .filter(({ route }) => route === 'POST /openings')
    .flatMap(({ body }) => body.items);
}

async function openNews(app, id) {
  app.services.openings.count('news', id);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers());

it('counts an item once for each launch', async () => {
  const app = await launchServices({ handlers });

  await openNews(app, 'a');
  await openNews(app, 'a');

  expect(listSentOpenings(app)).toEqual([
    { id: expect.any(String), itemType: 'news', itemId: 'a' },
  ]);
});

it('sends at a later launch an opening that was made offline', async () => {
  const previous = await launchServices({
    handlers,
    deviceState: { isOnline: false },
  });
  await openNews(previous, 'a');
  const app = await launchServices({
    ...getRestartOptions(previous),
    deviceState: { isOnline: true },
  });

  await app.device.runBackgroundFetch();

  expect(listSentOpenings(app)).toMatchObject([{ itemId: 'a' }]);
});

it('sends the same id again after a lost response', async () => {
  const app = await launchServices({
    handlers: { 'POST /openings': () => Promise.reject(createNetworkError()) },
  });
  await openNews(app, 'a');

  await app.device.runBackgroundFetch();

  const [opening] = listSentOpenings(app);
  expect(listSentOpenings(app)).toEqual([opening, opening]);
});

it('counts an episode that starts to play', async () => {
  const app = await launchServices({ handlers });

  app.services.player.playQueue([createTrack('episode')]);
  await flushPromises();

  expect(listSentOpenings(app)).toMatchObject([
    { itemType: 'lesson', itemId: 'episode' },
  ]);
});
