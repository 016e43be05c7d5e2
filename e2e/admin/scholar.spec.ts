import { testLogins } from '../../server/dev/testLogins';
import { assignQuestion } from '../support/assignQuestion';
import {
  expect,
  expireSession,
  loseNextResponse,
  test as base,
} from '../support/backOffice';
import { createStaffApi } from '../support/createStaffApi';

const test = base.extend({
  answerPage: async ({ openBackOffice, backend }, provide) => {
    const id = await assignQuestion(backend, 'Peut-on prier dans un train ?');
    const page = await openBackOffice('scholar');
    await page.goto(`${backend.apiUrl}/admin/#/assigned-questions/${id}`);
    const field = page.getByRole('textbox', { name: 'Votre réponse' });
    await field.waitFor();
    await provide({
      page,
      field,
      draftPath: `/staff/assigned-questions/${id}/draft`,
    });
  },
});

test('a stale window shows the newer draft instead of replacing it', async ({
  answerPage: { page, field, draftPath },
  backend,
}) => {
  const otherWindow = await createStaffApi(backend.apiUrl, 'scholar');
  await otherWindow.put(draftPath, { data: { draft: 'Un long brouillon.' } });

  await field.fill('Oui.');
  await page
    .getByRole('button', { name: 'Reprendre le texte enregistré' })
    .click();

  await expect(field).toHaveValue('Un long brouillon.');
});

test('a draft whose response was lost causes no conflict', async ({
  answerPage: { page, field, draftPath },
}) => {
  await loseNextResponse(page, `**${draftPath}`);
  await field.fill('Oui');
  await expect(page.getByText('Le serveur ne répond pas')).toBeVisible();

  await field.fill('Oui, assis.');

  await expect(page.getByText('Brouillon enregistré')).toBeVisible();
});

test('a draft pasted from Word is shown as saved', async ({
  answerPage: { page, field },
}) => {
  await field.fill('\uf0b7\tOui,\vassis.');

  await expect(page.getByText('Brouillon enregistré')).toBeVisible();
});

test('a draft is saved after the password when the session has expired', async ({
  answerPage: { page, field },
}) => {
  await expireSession(page);
  await field.fill('Oui, assis.');

  await page
    .getByRole('textbox', { name: 'Mot de passe' })
    .fill(testLogins.scholar.password);
  await page.getByRole('button', { name: 'Se connecter' }).click();

  await expect(page.getByText('Brouillon enregistré')).toBeVisible();
});

test('an answer whose response was lost is called unconfirmed', async ({
  answerPage: { page, field },
}) => {
  await loseNextResponse(page, '**/answer');
  await field.fill('Oui, assis.');

  await page.getByRole('button', { name: 'Envoyer la réponse' }).click();
  await page.getByRole('button', { name: 'Envoyer', exact: true }).click();

  await expect(page.getByText('son envoi n’est pas confirmé')).toBeVisible();
});
