import {
  createErrorResponse,
  getFakeVersion,
} from '../../../dev/memory/createFakeServer';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { createSeries } from '../../../dev/testing/factories/lessons';
import { createQuestion } from '../../../dev/testing/factories/questions';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../../dev/testing/launchServices';
import { MEMBER, signInMember } from '../../../dev/testing/members';
import { createGlossaryQuery } from './glossaryQueries';
import { createSeriesQuery } from './lessonsQueries';
import { createMyQuestionsQuery } from './questionQueries';

const series = createSeries();
const SERIES_ROUTE = `GET /lessons/${series.id}`;

function createGlossary(definition) {
  return { items: [{ id: 'adhan', definition }] };
}

/** Launches a phone on a server whose manifest follows its handlers, and lets it store everything. */
async function launchPhone() {
  const app = await launchServices({
    handlers: {
      'GET /glossary': createGlossary('Faute'),
      'GET /lessons': { items: [series] },
      [SERIES_ROUTE]: series,
    },
  });
  const { handlers } = app.server;
  handlers['GET /manifest'] = () => ({
    versions: Object.entries(handlers).map(([route, body]) =>
      getFakeVersion(route, body),
    ),
  });
  await app.device.runBackgroundFetch();
  return app;
}

async function relaunch(previous) {
  const app = await launchServices(getRestartOptions(previous));
  await app.device.runBackgroundFetch();
  return app;
}

/** What a later launch without a network shows. */
async function readOffline(previous, createQuery, ...parameters) {
  const { services } = await launchServices({
    ...getRestartOptions(previous),
    deviceState: { isOnline: false },
  });
  const query = createQuery(services.api, ...parameters);
  await services.queryClient.prefetchQuery(query);
  return services.queryClient.getQueryData(query.queryKey);
}

function listContentRequests({ server }) {
  return server.requests
    .map(({ route }) => route)
    .filter((route) => route.startsWith('GET '));
}

beforeEach(() => jest.useFakeTimers());

it('makes one request at a launch when nothing has changed', async () => {
  const app = await relaunch(await launchPhone());

  expect(listContentRequests(app)).toEqual(['GET /manifest']);
});

it('fetches only what has changed', async () => {
  const previous = await launchPhone();
  previous.server.handlers['GET /glossary'] = createGlossary('Correction');

  const app = await relaunch(previous);

  expect(listContentRequests(app)).toEqual(['GET /manifest', 'GET /glossary']);
});

it('keeps offline a correction that a launch has fetched', async () => {
  const previous = await launchPhone();
  previous.server.handlers['GET /glossary'] = createGlossary('Correction');

  const app = await relaunch(previous);

  expect(await readOffline(app, createGlossaryQuery)).toEqual(
    createGlossary('Correction').items,
  );
});

it('follows the server after a clock that was a year ahead is corrected', async () => {
  jest.setSystemTime(new Date('2028-01-11'));
  const previous = await launchPhone();
  jest.setSystemTime(new Date('2027-01-11'));
  previous.server.handlers['GET /glossary'] = createGlossary('Correction');

  const app = await relaunch(previous);

  expect(await readOffline(app, createGlossaryQuery)).toEqual(
    createGlossary('Correction').items,
  );
});

it('fetches the answer to a question of the member', async () => {
  const previous = await launchPhone();
  const question = createQuestion();
  previous.server.handlers['GET /questions'] = { items: [question] };
  await signInMember(previous);
  await previous.services.content.revalidate();
  const items = [{ ...question, status: 'answered' }];
  previous.server.handlers['GET /questions'] = { items };

  const app = await relaunch(previous);

  expect(await readOffline(app, createMyQuestionsQuery, MEMBER.id)).toEqual(
    items,
  );
});

it('stores a series that was published meanwhile', async () => {
  const app = await launchPhone();
  const newSeries = createSeries({ id: 'new' });
  app.server.handlers['GET /lessons'] = { items: [series, newSeries] };
  app.server.handlers['GET /lessons/new'] = newSeries;

  await app.services.content.revalidate();

  expect(await readOffline(app, createSeriesQuery, 'new')).toEqual(newSeries);
});

describe('a series that was withdrawn', () => {
  async function withdrawSeries() {
    const app = await launchPhone();
    app.server.handlers['GET /lessons'] = { items: [] };
    app.server.handlers[SERIES_ROUTE] = createErrorResponse(404);
    await app.services.content.revalidate();
    return app;
  }

  it('leaves memory', async () => {
    const { api, queryClient } = (await withdrawSeries()).services;

    expect(
      queryClient.getQueryData(createSeriesQuery(api, series.id).queryKey),
    ).toBeUndefined();
  });

  it('leaves storage', async () => {
    const app = await withdrawSeries();

    expect(
      await readOffline(app, createSeriesQuery, series.id),
    ).toBeUndefined();
  });
});

it.each(['GET /manifest', 'GET /glossary'])(
  'keeps the last copy when %s fails',
  async (route) => {
    const app = await launchPhone();
    app.server.handlers['GET /glossary'] = createGlossary('Correction');
    app.server.handlers[route] = createErrorResponse(429);

    await app.services.content.revalidate();

    expect(await readOffline(app, createGlossaryQuery)).toEqual(
      createGlossary('Faute').items,
    );
  },
);

it('fetches a change that is announced during a revalidation', async () => {
  const app = await launchPhone();
  const { handlers } = app.server;
  const getManifest = handlers['GET /manifest'];
  const earlierManifest = getManifest();
  const response = createDeferred();
  handlers['GET /manifest'] = () => response.promise;
  void app.services.content.revalidate();
  await flushPromises();
  handlers['GET /manifest'] = getManifest;
  handlers['GET /glossary'] = createGlossary('Correction');

  const revalidation = app.services.content.revalidate();
  response.resolve(earlierManifest);
  await revalidation;

  expect(await readOffline(app, createGlossaryQuery)).toEqual(
    createGlossary('Correction').items,
  );
});

it('dates an unchanged copy from its last revalidation', async () => {
  jest.setSystemTime(new Date('2027-01-01'));
  const previous = await launchPhone();
  jest.setSystemTime(new Date('2027-01-10'));
  const restartOptions = getRestartOptions(await relaunch(previous));
  jest.setSystemTime(new Date('2027-01-11'));
  const { api, queryClient } = (await launchServices(restartOptions)).services;
  const query = createGlossaryQuery(api);

  await queryClient.prefetchQuery(query);

  expect(queryClient.getQueryState(query.queryKey).dataUpdatedAt).toBe(
    Date.parse('2027-01-10'),
  );
});
