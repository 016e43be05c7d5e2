import { beforeEach, describe, expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { listDeliverableMessages } from '../push/messages.js';
import type { AnnouncementInput, StaffHijriMonth } from './schemas.js';

// The tabular calendar starts these months on 8 February and 10 March 2027.
const RAMADAN = { year: 1448, month: 9 };
const SHAWWAL = { year: 1448, month: 10 };

const server = setUpTestServer();
let headers: Record<string, string>;

beforeEach(async () => {
  ({ headers } = await createSignedInUser(server, 'editor'));
});

function announce(input: Partial<AnnouncementInput>) {
  return server.request
    .put('/staff/month-announcements')
    .set(headers)
    .send({ shouldNotify: false, ...input });
}

async function listPublished(): Promise<unknown[]> {
  const { body } = await server.request.get('/month-announcements').expect(200);
  return body.items;
}

async function listMonths(date: string): Promise<StaffHijriMonth[]> {
  const { body } = await server.request
    .get('/staff/hijri-months')
    .query({ date })
    .set(headers)
    .expect(200);
  return body.items;
}

async function listPushTitles(): Promise<string[]> {
  const messages = await listDeliverableMessages(server.db, 0);
  return messages.map(({ title }) => title);
}

describe('an announcement', () => {
  it('counts the devices that received its notification', async () => {
    await announce({ ...SHAWWAL, startDate: '2027-03-09', shouldNotify: true });
    const device = await createDevice(server);

    await server.request.get('/push/messages?after=0').set(device.headers);

    expect(await listMonths('2027-03-09')).toContainEqual(
      expect.objectContaining({ ...SHAWWAL, receivedCount: 1 }),
    );
  });

  it('is published at once', async () => {
    await listPublished();

    await announce({ ...SHAWWAL, startDate: '2027-03-09' }).expect(204);

    expect(await listPublished()).toEqual([
      { ...SHAWWAL, startDate: '2027-03-09' },
    ]);
  });

  it.each([
    ['corrected', '2027-03-10', [{ ...SHAWWAL, startDate: '2027-03-10' }]],
    ['withdrawn', null, []],
  ])('can be %s', async (_action, startDate, expected) => {
    await announce({ ...SHAWWAL, startDate: '2027-03-09' });

    await announce({ ...SHAWWAL, startDate, previousStartDate: '2027-03-09' });

    expect(await listPublished()).toEqual(expected);
  });

  it('does not replace one that its editor has not seen', async () => {
    await announce({ ...SHAWWAL, startDate: '2027-03-09' });

    await announce({ ...SHAWWAL, startDate: '2027-03-10' }).expect(409);
  });

  it('is refused three days from the tabular date', async () => {
    const { body } = await announce({
      ...RAMADAN,
      startDate: '2027-02-11',
    }).expect(400);

    expect(Object.keys(body.fields)).toEqual(['startDate']);
  });

  it.each([
    [28, '2027-03-08'],
    [31, '2027-03-11'],
  ])(
    'is refused if an announced month would have %i days',
    async (_dayCount, startDate) => {
      await announce({ ...RAMADAN, startDate: '2027-02-08' });

      await announce({ ...SHAWWAL, startDate }).expect(400);
    },
  );
});

describe('the notification', () => {
  it('is sent only on request', async () => {
    await announce({ ...RAMADAN, startDate: '2027-02-08' });

    expect(await listPushTitles()).toEqual([]);
  });

  it('is sent once when the request is repeated', async () => {
    const input = { ...RAMADAN, startDate: '2027-02-08', shouldNotify: true };

    await Promise.all([1, 2].map(() => announce(input).expect(204)));

    expect(await listPushTitles()).toEqual([
      'Ramadan commence le lundi 8 février',
    ]);
  });

  it('can follow an announcement that was made without one', async () => {
    await announce({ ...SHAWWAL, startDate: '2027-03-09' });

    await announce({ ...SHAWWAL, startDate: '2027-03-09', shouldNotify: true });

    expect(await listPushTitles()).toEqual(['Aïd al-Fitr le mardi 9 mars']);
  });

  it('of a correction replaces that of the obsolete date', async () => {
    await announce({ ...SHAWWAL, startDate: '2027-03-09', shouldNotify: true });

    await announce({
      ...SHAWWAL,
      startDate: '2027-03-10',
      previousStartDate: '2027-03-09',
      shouldNotify: true,
    });

    expect(await listPushTitles()).toEqual([
      'Correction\u00a0: Aïd al-Fitr le mercredi 10 mars',
    ]);
  });
});

describe('the editor’s months', () => {
  it.each([
    ['2027-02-06', []],
    ['2027-02-07', ['Ramadan']],
    ['2027-02-09', ['Ramadan']],
    ['2027-02-10', []],
    ['2027-03-08', ['Chawwal']],
    ['2027-04-07', []],
  ])('on %s, ask for the announcement of %j', async (date, expected) => {
    const months = await listMonths(date);

    expect(months.filter(({ isDue }) => isDue).map(({ name }) => name)).toEqual(
      expected,
    );
  });

  it('stop asking once the month is announced', async () => {
    await announce({ ...RAMADAN, startDate: '2027-02-09' });

    const [next] = await listMonths('2027-02-07');

    expect(next).toMatchObject({ isAnnounced: true, isDue: false });
  });

  it('offer the two days that follow an announced month', async () => {
    await announce({ ...RAMADAN, startDate: '2027-02-07' });

    const [next] = await listMonths('2027-03-07');

    expect(next).toMatchObject({
      ...SHAWWAL,
      startDate: '2027-03-09',
      possibleDates: ['2027-03-08', '2027-03-09'],
      isDue: true,
    });
  });
});
