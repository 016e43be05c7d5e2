import { queryDatabase } from '../../server/dev/databases';
import { assignQuestion } from '../support/assignQuestion';
import { expect, expireSession, test } from '../support/backOffice';
import { phoneOptions } from '../support/browserOptions';
import { captureScreen } from '../support/captureScreen';
import { createStaffApi } from '../support/createStaffApi';

const NIGHT_OF_DOUBT = new Date('2027-02-07T18:00:00+01:00');

function insertRequest({ databaseUrl }, status, mailFailure = '') {
  return queryDatabase(
    databaseUrl,
    `insert into partner_requests (id, partner_id, contact_name, contact, message, status, mail_failure)
     select gen_random_uuid(), id, 'Amina', '06 39 98 12 34', 'Pouvez-vous me rappeler ?', $1, nullif($2, '')
     from partners where kind = 'funeral' limit 1`,
    [status, mailFailure],
  );
}

async function openDashboard(page) {
  await page.clock.setFixedTime(NIGHT_OF_DOUBT);
  await page.reload();
  await expect(page.getByText('Collecte solidaire')).toBeVisible();
}

async function openMenuItem(page, name) {
  await page.getByRole('button', { name: 'Ouvrir le menu' }).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

test('back office: dashboard', async ({ openBackOffice, backend }) => {
  await insertRequest(backend, 'sent');
  const page = await openBackOffice();
  await openDashboard(page);
  await captureScreen(page, 'admin/dashboard');
  await page.route('**/staff/dashboard', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, 'admin/dashboard-error');
  await expireSession(page);
  await page.getByRole('menuitem', { name: 'Actualités' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'admin/session-expired');
});

test('back office: on a phone', async ({ openBackOffice }) => {
  const page = await openBackOffice('editor', phoneOptions.viewport);
  await openDashboard(page);
  await captureScreen(page, 'admin/phone-dashboard');
  await page
    .getByRole('button', { name: /février/ })
    .first()
    .click();
  await captureScreen(page, 'admin/phone-announcement');
  await page.getByRole('button', { name: 'Annuler' }).click();
  await page.getByRole('button', { name: 'Ouvrir le menu' }).click();
  await captureScreen(page, 'admin/phone-menu');
  await page.getByRole('menuitem', { name: 'Questions', exact: true }).click();
  await expect(page.getByText('Je m’appelle Nadia')).toBeVisible();
  await captureScreen(page, 'admin/phone-questions');
  await page.getByText('Je m’appelle Nadia').click();
  await captureScreen(page, 'admin/phone-question');
  await openMenuItem(page, 'Demandes');
  await captureScreen(page, 'admin/phone-requests');
  await openMenuItem(page, 'Actualités');
  await captureScreen(page, 'admin/phone-news');
  await page.getByRole('link', { name: 'Nouvelle actualité' }).click();
  await captureScreen(page, 'admin/phone-news-form');
  await page.getByRole('radio', { name: 'Publiée' }).check();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'admin/phone-news-form-end');
});

test('back office: undelivered request', async ({
  openBackOffice,
  backend,
}) => {
  await insertRequest(backend, 'seen', 'refused');
  const page = await openBackOffice();
  const card = page.getByRole('link', { name: 'Demandes non transmises' });
  await card.waitFor();
  await captureScreen(page, 'admin/dashboard-undelivered');
  await card.click();
  await page.getByText('Non transmise', { exact: true }).click();
  await captureScreen(page, 'admin/request-undelivered');
  await page.getByRole('button', { name: 'Renvoyer l’e-mail' }).click();
  await expect(page.getByText('n’a pas reçu')).toBeHidden();
});

test('back office: a correction after a redaction', async ({
  openBackOffice,
  backend,
}) => {
  const id = await assignQuestion(
    backend,
    'Peut-on prier assis dans un train ?',
    { isPublic: true },
  );
  const scholarApi = await createStaffApi(backend.apiUrl, 'scholar');
  const response = await scholarApi.put(
    `/staff/assigned-questions/${id}/answer`,
    { data: { answer: 'Oui, Karim, si vous ne pouvez pas vous lever.' } },
  );
  const page = await openBackOffice('scholar');
  await page.goto(`${backend.apiUrl}/admin/#/assigned-questions/${id}`);
  await expect(
    page.getByRole('textbox', { name: 'Votre réponse' }),
  ).toHaveValue(/Karim/);
  const editorApi = await createStaffApi(backend.apiUrl);
  await editorApi.put(`/staff/questions/${id}`, {
    data: {
      publishedAnswer: 'Oui, si vous ne pouvez pas vous lever.',
      version: (await response.json()).version,
    },
  });
  await page
    .getByRole('textbox', { name: 'Votre réponse' })
    .fill('Oui, Karim, si se lever est dangereux.');
  await page.getByRole('button', { name: 'Envoyer la correction' }).click();
  await page.getByRole('button', { name: 'Envoyer', exact: true }).click();
  await page.getByRole('button', { name: 'Garder mon texte' }).waitFor();
  await captureScreen(page, 'admin/scholar-conflict');
  await page.getByRole('button', { name: 'Garder mon texte' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Version publiée' }),
  ).toHaveValue(/^Oui, si/);
  await captureScreen(page, 'admin/scholar-redacted');
});

test('back office: dashboard of a new server', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.route(/staff\/(news|lessons)\?/, (route) =>
    route.fulfill({ json: { items: [], total: 0 } }),
  );
  await page.route('**/staff/dashboard{,/work}', async (route) => {
    const body = await (await route.fetch()).text();
    const emptyBody = body
      .replace(/:"[^"]+"/, ':null')
      .replace(/:\d+/g, ':0')
      .replace(/("has\w+":)true/g, '$1false');
    await route.fulfill({ body: emptyBody });
  });
  await page.reload();
  await expect(page.getByText('0 sur 6')).toBeVisible();
  await captureScreen(page, 'admin/dashboard-new-server');
});
