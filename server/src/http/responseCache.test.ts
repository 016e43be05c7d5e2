import { EventEmitter } from 'node:events';
import { expect, it, vi } from 'vitest';
import { createResponseCache } from './responseCache.js';

function createCache({ isConnected = true } = {}) {
  const events = new EventEmitter();
  const cache = createResponseCache({ events, isConnected: () => isConnected });
  const read = async (load, url = '/news') =>
    JSON.parse(String((await cache.get(url, ['news'], load)).body));
  return { events, read };
}

const loadOld = async () => 'old';
const loadNew = async () => 'new';

it('shares one load between concurrent misses', async () => {
  const { read } = createCache();
  const load = vi.fn(loadOld);

  await Promise.all([read(load), read(load), read(load)]);

  expect(load).toHaveBeenCalledOnce();
});

it.each([
  ['content_changed', 'news', 'new'],
  ['content_changed', 'lessons', 'old'],
  ['reconnected', '', 'new'],
])('after %s %s, serves the %s value', async (event, topic, expected) => {
  const { events, read } = createCache();
  await read(loadOld);

  events.emit(event, topic);

  expect(await read(loadNew)).toBe(expected);
});

it.each(['content_changed', 'reconnected'])(
  'discards a load that races %s',
  async (event) => {
    const { events, read } = createCache();
    const pendingRead = read(loadOld);

    events.emit(event, 'news');
    await pendingRead;

    expect(await read(loadNew)).toBe('new');
  },
);

it('keeps nothing while the listener is disconnected', async () => {
  const { read } = createCache({ isConnected: false });
  await read(loadOld);

  expect(await read(loadNew)).toBe('new');
});

it('does not keep a failed load', async () => {
  const { read } = createCache();
  await expect(read(() => Promise.reject(new Error('failed')))).rejects.toThrow(
    'failed',
  );

  expect(await read(loadNew)).toBe('new');
});

it('evicts the oldest entry beyond its size limit', async () => {
  const { read } = createCache();
  await read(loadOld);

  for (const page of [1, 2, 3])
    await read(async () => 'a'.repeat(22 * 1024 * 1024), `/news?page=${page}`);

  expect(await read(loadNew)).toBe('new');
});
