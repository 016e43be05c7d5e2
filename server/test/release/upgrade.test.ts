import { beforeAll, expect, it } from 'vitest';
import { loadContent } from '../../src/features/content/loadContent.js';
import { setUpTestServer } from '../testServer.js';
import { RELEASED_PHONE_HEADERS } from './releasedDatabase.js';

const server = setUpTestServer({ isUpgraded: true });

beforeAll(() => loadContent(server));

async function fetchAsPhone(path) {
  const response = await server.request
    .get(path)
    .set(RELEASED_PHONE_HEADERS)
    .expect(200);
  return response.body;
}

it('accepts the stored password', async () => {
  await server.request
    .post('/auth/signin')
    .send({ email: 'membre@oulfa.test', password: 'oulfa-membre' })
    .expect(200);
});

it.each([
  ['/will', /"ciphertext":"[^"]{100}/],
  ['/questions', 'Comment rattraper les jours de jeûne manqués'],
  ['/partner-requests', 'Un devis pour un contrat obsèques.'],
  ['/lessons', 'Les bases de la foi'],
])('serves %s to the stored session', async (path, expectedText) => {
  expect(JSON.stringify(await fetchAsPhone(path))).toMatch(expectedText);
});

it('keeps the definition that an editor changed', async () => {
  const { items } = await fetchAsPhone('/glossary');

  expect(items.map(({ definition }) => definition)).toContain(
    'Définition revue par la rédaction.',
  );
});

it('finds the stored public answer by a word of its text', async () => {
  const [answer] = (await fetchAsPhone('/questions/public')).items;
  const [word] = answer.text.match(/\p{L}{7,}/u);

  const { items } = await fetchAsPhone(
    `/questions/public?q=${encodeURIComponent(word)}`,
  );

  expect(items.map(({ id }) => id)).toEqual([answer.id]);
});
