import { expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { calendarFeature } from './feature.js';
import type { CalendarEvent } from './schemas.js';

const PATH = '/staff/calendar-events';
const EVENT = {
  hijriMonth: 10,
  hijriDay: 2,
  title: 'Les six jours de Chawwal',
  description: 'Un jeûne recommandé.',
};

const server = setUpTestServer();

async function listEvents(): Promise<CalendarEvent[]> {
  return (await server.request.get('/calendar-events').expect(200)).body.items;
}

it('loads the ten events in the order of the year', async () => {
  await calendarFeature.loadContent?.(server);

  const dates = (await listEvents()).map(
    ({ hijriMonth, hijriDay }) => `${hijriMonth}/${hijriDay}`,
  );

  expect(dates.join(' ')).toBe(
    '1/1 1/10 9/1 9/21 10/1 12/1 12/8 12/9 12/10 12/11',
  );
});

it('publishes a new event at once, lasting one day by default', async () => {
  const editor = await createEditorClient(server);
  await listEvents();

  await editor.create(PATH, EVENT);

  expect(await listEvents()).toEqual([
    { ...EVENT, id: expect.any(String), dayCount: 1 },
  ]);
});

it('publishes a change of date', async () => {
  const editor = await createEditorClient(server);
  const { body } = await editor.create(PATH, EVENT);

  await editor.update(`${PATH}/${body.id}`, { hijriDay: 3 });

  expect(await listEvents()).toMatchObject([{ hijriDay: 3 }]);
});

it('does not load a deleted event again', async () => {
  const editor = await createEditorClient(server);
  await calendarFeature.loadContent?.(server);
  const [firstEvent] = await listEvents();
  await editor.remove(`${PATH}/${firstEvent?.id}`);

  await calendarFeature.loadContent?.(server);

  expect(await listEvents()).toHaveLength(9);
});

it.each([
  ['hijriMonth', { hijriMonth: 13 }],
  ['hijriDay', { hijriDay: 31 }],
  ['hijriDay', { hijriDay: 1.5 }],
  ['dayCount', { dayCount: 0 }],
  ['dayCount', { hijriDay: 21, dayCount: 11 }],
  ['title', { title: '  ' }],
])('names the field %s for %j', async (field, changes) => {
  const editor = await createEditorClient(server);

  const { body } = await editor
    .create(PATH, { ...EVENT, ...changes })
    .expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});
