import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDevice } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../durations.js';
import { deleteInactiveDevicesJob } from '../devices/feature.js';
import { devices } from '../devices/tables.js';
import { STORED_DATA } from './storedData.js';

const server = setUpTestServer({
  getEnvironment: () => ({
    OPERATOR_NAME: 'Entraide <&> Savoir',
    OPERATOR_EMAIL: 'donnees@oulfa.test',
    OPERATOR_ADDRESS: '1 rue de la Paix, Lyon',
  }),
});

it('names the operator of the settings, as text', async () => {
  const { text } = await server.request.get('/privacy').expect(200);

  expect(text).toContain('Entraide &lt;&amp;&gt; Savoir');
  expect(text).toContain('1 rue de la Paix, Lyon');
  expect(text).toContain('mailto:donnees@oulfa.test');
});

it('describes every table that references a user or a device', async () => {
  const { rows } = await server.pool.query(`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid in ('users'::regclass, 'devices'::regclass)`);

  expect(STORED_DATA.flatMap(({ tableNames }) => tableNames)).toEqual(
    expect.arrayContaining(rows.map(({ name }) => name)),
  );
});

it('deletes a device one year after its last contact', async () => {
  const activeDevice = await createDevice(server);
  const inactiveDevice = await createDevice(server);
  await server.db
    .update(devices)
    .set({ lastSeenAt: new Date(Date.now() - 366 * DAY_MS) })
    .where(eq(devices.id, inactiveDevice.id));

  await deleteInactiveDevicesJob.run(server);

  const rows = await server.db.select({ id: devices.id }).from(devices);
  expect(rows).toEqual([{ id: activeDevice.id }]);
});
