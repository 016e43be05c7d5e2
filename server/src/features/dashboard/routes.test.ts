import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDevice,
  createNewsItem,
  createSignedInUser,
} from '../../../test/factories.js';
import { createPartner, postRequest } from '../../../test/partners.js';
import { createQuestion } from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../durations.js';
import { staffInvitations } from '../auth/tables.js';
import { devices } from '../devices/tables.js';
import { partnerRequests } from '../partnerRequests/tables.js';

const server = setUpTestServer();
let editor, userId;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
  userId = (await createSignedInUser(server, 'member')).id;
});

async function readBody(path) {
  return (await server.request.get(path).set(editor.headers).expect(200)).body;
}

const readWork = () => readBody('/staff/dashboard/work');
const subtractDays = (dayCount) => new Date(Date.now() - dayCount * DAY_MS);

function createAssignedQuestion({ id: scholarId }, assignedAt = new Date()) {
  return createQuestion(server, {
    userId,
    status: 'assigned',
    scholarId,
    assignedAt,
  });
}

describe('questions', () => {
  it('counts the pending ones, with the date of the oldest', async () => {
    const createdAt = subtractDays(3);
    await createQuestion(server, { userId, createdAt });
    await createQuestion(server, { userId });
    await createQuestion(server, { userId, status: 'rejected' });

    expect((await readWork()).questions).toMatchObject({
      pendingCount: 2,
      waitingCount: 2,
      oldestPendingAt: createdAt.toISOString(),
    });
  });

  it('counts those that a scholar has held for over a week', async () => {
    const scholar = await createSignedInUser(server, 'scholar');
    await createAssignedQuestion(scholar, subtractDays(8));
    await createAssignedQuestion(scholar, subtractDays(6));

    expect((await readWork()).questions).toMatchObject({
      assignedCount: 2,
      overdueCount: 1,
      blockedCount: 0,
      waitingCount: 1,
    });
  });

  it('counts those of a deactivated scholar', async () => {
    await createAssignedQuestion(
      await createSignedInUser(server, 'scholar', { isActive: false }),
    );

    expect((await readWork()).questions).toMatchObject({
      blockedCount: 1,
      waitingCount: 1,
    });
  });

  it('counts those of a scholar who has not accepted the invitation', async () => {
    const scholar = await createSignedInUser(server, 'scholar');
    await server.db.insert(staffInvitations).values({ userId: scholar.id });
    await createAssignedQuestion(scholar);

    expect((await readWork()).questions.blockedCount).toBe(1);
  });
});

describe('requests', () => {
  beforeEach(async () => {
    const { id: partnerId } = await createPartner(server, { kind: 'funeral' });
    await postRequest(server, (await createDevice(server)).headers, {
      partnerId,
    });
  });

  it.each([
    [
      { status: 'sent' },
      { unseenCount: 1, unseenFuneralCount: 1, waitingCount: 1 },
    ],
    [{ status: 'seen' }, { unseenCount: 0, waitingCount: 0 }],
    [
      { status: 'seen', mailFailure: 'refused' },
      { undeliveredCount: 1, waitingCount: 1 },
    ],
    [{ status: 'sent', mailFailure: 'refused' }, { waitingCount: 1 }],
    [{ status: 'closed', mailFailure: 'refused' }, { waitingCount: 0 }],
  ])('counts %j as %j', async (values, expected) => {
    await server.db.update(partnerRequests).set(values);

    expect((await readWork()).requests).toMatchObject(expected);
  });
});

it('counts only the devices of the last 30 days', async () => {
  await createDevice(server);
  await server.db.update(devices).set({ lastSeenAt: subtractDays(31) });
  await createDevice(server);

  expect((await readBody('/staff/dashboard')).activeDeviceCount).toBe(1);
});

it('completes the checklist from the data that the app can show', async () => {
  await createNewsItem(server);
  await createSignedInUser(server, 'scholar');
  await createPartner(server, { isPublished: false });

  expect((await readBody('/staff/dashboard')).checklist).toEqual({
    hasNews: true,
    hasScholar: true,
    hasPartner: false,
    hasLessons: false,
    hasRecitation: false,
    hasSecondEditor: false,
  });
});
