import { screen, waitFor } from '@testing-library/react-native';
import {
  createErrorResponse,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import {
  createPartner,
  createPartnerHandlers,
  createPartnerRequest,
  createPickedFile,
  readFormFields,
} from '../../../dev/testing/factories/partners';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { signInMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';

const POST = 'POST /partner-requests';

beforeEach(() => jest.useFakeTimers());

function renderForm(handlers = {}, options = {}) {
  return renderApp({
    screen: 'PartnerRequestForm',
    params: { partner: createPartnerRequest().partner },
    handlers: { ...createPartnerHandlers(), ...handlers },
    ...options,
  });
}

async function sendForm() {
  await fillFields({
    'Votre nom': 'Amina',
    'Téléphone ou e-mail': '+32 470/12.34.56',
    Message: 'Un acte à traduire.',
  });
  await pressButton('Envoyer la demande');
}

async function attachFile({ filePicker }, overrides = {}) {
  filePicker.selection = createPickedFile(overrides);
  await pressButton(/Ajouter le document/);
  await pressButton('Choisir un fichier');
}

function listPosts(server) {
  return server.requests
    .filter(({ route }) => route === POST)
    .map(readFormFields);
}

describe('the funeral partner', () => {
  function renderProcedures(partner) {
    return renderApp({
      screen: 'DeathProcedures',
      handlers: {
        'GET /procedures': { items: [] },
        'GET /partners': { items: [partner] },
      },
    });
  }

  it('is called from the death procedures', async () => {
    const { device } = await renderProcedures(
      createPartner({ kind: 'funeral' }),
    );

    await pressButton('Contacter les pompes funèbres');
    await pressButton('Appeler le 01 99 00 50 50');

    expect(JSON.stringify(device.getState())).toContain('tel:0199005050');
  });

  it('has no button while it does not exist', async () => {
    const { services } = await renderProcedures(createPartner());

    await waitFor(() =>
      expect(
        services.queryClient.getQueryData(['offline', 'partners']),
      ).toHaveLength(1),
    );

    expect(screen.queryByText('Contacter les pompes funèbres')).toBeNull();
  });
});

describe('the request form', () => {
  it('shows each error beside its field', async () => {
    await renderForm();

    await pressButton('Envoyer la demande');

    expect(await screen.findByText('Indiquez votre nom.')).toBeVisible();
    expect(screen.getByText(/^Indiquez un numéro/)).toBeVisible();
    expect(screen.getByText(/^Décrivez votre besoin/)).toBeVisible();
  });

  it('starts with the member’s name and address', async () => {
    await renderForm({}, { arrange: signInMember });

    expect(screen.getByDisplayValue('Amina')).toBeVisible();
    expect(screen.getByDisplayValue('amina@oulfa.test')).toBeVisible();
  });

  it('explains that a file is too large', async () => {
    const { adapters } = await renderForm();

    await attachFile(adapters, { sizeBytes: 10 * 1024 * 1024 + 1 });

    expect(await screen.findByText(/dépasse 10.Mo/)).toBeVisible();
  });

  it('sends nothing while the error of a file is shown', async () => {
    const { adapters, server } = await renderForm();
    await attachFile(adapters, { mimeType: 'text/plain' });
    await screen.findByText(/n’est pas un PDF/);

    await sendForm();

    expect(listPosts(server)).toEqual([]);
    expect(screen.getByText(/n’est pas un PDF/)).toBeVisible();
  });

  it('sends without a document once that is chosen', async () => {
    const { adapters } = await renderForm();
    await attachFile(adapters, { mimeType: 'text/plain' });
    await pressButton('Continuer sans document');

    await sendForm();

    expect(await screen.findByText('Envoyée')).toBeVisible();
  });

  it('keeps the message and the document when the process dies', async () => {
    const { adapters } = await renderForm();
    await fillFields({ Message: 'Un acte' });
    await attachFile(adapters);
    await screen.findByText('acte.pdf');
    screen.unmount();

    const { storage, fileSystem } = adapters;
    await renderForm({}, { adapters: { storage, fileSystem } });

    expect(screen.getByDisplayValue('Un acte')).toBeVisible();
    expect(screen.getByText('acte.pdf')).toBeVisible();
    expect(fileSystem.files.size).toBe(1);
  });

  it('names the delay of a rate limit', async () => {
    await renderForm({
      [POST]: createErrorResponse(
        429,
        'rate_limited',
        'Réessayez dans 12 min.',
      ),
    });

    await sendForm();

    expect(await screen.findByText('Réessayez dans 12 min.')).toBeVisible();
  });

  it('asks before leaving, then deletes the copy of the attachment', async () => {
    const { adapters } = await renderForm();
    await attachFile(adapters);
    await screen.findByText('acte.pdf');

    await pressButton('Retour');
    await pressButton('Quitter');

    await waitFor(() => expect(adapters.fileSystem.files.size).toBe(0));
  });

  it('retries a failed request with the same id', async () => {
    const { server } = await renderForm({ [POST]: createErrorResponse(503) });
    await sendForm();
    await screen.findByText(/L’envoi n’a pas abouti/);
    server.handlers[POST] = createPartnerHandlers()[POST];
    server.handlers['GET /partner-requests'] = createErrorResponse(503);

    await pressButton('Réessayer');

    expect(await screen.findByText('Envoyée')).toBeVisible();
    expect(new Set(listPosts(server).map(({ id }) => id)).size).toBe(1);
  });

  it('reopens a refused request with its text and the server’s message', async () => {
    const message = 'Ce numéro est refusé.';
    await renderForm({
      [POST]: new FakeResponse(400, { message, fields: { contact: message } }),
    });
    await sendForm();

    await pressButton('Modifier la demande');

    expect(
      await screen.findByDisplayValue('Un acte à traduire.'),
    ).toBeVisible();
    expect(screen.getByText(message)).toBeVisible();
  });

  it('stops offering to delete a request once it is sent', async () => {
    await renderForm();

    await sendForm();

    await screen.findByText('Envoyée');
    expect(screen.queryByLabelText('Supprimer la demande')).toBeNull();
  });

  it('deletes an unsent request after a confirmation', async () => {
    const { services } = await renderForm({ [POST]: createErrorResponse(410) });
    await sendForm();

    await pressButton('Supprimer la demande');
    await pressButton('Supprimer');

    expect(services.partnerRequests.queue.listItems()).toEqual([]);
  });
});

it('lists each request with its status', async () => {
  const items = ['sent', 'seen', 'closed'].map((status) =>
    createPartnerRequest({ id: status, status }),
  );

  await renderApp({
    screen: 'PartnerRequests',
    handlers: { 'GET /partner-requests': { items } },
  });

  for (const label of ['Envoyée', 'Vue', 'Clôturée']) {
    expect(await screen.findByText(label)).toBeVisible();
  }
});

it('hides "Mes demandes" until there is a request', async () => {
  await renderApp({ screen: 'Partners', handlers: createPartnerHandlers() });

  await screen.findByText('Traduction');

  expect(screen.queryByText('Mes demandes')).toBeNull();
});
