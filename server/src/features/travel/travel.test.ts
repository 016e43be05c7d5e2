import { beforeEach, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createSignedInUser } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { travelFeature } from './feature.js';

const server = setUpTestServer();

beforeEach(() => travelFeature.loadContent?.(server));

async function listCountries() {
  return (await server.request.get('/travel').expect(200)).body.items;
}

async function updateMorocco(changes) {
  const editor = await createEditorClient(server);
  const id = getContentId('travelCountry', 'ma');
  return editor.update(`/staff/travel-countries/${id}`, changes);
}

it('lists the 12 countries in French alphabetical order', async () => {
  const codes = (await listCountries()).map(({ code }) => code);

  expect(codes.join(' ')).toBe('DZ SA EG AE ID JO MY MA QA SN TN TR');
});

it('dates loaded content by its text, not by the load', async () => {
  expect((await listCountries())[0].updatedAt).toBe('2027-01-10T12:00:00.000Z');
});

it('dates a country by its last edit', async () => {
  const startTime = Date.now();

  await updateMorocco({ summary: 'Sans visa' });

  const morocco = (await listCountries()).find(({ code }) => code === 'MA');
  expect(Date.parse(morocco.updatedAt)).toBeGreaterThanOrEqual(startTime);
});

it('refuses the code of another country', async () => {
  const response = await updateMorocco({ code: ' tn ' });

  expect(response.body.fields).toEqual({ code: 'Ce pays a déjà sa fiche.' });
});

it('refuses a link that is not https', async () => {
  const response = await updateMorocco({
    links: [{ label: 'Lien', url: 'javascript:alert(1)' }],
  });

  expect(response.body.fields).toHaveProperty(['links.0.url']);
});

it('sorts the staff list without regard to accents', async () => {
  const { headers } = await createSignedInUser(server, 'editor');

  const { body } = await server.request
    .get('/staff/travel-countries?sort=name')
    .set(headers);

  expect(body.items[2].name).toBe('Égypte');
});

async function listMoroccanDocuments() {
  return (await listCountries()).find(({ code }) => code === 'MA').documents;
}

it('keys a loaded document by its title', async () => {
  expect(await listMoroccanDocuments()).toMatchObject([{ key: 'Passeport' }]);
});

it('keeps the key of a renamed document', async () => {
  const [passport] = await listMoroccanDocuments();

  await updateMorocco({
    documents: [{ ...passport, title: 'Passeport valide' }],
  });

  expect(await listMoroccanDocuments()).toMatchObject([
    { key: passport.key, title: 'Passeport valide' },
  ]);
});

it('gives another key to a new document that takes a former title', async () => {
  const [passport] = await listMoroccanDocuments();

  await updateMorocco({
    documents: [{ ...passport, title: 'Visa' }, { title: passport.title }],
  });

  const [renamed, added] = await listMoroccanDocuments();
  expect(added.key).not.toBe(renamed.key);
});
