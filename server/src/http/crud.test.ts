import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createNewsItem, createSignedInUser } from '../../test/factories.js';
import { setUpTestServer } from '../../test/testServer.js';
import { pushMessages } from '../features/push/tables.js';

const server = setUpTestServer();
const input = { category: 'alms', title: 'Collecte', body: 'Samedi.' };
let editor;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
});

function send(method, path, body) {
  return server.request[method](`/staff/news${path}`)
    .set(editor.headers)
    .send(body);
}

async function listTitles(query) {
  const response = await send('get', '').query(query).expect(200);
  return response.body.items.map(({ title }) => title);
}

describe('list', () => {
  it('sorts and pages, with the total', async () => {
    for (const title of ['B', 'C', 'A'])
      await createNewsItem(server, { title });

    const response = await send(
      'get',
      '?sort=title&order=desc&perPage=2&page=2',
    );

    expect(response.body).toMatchObject({
      items: [{ title: 'A' }],
      total: 3,
      nextPage: null,
    });
  });

  it.each([
    [' PRIERE ', ['Prière d’été']],
    ["d'ete priere", ['Prière d’été']],
    ['%', ['100 % solidaire']],
    ['_', []],
    ['!', []],
    ['\\', []],
    ['lida', ['100 % solidaire']],
  ])('searches for %j', async (q, expected) => {
    await createNewsItem(server, { title: 'Prière d’été' });
    await createNewsItem(server, { title: '100 % solidaire' });

    expect(await listTitles({ q })).toEqual(expected);
  });

  it('combines filters', async () => {
    await createNewsItem(server, {
      title: 'A',
      category: 'alms',
      status: 'draft',
    });
    await createNewsItem(server, { title: 'B', category: 'alms' });
    await createNewsItem(server, { title: 'C', status: 'draft' });

    expect(await listTitles({ category: 'alms', status: 'draft' })).toEqual([
      'A',
    ]);
  });

  it('selects by ids', async () => {
    const { id } = await createNewsItem(server, { title: 'A' });
    await createNewsItem(server, { title: 'B' });

    expect(await listTitles({ ids: `${id},${randomUUID()}` })).toEqual(['A']);
  });

  it.each([
    'sort=constructor',
    'perPage=100000',
    'ids=1',
    'q=%00',
    'status=other',
  ])('refuses %s', async (query) => {
    await send('get', `?${query}`).expect(400);
  });
});

describe('create', () => {
  it('trims text and ignores undeclared fields', async () => {
    const response = await send('post', '', {
      ...input,
      title: '  Collecte\n',
      version: 9,
    }).expect(201);

    expect(response.body).toMatchObject({ title: 'Collecte', version: 1 });
  });

  it.each([
    [{ title: '   ' }, { title: 'Ce champ est obligatoire.' }],
    [{ title: 'a'.repeat(121) }, { title: 'Ne dépassez pas 120 caractères.' }],
    [{ title: 12 }, { title: 'Cette valeur est incorrecte.' }],
    [
      { body: 'a\0b' },
      { body: 'Ce texte contient un caractère non autorisé.' },
    ],
    [
      { body: 'a\ud800' },
      { body: 'Ce texte contient un caractère non autorisé.' },
    ],
    [
      { category: 'sport' },
      { category: 'Choisissez une des valeurs proposées.' },
    ],
  ])('names the field at fault in %j', async (change, fields) => {
    const response = await send('post', '', { ...input, ...change }).expect(
      400,
    );

    expect(response.body.fields).toEqual(fields);
  });

  it('counts an emoji as one character', async () => {
    await send('post', '', { ...input, title: '🌙'.repeat(120) }).expect(201);
  });
});

describe('a repeated creation', () => {
  const publication = {
    ...input,
    id: randomUUID(),
    status: 'published',
    shouldNotify: true,
  };

  it('publishes and notifies once, also when both attempts are concurrent', async () => {
    const responses = await Promise.all([
      send('post', '', publication),
      send('post', '', publication),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await listTitles({})).toEqual(['Collecte']);
    expect(await server.db.$count(pushMessages)).toBe(1);
  });

  it('keeps the text of the last attempt', async () => {
    await send('post', '', publication);

    await send('post', '', { ...publication, title: 'Corrigé' }).expect(201);

    expect(await listTitles({})).toEqual(['Corrigé']);
  });

  it('does not undo a later edit', async () => {
    await send('post', '', publication);
    await send('put', `/${publication.id}`, { title: 'Relu', version: 1 });

    await send('post', '', publication).expect(409);

    expect(await listTitles({})).toEqual(['Relu']);
  });
});

describe('update', () => {
  it('keeps the fields that are not sent, those with a default included', async () => {
    const { id, body } = await createNewsItem(server, { status: 'published' });

    const response = await send('put', `/${id}`, { title: 'Revu', version: 1 });

    expect(response.body).toMatchObject({
      title: 'Revu',
      body,
      status: 'published',
    });
  });

  it('reports no conflict for the repeat of a save', async () => {
    const { id } = await createNewsItem(server);
    await send('put', `/${id}`, { title: 'Revu', version: 1 });

    const response = await send('put', `/${id}`, { title: 'Revu', version: 1 });

    expect(response.body).toMatchObject({ title: 'Revu', version: 2 });
  });

  it('increments the version', async () => {
    const { id } = await createNewsItem(server);

    const response = await send('put', `/${id}`, { ...input, version: 1 });

    expect(response.body).toMatchObject({ title: 'Collecte', version: 2 });
  });

  it('refuses a stale version and keeps the stored text', async () => {
    const { id } = await createNewsItem(server, {
      title: 'Récent',
      version: 2,
    });

    const response = await send('put', `/${id}`, {
      ...input,
      version: 1,
    }).expect(409);

    expect(response.body.code).toBe('version_conflict');
    expect((await send('get', `/${id}`)).body.title).toBe('Récent');
  });

  it('accepts one of several concurrent saves', async () => {
    const { id } = await createNewsItem(server);

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((title) =>
        send('put', `/${id}`, { title, version: 1 }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });
});

it('deletes a record', async () => {
  const { id } = await createNewsItem(server);

  await send('delete', `/${id}`).expect(204);

  await send('get', `/${id}`).expect(404);
});

it.each(['get', 'put', 'delete'])(
  'answers 404 to %s on an unknown id',
  async (method) => {
    await send(method, `/${randomUUID()}`, { ...input, version: 1 }).expect(
      404,
    );
  },
);
