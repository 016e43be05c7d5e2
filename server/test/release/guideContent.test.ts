import { beforeAll, expect, it } from 'vitest';
import { illustratedGuides } from '../../content/guide/index.js';
import occasions from '../../content/invocations.json' with { type: 'json' };
import steps from '../../content/procedures.json' with { type: 'json' };
import { loadContent } from '../../src/features/content/loadContent.js';
import { setUpTestServer } from '../testServer.js';

const server = setUpTestServer({ isUpgraded: true });

beforeAll(() => loadContent(server), 120_000);

async function listItems(path) {
  return (await server.request.get(path).expect(200)).body.items;
}

it('has every shipped guide in order, with its corrected text and steps', async () => {
  const items = await listItems('/guide');

  expect(items.filter(({ type }) => type === 'illustrated')).toMatchObject(
    illustratedGuides.map((guide) => ({
      body: guide.body,
      steps: guide.steps.map(({ title, caption }) => ({ title, caption })),
    })),
  );
});

it('has every shipped invocation in order, with its corrected note', async () => {
  expect(await listItems('/invocations')).toMatchObject(
    occasions.map(({ title, invocations }) => ({
      title,
      invocations: invocations.map((invocation) => ({
        title: invocation.title,
        note: invocation.note ?? null,
      })),
    })),
  );
});

it('has every shipped death step in order, with its corrected text', async () => {
  expect(await listItems('/procedures')).toMatchObject(
    steps.map(({ body, position }) => ({ body, order: position })),
  );
});

it('adds Indonesia’s arrival card, and keeps the keys of its other documents', async () => {
  const countries = await listItems('/travel');

  const { documents } = countries.find(({ code }) => code === 'ID');
  expect(documents.map(({ key }) => key)).toEqual([
    'Passeport',
    'Billet de retour',
    'Visa',
    expect.stringContaining('All Indonesia'),
  ]);
});
