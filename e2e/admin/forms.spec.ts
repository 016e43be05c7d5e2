import { testLogins } from '../../server/dev/testLogins';
import {
  expect,
  expireSession,
  loseNextResponse,
  test,
} from '../support/backOffice';
import { createStaffApi } from '../support/createStaffApi';
import { saveForm } from '../support/lessonForms';
import { generateEmail } from '../support/members';

async function fillNewsForm(page, title) {
  await page.getByRole('link', { name: 'Nouvelle actualité' }).click();
  await page.getByRole('textbox', { name: 'Titre' }).fill(title);
  await page.getByRole('textbox', { name: 'Texte' }).fill('Venez samedi.');
}

function openMenuItem(page, name) {
  return page.getByRole('menuitem', { name, exact: true }).click();
}

test('a save with an expired session goes through after the password', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await fillNewsForm(page, 'Session expirée');
  await expireSession(page);

  await saveForm(page);
  await page
    .getByRole('textbox', { name: 'Mot de passe' })
    .fill(testLogins.editor.password);
  await page.getByRole('button', { name: 'Se connecter' }).click();

  await expect(
    page.getByRole('row', { name: 'Session expirée' }),
  ).toBeVisible();
});

test('a save with an expired session keeps the text when the password is not given', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await fillNewsForm(page, 'Sans mot de passe');
  await expireSession(page);

  await saveForm(page);
  await page.getByRole('button', { name: 'Fermer', exact: true }).click();

  await expect(page.getByText('Veuillez vous reconnecter.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Titre' })).toHaveValue(
    'Sans mot de passe',
  );
});

test('a creation that is saved again after a lost response exists once', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await fillNewsForm(page, 'Réponse perdue');
  await loseNextResponse(page, '**/staff/news');
  await saveForm(page);
  await expect(page.getByText('Le serveur ne répond pas')).toBeVisible();

  await saveForm(page);

  await expect(page.getByRole('row', { name: 'Réponse perdue' })).toHaveCount(
    1,
  );
});

test('saving over a conflict keeps the colleague’s change to another field', async ({
  openBackOffice,
  backend,
}) => {
  const api = await createStaffApi(backend.apiUrl);
  const data = { category: 'general', title: 'À deux', body: 'Avec un nom.' };
  const { id, version } = await (
    await api.post('/staff/news', { data })
  ).json();
  const page = await openBackOffice();
  await page.goto(`${backend.apiUrl}/admin/#/news/${id}`);
  await expect(page.getByRole('textbox', { name: 'Titre' })).toHaveValue(
    'À deux',
  );
  await page.getByRole('textbox', { name: 'Titre' }).fill('À deux mains');
  await api.put(`/staff/news/${id}`, { data: { body: 'Sans nom.', version } });
  await saveForm(page);

  await page.getByRole('button', { name: 'Remplacer par ma version' }).click();

  await expect(page.getByRole('row', { name: 'À deux mains' })).toBeVisible();
  expect(await (await api.get(`/staff/news/${id}`)).json()).toMatchObject({
    body: 'Sans nom.',
  });
});

test('leaving a form whose save has failed asks first', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await fillNewsForm(page, 'Jamais enregistrée');
  await page.route('**/staff/news', (route) => route.abort());
  await saveForm(page);
  await expect(page.getByText('Le serveur ne répond pas')).toBeVisible();

  await openMenuItem(page, 'Guide');

  await expect(page.getByRole('dialog')).toContainText(
    'Quitter sans enregistrer',
  );
});

test('an untouched form that is prefilled is left without a question', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await openMenuItem(page, 'Guide');
  await page.getByRole('tab', { name: 'Guides illustrés' }).click();
  await page.getByRole('link', { name: 'Nouveau guide illustré' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Introduction' }),
  ).toBeVisible();

  await openMenuItem(page, 'Glossaire');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Glossaire');
});

test('clearing the Guide’s filters stays on the same tab', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await openMenuItem(page, 'Guide');
  await page.getByRole('tab', { name: 'Vidéos' }).click();
  await page.getByPlaceholder('Rechercher').fill('introuvable');

  await page.getByRole('button', { name: 'Effacer les filtres' }).click();

  await expect(page.getByPlaceholder('Rechercher')).toBeEmpty();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Vidéos');
});

test('a double click on a delete button leaves its confirmation open', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await openMenuItem(page, 'Glossaire');
  await page.getByRole('row').nth(1).click();

  await page.getByRole('button', { name: 'Supprimer' }).dblclick({ delay: 50 });

  // A dialog that is closing is still visible, but never becomes opaque.
  await expect(page.getByRole('dialog').locator('..')).toHaveCSS(
    'opacity',
    '1',
  );
});

test('a deactivation with an expired session goes through after the password', async ({
  openBackOffice,
  backend,
}) => {
  const email = generateEmail();
  const api = await createStaffApi(backend.apiUrl);
  await api.post('/staff/users', {
    data: {
      email,
      displayName: 'Savant',
      role: 'scholar',
      scholarTitle: 'Imam',
    },
  });
  const page = await openBackOffice();
  await openMenuItem(page, 'Équipe');
  await page.getByText(email).click();
  await page.getByLabel('Compte actif').uncheck();
  await expireSession(page);

  await saveForm(page);
  await page
    .getByRole('textbox', { name: 'Mot de passe' })
    .fill(testLogins.editor.password);
  await page.getByRole('button', { name: 'Se connecter' }).click();

  await expect(page.getByRole('row', { name: email })).toContainText(
    'Désactivé',
  );
});
