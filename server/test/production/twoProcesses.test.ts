import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDevice } from '../factories.js';
import { setUpMailInbox } from '../mailInbox.js';
import { listNewsTitles, publishNews } from '../news.js';
import { startProductionProcess } from '../productionProcess.js';
import { connectPushClient } from '../pushClient.js';
import { setUpTestServer } from '../testServer.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
let first;
let second;

beforeAll(async () => {
  [first, second] = await Promise.all([
    startProductionProcess(server.config),
    startProductionProcess(server.config),
  ]);
});

afterAll(() => Promise.all([first.stop(), second.stop()]));

it('refreshes the cached feed of the other process', async () => {
  const listTitles = () => listNewsTitles(supertest(second.url));
  await listTitles();

  await publishNews(server, supertest(first.url), 'Veillée');

  await expect.poll(listTitles).toEqual(['Veillée']);
});

it('notifies the devices of the other process', async () => {
  const device = await createDevice(server);
  const client = await connectPushClient(second.url, device.token);

  await publishNews(server, supertest(first.url));

  // The process outlives each test, and may still be delivering the message of the previous one.
  await expect
    .poll(() => client.frames.map(({ message }) => message?.title))
    .toContain('Collecte');
});

it('counts the attempts on both processes against one limit', async () => {
  const statuses = [];

  for (const { url } of [first, second, first, second, first, second]) {
    const response = await supertest(url)
      .post('/auth/password-reset')
      .send({ email: 'amina@oulfa.test' });
    statuses.push(response.status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});
