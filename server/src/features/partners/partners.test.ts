import { expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createDevice } from '../../../test/factories.js';
import {
  createPartner,
  PARTNER_INPUT,
  postRequest,
} from '../../../test/partners.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

async function listPartners() {
  return (await server.request.get('/partners').expect(200)).body.items;
}

it('lists a partner that an editor creates, without blank fields', async () => {
  const editor = await createEditorClient(server);
  await listPartners();

  await editor
    .create('/staff/partners', {
      ...PARTNER_INPUT,
      services: ['Colis', ' ', 'Repas'],
      phone: '',
    })
    .expect(201);

  expect(await listPartners()).toMatchObject([
    { name: 'Aide alimentaire', services: ['Colis', 'Repas'], phone: null },
  ]);
});

it('lists the country of a funeral partner', async () => {
  const editor = await createEditorClient(server);

  await editor.create('/staff/partners', {
    ...PARTNER_INPUT,
    kind: 'funeral',
    countryCode: 'BE',
  });

  expect(await listPartners()).toMatchObject([{ countryCode: 'BE' }]);
});

it('stops listing a partner that an editor hides', async () => {
  const editor = await createEditorClient(server);
  const { id } = await createPartner(server);

  await editor.update(`/staff/partners/${id}`, { isPublished: false });

  expect(await listPartners()).toEqual([]);
});

it.each([
  ['email', 'partenaire.test'],
  ['phone', 'le soir'],
  ['websiteUrl', 'http://partenaire.test'],
])('refuses the %s "%s"', async (field, value) => {
  const editor = await createEditorClient(server);

  const { body } = await editor
    .create('/staff/partners', { ...PARTNER_INPUT, [field]: value })
    .expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});

it('refuses to delete a partner that has requests', async () => {
  const editor = await createEditorClient(server);
  const { id } = await createPartner(server);
  const { headers } = await createDevice(server);
  await postRequest(server, headers, { partnerId: id }).expect(201);

  const { body } = await editor.remove(`/staff/partners/${id}`).expect(409);

  expect(body.code).toBe('partner_has_requests');
});
