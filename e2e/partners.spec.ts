import { readFile } from 'node:fs/promises';
import { expect, selectOption, test } from './support/backOffice';
import { waitForMail } from './support/mailInbox';
import { signInNewMember } from './support/members';
import {
  attachDocument,
  fillRequestForm,
  openRequestForm,
  PDF_CONTENT,
} from './support/partners';

test('acceptance 7: a request made offline waits, then is sent', async ({
  phone,
  page,
  backend,
  request,
}) => {
  await phone.launch();
  await phone.waitUntilStored('Documents français et arabes');
  await phone.setState({ isOnline: false });
  await phone.restart();
  await openRequestForm(phone, 'Traduction');
  await fillRequestForm(phone, 'Un acte à traduire pour la mairie.');
  await attachDocument(phone);
  await page.getByRole('radio', { name: 'De l’arabe' }).click();
  await phone.pressButton('Envoyer la demande');
  await expect(
    page.getByRole('heading', { name: 'En attente d’envoi' }),
  ).toBeVisible();

  await phone.restart();
  await phone.openLink('partner-requests');
  const card = page.getByRole('button', { name: 'pour la mairie' });
  await expect(card).toContainText('En attente d’envoi');
  await phone.setState({ isOnline: true });

  await expect(card).toContainText('Envoyée');
  const { text } = await waitForMail(backend, 'contact@traduction.test');
  expect(text).toContain('De l’arabe vers le français');
  const linkPath = /\/attachments\/\S+/.exec(text)?.[0];
  const download = await request.get(`${backend.apiUrl}${linkPath}`);
  expect(await download.text()).toBe(PDF_CONTENT);
});

test('a refused request is corrected and sent', async ({ phone, page }) => {
  await phone.launch();
  await openRequestForm(phone, 'Création graphique');
  await fillRequestForm(phone, 'Une affiche pour une collecte.');
  await attachDocument(phone, '<html>Acte</html>');
  await phone.pressButton('Envoyer la demande');
  await phone.pressButton('Modifier la demande');
  await expect(page.getByRole('alert')).toContainText('n’est pas un PDF');
  await phone.pressButton('Retirer la pièce jointe');
  await attachDocument(phone);
  await phone.pressButton('Envoyer la demande');
  await expect(
    page.getByRole('heading', { name: 'Envoyée', exact: true }),
  ).toBeVisible();
});

test('an editor reads and closes a request', async ({
  phone,
  page,
  openBackOffice,
}) => {
  await phone.launch();
  await openRequestForm(phone, 'Création graphique');
  await fillRequestForm(phone, 'Un logo pour notre école.');
  await attachDocument(phone);
  await phone.pressButton('Envoyer la demande');
  await expect(
    page.getByRole('heading', { name: 'Envoyée', exact: true }),
  ).toBeVisible();

  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Demandes' }).click();
  await backOffice.getByText('Un logo pour notre école.').click();
  await expect(backOffice.getByText('Vue', { exact: true })).toBeVisible();
  const download = backOffice.waitForEvent('download');
  await backOffice.getByRole('button', { name: 'Acte de naissance' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    PDF_CONTENT,
  );
  await backOffice.getByRole('button', { name: 'Clôturer la demande' }).click();
  await backOffice
    .getByRole('button', { name: 'Clôturer', exact: true })
    .click();
  await expect(backOffice.getByText('Clôturée')).toBeVisible();

  await phone.pressButton('Terminé');
  await phone.openLink('partner-requests');
  await expect(page.getByRole('button', { name: 'Un logo' })).toContainText(
    'Clôturée',
  );
});

test('a visitor’s request joins the account, and leaves the phone at sign-out', async ({
  phone,
  page,
  backend,
}) => {
  await phone.launch();
  await openRequestForm(phone, 'Aide alimentaire');
  await fillRequestForm(phone, 'Un colis pour une voisine.');
  await phone.pressButton('Envoyer la demande');
  await expect(page.getByRole('heading', { name: 'Envoyée' })).toBeVisible();
  await phone.pressButton('Terminé');

  const deviceLink = page.waitForResponse('**/devices/session');
  await signInNewMember(phone, backend);
  await deviceLink;
  await phone.openLink('partner-requests');
  await expect(page.getByRole('button', { name: 'Un colis' })).toBeVisible();
  await phone.openLink('account');
  await phone.pressButton('Se déconnecter');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Se déconnecter' })
    .click();

  await phone.openTab('Partenaires');
  await expect(page.getByText('Aucune demande')).toBeVisible();
});

test('an editor adds a partner', async ({ phone, page, openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Partenaires' }).click();
  await backOffice.getByRole('link', { name: 'Nouveau partenaire' }).click();
  await selectOption(backOffice, 'Activité', 'Aide alimentaire');
  for (const [name, text] of Object.entries({
    Nom: 'Épicerie solidaire',
    Résumé: 'Ouverte le samedi',
    Présentation: 'Des produits à petit prix.',
    Services: 'Fruits et légumes\nProduits secs\n',
    'Adresse e-mail': 'contact@epicerie.test',
  })) {
    await backOffice.getByRole('textbox', { name }).fill(text);
  }
  await backOffice
    .locator('input[type=file]')
    .setInputFiles('ios/Oulfa/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  await expect(backOffice.getByText('Remplacer l’image')).toBeVisible();
  await backOffice.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(
    backOffice.getByRole('cell', { name: 'contact@epicerie.test' }),
  ).toBeVisible();

  await phone.launch();
  await phone.openTab('Partenaires');
  await phone.pressButton('Épicerie solidaire');

  await expect(page.getByText('Produits secs', { exact: true })).toBeVisible();
  await expect(page.locator('img').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
