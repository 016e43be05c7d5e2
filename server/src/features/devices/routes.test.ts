import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDevice } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { devices } from './tables.js';

const server = setUpTestServer();

function register(id, headers = {}) {
  return server.request
    .post('/devices')
    .set(headers)
    .send({ id, platform: 'ios', pushToken: 'socket' });
}

it('returns a token that identifies the device', async () => {
  const { body } = await register(randomUUID()).expect(200);

  await server.request
    .get('/push/messages')
    .set('X-Device-Token', body.deviceToken)
    .expect(200);
});

it('does not store the token', async () => {
  const { body } = await register(randomUUID());

  expect(JSON.stringify(await server.db.select().from(devices))).not.toContain(
    body.deviceToken,
  );
});

it('updates a device that presents its token', async () => {
  const device = await createDevice(server);

  const { body } = await register(device.id, device.headers).expect(200);

  expect(body.deviceToken).toBe(device.token);
  expect(await server.db.select().from(devices)).toMatchObject([
    { pushToken: 'socket' },
  ]);
});

it('refuses a known id without a token', async () => {
  const device = await createDevice(server);

  const { body } = await register(device.id).expect(409);

  expect(body.code).toBe('device_id_taken');
});

it('refuses a known id with the token of another device', async () => {
  const device = await createDevice(server);
  const otherDevice = await createDevice(server);

  await register(device.id, otherDevice.headers).expect(409);
});

it('issues a new token when the server knows neither the id nor the token', async () => {
  const { body } = await register(randomUUID(), {
    'X-Device-Token': 'unknown',
  }).expect(200);

  expect(body.deviceToken).not.toBe('unknown');
});
