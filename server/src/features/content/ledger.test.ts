import { expect, it } from 'vitest';
import { z } from 'zod';
import { setUpTestServer } from '../../../test/testServer.js';
import { claimNewItems, getContentId } from './ledger.js';
import { runLoaders } from './loadContent.js';

const server = setUpTestServer();

async function claimKeys(namespace, keys, db = server.db) {
  const items = await claimNewItems(
    db,
    namespace,
    keys.map((key) => ({ key })),
  );
  return items.map(({ key }) => key);
}

it('returns only the items that were never loaded', async () => {
  await claimKeys('terms', ['a']);

  expect(await claimKeys('terms', ['a', 'b'])).toEqual(['b']);
});

it('keeps namespaces apart', async () => {
  await claimKeys('terms', ['a']);

  expect(await claimKeys('names', ['a'])).toEqual(['a']);
});

it('refuses a repeated key', async () => {
  await expect(claimKeys('terms', ['a', 'a'])).rejects.toThrow('terms/a');
});

it('forgets the keys of a load that fails', async () => {
  const load = runLoaders(server, [
    ({ db }) => claimKeys('terms', ['a'], db),
    () => Promise.reject(new Error('failed')),
  ]);
  await expect(load).rejects.toThrow('failed');

  expect(await claimKeys('terms', ['a'])).toEqual(['a']);
});

it('derives an id that the routes accept', () => {
  expect(z.uuid().safeParse(getContentId('terms', 'a')).success).toBe(true);
});
