import { expect, it } from 'vitest';
import { createDevice } from '../../../test/factories.js';
import { createPartner, postRequest } from '../../../test/partners.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { consumeRateLimits } from './rateLimit.js';

const server = setUpTestServer();

const SINGLE_LIMIT = { name: 'single', maxAttempts: 1, windowSec: 600 };
const DOUBLE_LIMIT = { name: 'double', maxAttempts: 2, windowSec: 600 };

function requestReset(email, headers = {}) {
  return server.request
    .post('/auth/password-reset')
    .set(headers)
    .send({ email });
}

it('counts a refused attempt on no counter', async () => {
  const counters = [
    [DOUBLE_LIMIT, 'key'],
    [SINGLE_LIMIT, 'key'],
  ];
  await consumeRateLimits(server.pool, counters);
  await expect(consumeRateLimits(server.pool, counters)).rejects.toThrow();

  await expect(
    consumeRateLimits(server.pool, [[DOUBLE_LIMIT, 'key']]),
  ).resolves.toBeUndefined();
});

it.each([
  [600, 'dans 10 min.'],
  [86_400, 'dans 24 h.'],
])('names the delay of a %i s window', async (windowSec, expected) => {
  const counters = [[{ ...SINGLE_LIMIT, windowSec }, 'key']];
  await consumeRateLimits(server.pool, counters);

  await expect(consumeRateLimits(server.pool, counters)).rejects.toThrow(
    expected,
  );
});

it('limits the code mails of one device, and not its neighbour', async () => {
  const { headers } = await createDevice(server);
  for (let index = 0; index < 20; index += 1) {
    await requestReset(`member${index}@oulfa.test`, headers).expect(204);
  }

  await requestReset('last@oulfa.test', headers).expect(429);
  await requestReset('last@oulfa.test').expect(204);
});

it('serves a partner request and two code mails to 300 people behind one address', async () => {
  const partner = await createPartner(server);

  for (let index = 0; index < 300; index += 1) {
    const { headers } = await createDevice(server);
    const email = `member${index}@oulfa.test`;
    await Promise.all([
      postRequest(server, headers, { partnerId: partner.id }).expect(201),
      requestReset(email, headers).expect(204),
      requestReset(email, headers).expect(204),
    ]);
  }
}, 120_000);
