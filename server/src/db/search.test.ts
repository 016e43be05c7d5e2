import { expect, it } from 'vitest';
import { createNewsItem, createSignedInUser } from '../../test/factories.js';
import { createQuestion } from '../../test/questions.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

async function countMatches(path, q) {
  const { headers } = await createSignedInUser(server, 'editor');
  const { body } = await server.request
    .get(path)
    .query({ q })
    .set(headers)
    .expect(200);
  return body.total;
}

it.each([
  ['the end of a word', 'Anticonstitutionnellement', 'ellement'],
  ['an accented word', 'La prière', 'PRIERE'],
  ['a ligature', 'Ma sœur', 'soeur'],
  ['pattern characters', 'a&b 100% c\\d (e)', '100% c\\d (e)'],
  ['an emoji', 'salut🌙paix', 'lut🌙pai'],
  ['vowelled Arabic without its vowels', 'الصَّلَاةُ', 'الصلاة'],
  ['plain Arabic with vowels', 'الصلاة', 'الصَّلَاة'],
  ['a hamza typed as a bare alif', 'الإِيمَان', 'الايمان'],
  ['a spaced phone number', '06 12 34 56 78', '0612345678'],
  ['a phone number typed with spaces', '0612345678', '06 12 34 56 78'],
  ['a part of a dotted phone number', '06.12.34.56.78', '061234'],
  ['an international phone number', '+33 6 12 34 56 78', '06 12 34 56 78'],
])('finds %s', async (_name, body, q) => {
  await createNewsItem(server, { title: 'Titre', body });

  expect(await countMatches('/staff/news', q)).toBe(1);
});

it.each([
  ['two lines joined', 'vôtre\nsalut', 'votresalut'],
  ['one word of two', 'salut', 'salut zakat'],
  ['a percent sign as a wildcard', 'salut', 's%t'],
])('does not match %s', async (_name, body, q) => {
  await createNewsItem(server, { title: 'Titre', body });

  expect(await countMatches('/staff/news', q)).toBe(0);
});

it('ignores Arabic vowels in a table without a search column', async () => {
  await createSignedInUser(server, 'scholar', { displayName: 'يُوسُف' });

  expect(await countMatches('/staff/users', 'يوسف')).toBe(1);
});

it('finds a question by its anonymous wording', async () => {
  const { id: userId } = await createSignedInUser(server, 'member');
  await createQuestion(server, { userId, publishedText: 'Un héritage' });

  expect(await countMatches('/staff/questions', 'heritage')).toBe(1);
});
