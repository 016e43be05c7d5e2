import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { createPartner, postRequest } from '../../../test/partners.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { consumeRateLimits } from '../rateLimits/rateLimit.js';
import { ACCOUNT_LIMIT, DEVICE_LIMIT } from './submitRequest.js';
import { partnerRequests } from './tables.js';

const server = setUpTestServer();
let device;
let partner;

beforeEach(async () => {
  device = await createDevice(server);
  partner = await createPartner(server);
});

function sendRequest(fields = {}, headers = device.headers) {
  return postRequest(server, headers, { partnerId: partner.id, ...fields });
}

async function listRequests(headers = device.headers) {
  const response = await server.request.get('/partner-requests').set(headers);
  return response.body.items;
}

async function signInOnDevice(member, { headers } = device) {
  const memberHeaders = { ...headers, ...member.headers };
  await server.request.put('/devices/session').set(memberHeaders).expect(204);
  return memberHeaders;
}

async function exhaustRateLimit(limit, key) {
  for (let count = 0; count < limit.maxAttempts; count += 1) {
    await consumeRateLimits(server.pool, [[limit, key]]);
  }
}

describe('validation', () => {
  it.each([
    '06 12 34 56 78',
    '+32 470/12.34.56',
    '0033 6 12 34 56 78',
    '+41 (0)79 123 45 67',
    'Amina@Exemple.test',
  ])('accepts the contact "%s" as typed', async (contact) => {
    const { body } = await sendRequest({ contact }).expect(201);

    expect(body).toMatchObject({ contact, status: 'sent' });
  });

  it.each([
    ['contact', '06 12'],
    ['contact', 'amina@'],
    ['contact', 'a@example.org.'],
    ['contactName', ' '],
    ['message', ''],
    ['message', 'a'.repeat(2001)],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    const { body } = await sendRequest({ [field]: value }).expect(400);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('removes the direction marks of a pasted number', async () => {
    const { body } = await sendRequest({
      contact: '\u202a06 12 34 56 78\u202c',
    }).expect(201);

    expect(body.contact).toBe('06 12 34 56 78');
  });

  it('counts a CRLF line break as one character', async () => {
    const message = `${'a'.repeat(1998)}\r\nb`;

    const { body } = await sendRequest({ message }).expect(201);

    expect(body.message).toHaveLength(2000);
  });

  it('requires the direction of a translation', async () => {
    partner = await createPartner(server, { kind: 'translation' });

    const { body } = await sendRequest().expect(400);

    expect(Object.keys(body.fields)).toEqual(['translationDirection']);
  });

  it('refuses a request to a hidden partner', async () => {
    partner = await createPartner(server, { isPublished: false });

    const { body } = await sendRequest().expect(410);

    expect(body.message).toBe('Ce partenaire ne reçoit plus de demandes.');
  });
});

describe('repeats and rate limits', () => {
  it('returns the first result for a repeated id', async () => {
    const first = await sendRequest().expect(201);

    const repeat = await sendRequest({ id: first.body.id, message: 'Autre' });

    expect(repeat.body).toEqual(first.body);
  });

  it('refuses an id that belongs to another sender', async () => {
    const { body } = await sendRequest();
    const otherDevice = await createDevice(server);

    await sendRequest({ id: body.id }, otherDevice.headers).expect(409);
  });

  it('limits the requests of one device', async () => {
    await exhaustRateLimit(DEVICE_LIMIT, device.id);

    await sendRequest().expect(429);
  });

  it('limits the requests of one IP address', async () => {
    await sendRequest();
    await server.pool.query(
      `update rate_limits set points = 2000 where key like 'partnerRequestByIpAddress%'`,
    );

    await sendRequest().expect(429);
  });

  it('limits the requests of one account', async () => {
    const member = await createSignedInUser(server, 'member');
    await exhaustRateLimit(ACCOUNT_LIMIT, member.id);

    await sendRequest({}, await signInOnDevice(member)).expect(429);
  });

  it('accepts a repeat once the limit is reached', async () => {
    const id = randomUUID();
    await sendRequest({ id });
    for (let count = 1; count < DEVICE_LIMIT.maxAttempts; count += 1) {
      await sendRequest().expect(201);
    }

    await sendRequest({ id }).expect(201);
  });
});

describe('ownership', () => {
  it('lists a visitor’s request on the sending device alone', async () => {
    const otherDevice = await createDevice(server);

    const { body } = await sendRequest();

    expect(await listRequests()).toEqual([body]);
    expect(await listRequests(otherDevice.headers)).toEqual([]);
  });

  it('moves a visitor’s requests to the account at sign-in', async () => {
    const member = await createSignedInUser(server, 'member');
    const { body } = await sendRequest();

    await signInOnDevice(member);

    const otherDevice = await createDevice(server);
    expect(
      await listRequests({ ...otherDevice.headers, ...member.headers }),
    ).toEqual([body]);
    expect(await listRequests(device.headers)).toEqual([]);
  });

  it('hides a member’s requests from the next member on the device', async () => {
    const member = await createSignedInUser(server, 'member');
    await sendRequest({}, await signInOnDevice(member)).expect(201);

    const nextMember = await createSignedInUser(server, 'member');

    expect(await listRequests(await signInOnDevice(nextMember))).toEqual([]);
  });

  it('keeps one row when a member repeats what the visitor sent', async () => {
    const member = await createSignedInUser(server, 'member');
    const headers = await signInOnDevice(member);
    const { body } = await sendRequest();

    await sendRequest({ id: body.id }, headers).expect(201);

    expect(await server.db.select().from(partnerRequests)).toMatchObject([
      { userId: member.id },
    ]);
  });

  it('ignores a userId in the form', async () => {
    const member = await createSignedInUser(server, 'member');

    await sendRequest({ userId: member.id }).expect(201);

    expect(await server.db.select().from(partnerRequests)).toMatchObject([
      { userId: null },
    ]);
  });
});

describe('back office', () => {
  let editor;

  beforeEach(async () => {
    editor = await createSignedInUser(server, 'editor');
  });

  function setStatus(id, status) {
    return server.request
      .put(`/staff/partner-requests/${id}/status`)
      .set(editor.headers)
      .send({ status })
      .expect(200);
  }

  it.each(['seen', 'closed'])(
    'shows the status %s to the sender',
    async (status) => {
      const { body } = await sendRequest();

      await setStatus(body.id, status);

      expect(await listRequests()).toMatchObject([{ status }]);
    },
  );

  it('keeps a closed request closed', async () => {
    const { body } = await sendRequest();
    const closed = await setStatus(body.id, 'closed');

    const reopened = await setStatus(body.id, 'seen');

    expect(reopened.body).toEqual(closed.body);
  });

  it('filters the requests by status', async () => {
    const { body } = await sendRequest();
    await sendRequest();
    await setStatus(body.id, 'closed');

    const list = await server.request
      .get('/staff/partner-requests?status=closed')
      .set(editor.headers);

    expect(list.body.items).toMatchObject([
      { id: body.id, partner: { name: partner.name } },
    ]);
  });
});
