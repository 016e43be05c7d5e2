import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { loadContent } from '../../src/features/content/loadContent.js';
import { rateLimits } from '../../src/features/rateLimits/tables.js';
import { travelCountries } from '../../src/features/travel/tables.js';
import { getUploadDirectory } from '../../src/http/uploads.js';
import {
  createDevice,
  createNewsItem,
  createSignedInUser,
  TEST_PASSWORD,
} from '../factories.js';
import { createLesson, createSeries } from '../lessons.js';
import { operations } from '../openApi.js';
import { createPartner, postRequest } from '../partners.js';
import { createQuestion, QUESTION_TEXT } from '../questions.js';
import { setUpTestServer } from '../testServer.js';
import { createValidRequest, listBadRequests } from './requests.js';

const server = setUpTestServer({ keepsData: true });
let partner;
let lesson;
let staff;

beforeAll(async () => {
  staff = {
    editor: await createSignedInUser(server, 'editor'),
    scholar: await createSignedInUser(server, 'scholar'),
  };
  await loadContent(server);
  await createNewsItem(server);
  lesson = await createLesson(server, (await createSeries(server)).id);
  await createQuestion(server, {
    userId: (await createSignedInUser(server, 'member')).id,
    status: 'assigned',
    scholarId: staff.scholar.id,
  });
  partner = await createPartner(server);
  const device = await createDevice(server);
  await postRequest(server, device.headers, { partnerId: partner.id });
});

async function createHeaders(role) {
  if (role === 'visitor') return {};
  if (role === 'device') return (await createDevice(server)).headers;
  if (role === 'member') {
    return (await createSignedInUser(server, 'member')).headers;
  }
  return (staff[role] ?? staff.editor).headers;
}

const NEW_COUNTRY_CODE = 'IS';

/** By operation, the values that neither the schema nor a stored record gives. */
const FIELD_OVERRIDES = {
  'POST /questions': { text: QUESTION_TEXT },
  'POST /staff/travel-countries': { code: NEW_COUNTRY_CODE },
  'PUT /staff/month-announcements': { startDate: null },
  'PUT /will': {
    baseRevision: 0,
    envelope: {
      keyId: '0'.repeat(16),
      nonce: 'a'.repeat(32),
      ciphertext: 'aaaa',
    },
  },
  'PUT /staff/partner-requests/{id}/status': { status: 'seen' },
};

/** Returns the values that get a request past validation. Staff routes start from a stored record. */
async function readValidFields({ name, routePath }, headers) {
  const listPath = routePath.replace(/\/\{id\}.*/, '');
  const list = routePath.startsWith('/staff/')
    ? await server.request.get(listPath).query({ perPage: 1 }).set(headers)
    : undefined;
  return {
    id: randomUUID(),
    password: TEST_PASSWORD,
    code: '123456',
    contact: '06 12 34 56 78',
    message: 'Bonjour',
    partnerId: partner.id,
    episodes: [{ id: randomUUID(), title: 'Un', mediaId: lesson.mediaId }],
    ...list?.body.items?.[0],
    // The id of a stored record would make a creation a repeat.
    ...(name === `POST ${listPath}` && { id: randomUUID() }),
    email: `${randomUUID()}@oulfa.test`,
    ...FIELD_OVERRIDES[name],
  };
}

async function sendRequest({ method }, headers, { url, body }) {
  const response = await fetch(server.url + url, {
    method: method.toUpperCase(),
    headers: { ...headers, ...body?.headers },
    body: body?.content,
  });
  return { status: response.status, text: await response.text() };
}

/** Returns a new caller and the valid fields, without the traces of earlier calls. */
async function arrangeCall(operation) {
  await server.db.delete(rateLimits);
  await server.db
    .delete(travelCountries)
    .where(eq(travelCountries.code, NEW_COUNTRY_CODE));
  const headers = await createHeaders(operation.role);
  return { headers, fields: await readValidFields(operation, headers) };
}

it.each(operations.filter(({ parameters, body }) => parameters[0] ?? body))(
  'answers 4xx to bad input on $name',
  async (operation) => {
    let { headers, fields } = await arrangeCall(operation);
    let requests = listBadRequests(operation, fields);
    const failures = [];

    for (const index of requests.keys()) {
      const request = requests[index];
      const { status } = await sendRequest(operation, headers, request);
      const isAccepted = status < 400;
      if (status >= 500 || (isAccepted && !request.isAcceptable)) {
        failures.push(`${status} for ${request.description}`);
      }
      // After a write, a stale version, id or password would get the next requests refused.
      if (isAccepted && operation.method !== 'get') {
        ({ headers, fields } = await arrangeCall(operation));
        requests = listBadRequests(operation, fields);
      }
    }

    expect(failures).toEqual([]);
    expect(await readdir(getUploadDirectory(server.config))).toEqual([]);
  },
);

it('derives the bad bodies from a body that passes validation', async () => {
  // The body of a media upload is its file alone.
  const operationsWithFields = operations.filter(
    ({ body, routePath }) => body && !routePath.startsWith('/staff/media/'),
  );
  const refusals = [];

  for (const operation of operationsWithFields) {
    const { headers, fields } = await arrangeCall(operation);
    const request = createValidRequest(operation, fields);
    const { text } = await sendRequest(operation, headers, request);
    if (text.includes('validation_failed')) {
      refusals.push(`${operation.name}: ${text}`);
    }
  }

  expect(refusals).toEqual([]);
});
