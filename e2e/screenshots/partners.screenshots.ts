import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import { waitForMail } from '../support/mailInbox';
import {
  attachDocument,
  fillRequestForm,
  openRequestForm,
  PDF_CONTENT,
} from '../support/partners';

const MESSAGE =
  'Bonjour, j’ai besoin de faire traduire mon acte de naissance avant la fin du mois. Pouvez-vous m’envoyer un devis\u00a0?';

test('Partners', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Partenaires');
  await captureScreen(page, 'partners/list');
  await phone.openLink('partner-requests');
  await captureScreen(page, 'partners/requests-empty');
  await phone.pressButton('Voir les partenaires');
  await phone.pressButton('Aide alimentaire');
  await captureScreen(page, 'partners/detail');
  await phone.scrollTo(page.getByText('Site internet'));
  await page.getByText('Site internet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'partners/detail-contact');
  await phone.openLink('procedures');
  await page.getByText('Contacter les pompes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'partners/death-procedures');
  await phone.pressButton('Contacter les pompes funèbres');
  await captureScreen(page, 'partners/funeral');
  await phone.openLink('partners/unknown');
  await captureScreen(page, 'partners/unavailable');
});

test('Partners without data', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.openTab('Partenaires');
  await captureScreen(page, 'partners/never-loaded');
  await page.route('**/partners', (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await phone.setState({ isOnline: true });
  await captureScreen(page, 'partners/empty');
});

test('A request, from the form to the back office', async ({
  phone,
  page,
  backend,
  openBackOffice,
}) => {
  test.slow();
  await phone.launch();
  await openRequestForm(phone, 'Traduction');
  await captureScreen(page, 'partners/form');
  await phone.pressButton('Envoyer la demande');
  await captureScreen(page, 'partners/form-invalid');
  await fillRequestForm(phone, MESSAGE);
  await attachDocument(phone, '<html></html>');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'partners/form-offline');
  await phone.pressButton('Envoyer la demande');
  await captureScreen(page, 'partners/request-queued');
  await phone.pressButton('Terminé');
  await phone.pressButton('Retour');
  await captureScreen(page, 'partners/list-unsent');
  await phone.pressButton('Votre demande de traduction');
  await phone.setState({ isOnline: true });
  await expect(
    page.getByRole('button', { name: 'n’est pas un PDF' }),
  ).toBeVisible();
  await captureScreen(page, 'partners/requests-rejected');
  await phone.pressButton('Bonjour');
  await captureScreen(page, 'partners/request-rejected');
  await phone.pressButton('Modifier la demande');
  await expect(
    page.getByText(/^Votre demande n’a pas été envoyée/),
  ).toBeHidden();
  await captureScreen(page, 'partners/form-rejected');

  await phone.pressButton('Retirer la pièce jointe');
  await attachDocument(phone, PDF_CONTENT.padEnd(1_400_000));
  const network = await page.context().newCDPSession(page);
  const setUploadSpeed = (uploadThroughput: number) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await network.send('Network.enable');
  await setUploadSpeed(200_000);
  await phone.pressButton('Envoyer la demande');
  await expect(page.getByText(/^[2-9]\d.%$/).last()).toBeVisible();
  await captureScreen(page, 'partners/request-sending');
  await setUploadSpeed(-1);
  await expect(
    page.getByRole('heading', { name: 'Envoyée', exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'partners/request-sent');

  await phone.pressButton('Terminé');
  await phone.pressButton('Retour');
  await openRequestForm(phone, 'Aide alimentaire');
  await fillRequestForm(phone, 'Je souhaite donner des conserves.');
  await page.route('**/partner-requests', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await phone.pressButton('Envoyer la demande');
  await expect(page.getByText('n’a pas abouti')).toBeVisible();
  await captureScreen(page, 'partners/request-failed');

  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Partenaires' }).click();
  await captureScreen(backOffice, 'admin/partners');
  await backOffice.getByText('contact@aide-alimentaire.test').click();
  await captureScreen(backOffice, 'admin/partner');
  await backOffice.getByRole('menuitem', { name: 'Demandes' }).click();
  await captureScreen(backOffice, 'admin/partner-requests');
  await backOffice.getByText('Amina Benali').first().click();
  await captureScreen(backOffice, 'admin/partner-request');

  await phone.pressButton('Retour');
  await phone.openLink('partner-requests');
  await captureScreen(page, 'partners/requests');
  const { html } = await waitForMail(backend, 'contact@traduction.test');
  await page.goto(`${backend.apiUrl}/attachments/expired`);
  await captureScreen(page, 'partners/expired-link');
  await page.setContent(html);
  await captureScreen(page, 'partners/mail');
});
