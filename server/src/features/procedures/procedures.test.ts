import { beforeEach, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { proceduresFeature } from './feature.js';

const server = setUpTestServer();

beforeEach(() => proceduresFeature.loadContent?.(server));

async function listSteps(countryCode) {
  const { body } = await server.request.get('/procedures').expect(200);
  return body.items.filter((step) => step.countryCode === countryCode);
}

it.each(['FR', 'BE', 'CH'])('starts with a call to 112 in %s', async (code) => {
  expect((await listSteps(code))[0]).toMatchObject({ phone: '112' });
});

it('adds a new step at the end of its country', async () => {
  const editor = await createEditorClient(server);

  await editor.create('/staff/procedure-steps', {
    countryCode: 'BE',
    title: 'Les condoléances',
    body: 'Entourez la famille.',
  });

  expect((await listSteps('BE')).at(-1).title).toBe('Les condoléances');
});

it('numbers the steps of a country without a gap', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('procedureStep', 'fr-emergency');

  await editor.remove(`/staff/procedure-steps/${id}`).expect(204);

  const orders = (await listSteps('FR')).map(({ order }) => order);
  expect(orders).toEqual(orders.map((_, index) => index + 1));
});

it('refuses a phone number that holds letters', async () => {
  const editor = await createEditorClient(server);
  const id = getContentId('procedureStep', 'fr-emergency');

  const response = await editor.update(`/staff/procedure-steps/${id}`, {
    phone: 'le 112',
  });

  expect(response.body.fields).toEqual({
    phone: 'Ce numéro de téléphone est incorrect.',
  });
});
