import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDevice, createNewsItem } from '../test/factories.js';
import { listNewsTitles } from '../test/news.js';
import { connectPushClient } from '../test/pushClient.js';
import { setUpTestServer } from '../test/testServer.js';
import { pushMessages } from './features/push/tables.js';
import { startHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';

const server = setUpTestServer();
const POLL_OPTIONS = { timeout: 15_000 };

describe('errors', () => {
  it('answers an unknown path with a JSON error', async () => {
    const response = await server.request.get('/unknown').expect(404);

    expect(response.body).toEqual({
      code: 'not_found',
      message: 'Ce contenu n’est plus disponible.',
    });
  });

  it.each([
    ['malformed JSON', '{"id":', 400, 'bad_request'],
    ['an array', '[]', 400, 'validation_failed'],
    [
      'deep nesting',
      `{"id":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      400,
      'validation_failed',
    ],
    ['an oversized body', `{"id":"${'a'.repeat(300_000)}"}`, 413, 'too_large'],
  ])('refuses %s', async (_name, body, status, code) => {
    const response = await server.request
      .post('/devices')
      .type('json')
      .send(body);

    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  it('refuses a malformed percent-encoding in the path', async () => {
    await server.request.get('/news/%E0%A4%A').expect(400);
  });
});

describe('logs', () => {
  function createCapturingLogger() {
    const lines = [];
    return {
      lines,
      logger: createLogger('info', { write: (line) => lines.push(line) }),
    };
  }

  it('records the route of a request without its token, path or query', async () => {
    const { lines, logger } = createCapturingLogger();
    const httpServer = await startHttpServer({ ...server, logger });

    await supertest(`http://127.0.0.1:${httpServer.port}`)
      .get('/staff/news/secret?q=secret')
      .set({ Authorization: 'Bearer secret', 'X-Device-Token': 'secret' });
    await httpServer.stop();

    expect(JSON.parse(lines[0])).toMatchObject({
      route: '/staff/news/:id',
      status: 401,
    });
    expect(lines.join()).not.toContain('secret');
  });

  it('records a failed query without its parameters', async () => {
    const { lines, logger } = createCapturingLogger();
    const error = await server.db
      .execute(sql`select ${'secret'} from missing`)
      .catch((error) => error);

    logger.error({ err: error }, 'request failed');

    expect(JSON.parse(lines[0]).err.code).toBe('42P01');
    expect(lines[0]).not.toContain('secret');
  });

  it('records a value that PostgreSQL refuses without the value', async () => {
    const { lines, logger } = createCapturingLogger();
    const error = await server.db
      .execute(sql`select ${'secret'}::uuid`)
      .catch((error) => error);

    logger.error({ err: error }, 'request failed');

    expect(lines[0]).toContain('22P02');
    expect(lines[0]).not.toContain('secret');
  });
});

describe('lost database connections', () => {
  async function terminateOtherConnections() {
    await server.pool.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  }

  it('delivers a message whose notification was lost', async () => {
    const client = await connectPushClient(
      server.url,
      (await createDevice(server)).token,
    );
    await server.db
      .insert(pushMessages)
      .values({ topic: 'lessons', title: 'Cours', body: '', link: 'oulfa://' });

    await terminateOtherConnections();

    expect((await client.waitForFrame('message')).message.title).toBe('Cours');
  });

  it('does not serve a page cached before the listener reconnected', async () => {
    const client = await connectPushClient(
      server.url,
      (await createDevice(server)).token,
    );
    await server.request.get('/news');
    await createNewsItem(server);

    await terminateOtherConnections();
    await client.waitForFrame('newsChanged');

    expect(await listNewsTitles(server.request)).toHaveLength(1);
  });

  it('releases the client of a transaction whose connection is cut', async () => {
    const transaction = server.db.transaction((db) =>
      db.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(transaction).rejects.toThrow();
    expect(server.pool.idleCount).toBe(server.pool.totalCount);
  });
});

it('completes a running request before it stops', async () => {
  const httpServer = await startHttpServer(server);
  const lockHolder = await server.pool.connect();
  onTestFinished(() => lockHolder.release());
  await lockHolder.query('begin; lock table devices');
  const pendingResponse = fetch(`http://127.0.0.1:${httpServer.port}/devices`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), platform: 'ios' }),
  });
  const countWaitingQueries = async () =>
    (
      await lockHolder.query(
        `select from pg_locks where not granted and relation = 'devices'::regclass`,
      )
    ).rowCount;
  await expect.poll(countWaitingQueries, POLL_OPTIONS).toBeGreaterThan(0);

  const stopping = httpServer.stop();
  await lockHolder.query('commit');

  expect((await pendingResponse).status).toBe(200);
  await stopping;
});
