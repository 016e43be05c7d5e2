import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createNewsItem, createSignedInUser } from '../../test/factories.js';
import { setUpTestServer } from '../../test/testServer.js';
import { newsItems } from '../features/news/tables.js';
import { matchSearchText } from './search.js';

const server = setUpTestServer();

async function countMatches(q) {
  const { headers } = await createSignedInUser(server, 'editor');
  const { body } = await server.request
    .get('/staff/news')
    .query({ q })
    .set(headers)
    .expect(200);
  return body.total;
}

describe('indexed search', () => {
  const body =
    'Anticonstitutionnellement vôtre\nsalut🌙paix, sœur : a&b c\\d (e) ½ الصلاة';

  it.each([
    ['one letter', 'x', 1],
    ['the end of a word', 'ellement', 1],
    ['a ligature', 'soeur', 1],
    ['Arabic letters', 'صلا', 1],
    ['tsquery operators', 'a&b c\\d (e) :', 1],
    ['a character that folds to several', '½', 1],
    ['a word longer than an index key', 'anticonstitutionnellement', 1],
    ['a long word with another end', 'anticonstitutionnalisme', 0],
    ['an emoji', '🌙', 1],
    ['another emoji', '🕌', 0],
    ['a word around an emoji', 'lut🌙pai', 1],
    ['a word around another emoji', 'lut🕌pai', 0],
    ['two lines joined', 'votresalut', 0],
    ['one word of two', 'salut zakat', 0],
  ])('counts the matches of %s', async (_name, q, expectedCount) => {
    await createNewsItem(server, { title: 'Titre', body });

    expect(await countMatches(q)).toBe(expectedCount);
  });

  it.each([
    ['three', 0x4e00],
    ['four', 0x20000],
  ])(
    'finds the end of 20,000 distinct %s-byte characters',
    async (_name, firstCodePoint) => {
      const characters = Array.from({ length: 20_000 }, (_, index) =>
        String.fromCodePoint(firstCodePoint + index),
      );
      await createNewsItem(server, { body: characters.join('') });

      expect(await countMatches(characters.slice(-3).join(''))).toBe(1);
    },
  );

  it.each([84, 99, 100])(
    'finds 16 characters at offset %i of a long word',
    async (offset) => {
      const key = 'abcdefghijklmnop';
      await createNewsItem(server, { body: `${'z'.repeat(offset)}${key}zz` });

      expect(await countMatches(key)).toBe(1);
    },
  );

  it('reads no text to match an ordinary word', async () => {
    const condition = matchSearchText([newsItems.searchText], 'Prière');

    const { rows } = await server.db.execute(
      sql`explain select count(*) from ${newsItems} where ${condition}`,
    );

    const plan = JSON.stringify(rows);
    expect(plan).toContain('Bitmap Index Scan on news_items_search_index');
    expect(plan).not.toContain('Filter');
  });
});

it('indexes every search column, without statistics', async () => {
  const { rows } = await server.pool.query(`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name like '%search_text' and not exists (
      select from pg_index join pg_attribute on attrelid = indexrelid
      where indrelid = table_name::text::regclass and attstattarget = 0
        and pg_get_expr(indexprs, indrelid) = format('list_suffixes(%s)', column_name)
    )`);

  expect(rows).toEqual([]);
});
