import { testLogins } from '../../server/dev/testLogins';
import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import { signIn, signInNewMember } from '../support/members';
import { fillQuestion } from '../support/questions';

const LONG_QUESTION =
  'Ma sœur et moi ne sommes pas d’accord sur la manière de nous occuper de notre père, qui ne peut plus vivre seul. Elle habite loin et propose une maison de repos, alors que je voudrais l’accueillir chez moi. Comment décider sans nous fâcher ?';

test('public answers', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('questions');
  await expect(page.getByText('prière de l’aube')).toBeVisible();
  await captureScreen(page, 'questions/public');
  await phone.pressButton('prière de l’aube');
  await captureScreen(page, 'questions/answer');
  await phone.pressButton('Retour');
  await page.getByRole('searchbox').fill('introuvable');
  await expect(page.getByText('Aucune réponse trouvée')).toBeVisible();
  await captureScreen(page, 'questions/no-results');
  await phone.setState({ isOnline: false });
  await page.getByRole('searchbox').fill('zakat');
  await expect(page.getByText('disponibles en ligne')).toBeVisible();
  await captureScreen(page, 'questions/public-offline');
  await phone.openTab('Mes questions');
  await captureScreen(page, 'questions/signed-out');
  await phone.setState({ isOnline: true });
  await phone.openLink('questions/public/unknown');
  await expect(page.getByText('n’est plus publiée')).toBeVisible();
  await captureScreen(page, 'questions/answer-unavailable');
});

test('public answers: loading and error', async ({ phone, page }) => {
  const routes = [];
  await page.route('**/questions/public*', (route) => routes.push(route));
  await phone.launch();
  await phone.openLink('questions');
  await captureScreen(page, 'questions/loading');
  await page.route('**/questions/public*', (route) => route.abort());
  await Promise.all(routes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, 'questions/error');
});

test('public answers: a new server', async ({ phone, page }) => {
  await page.route('**/questions/public*', (route) =>
    route.fulfill({ json: { items: [], nextPage: null } }),
  );
  await phone.launch();
  await phone.openLink('questions');
  await expect(page.getByText('Aucune réponse publiée')).toBeVisible();
  await captureScreen(page, 'questions/public-empty');
});

test('asking', async ({ phone, page, backend }) => {
  await phone.launch({ notificationPermission: 'granted' });
  await signInNewMember(phone, backend);
  await phone.openLink('questions?tab=mine');
  await expect(page.getByText('Coran 20:114')).toBeVisible();
  await captureScreen(page, 'questions/mine-empty');
  await phone.pressButton('Poser une question');
  await captureScreen(page, 'questions/ask');
  await phone.pressButton('Envoyer la question');
  await captureScreen(page, 'questions/ask-invalid');
  await fillQuestion(phone, LONG_QUESTION);
  await captureScreen(page, 'questions/ask-filled');
  await phone.restart();
  await phone.openLink('questions?tab=mine');
  await phone.pressButton('Poser une question');
  await captureScreen(page, 'questions/ask-restored');

  const message = 'Ce texte contient un caractère non autorisé.';
  await page.route('**/questions', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 400, json: { code: 'invalid', message } })
      : route.continue(),
  );
  await phone.pressButton('Envoyer la question');
  await phone.pressButton('Non envoyée');
  await captureScreen(page, 'questions/detail-refused');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Modifier et renvoyer');
  await captureScreen(page, 'questions/ask-edit');
  await phone.pressButton('Envoyer la question');
  await captureScreen(page, 'questions/mine-queued');
  await phone.pressButton('En attente d’envoi');
  await captureScreen(page, 'questions/detail-queued');
});

test('my questions', async ({ phone, page }) => {
  await phone.launch();
  await signIn(phone, testLogins.member);
  await phone.openTab('Religion');
  await expect(page.getByText('Nouveau')).toBeVisible();
  await captureScreen(page, 'questions/unread-hub');
  await phone.openLink('questions?tab=mine');
  await expect(page.getByText('Réponse reçue')).toBeVisible();
  await captureScreen(page, 'questions/mine');
  for (const [name, label] of [
    ['pending', 'En attente'],
    ['answered', 'Réponse reçue'],
    ['rejected', 'Non retenue'],
  ]) {
    await phone.pressButton(label);
    await captureScreen(page, `questions/detail-${name}`);
    await phone.pressButton('Retour');
  }
  await phone.setState({ isOnline: false });
  await phone.pressButton('Poser une question');
  await fillQuestion(phone, LONG_QUESTION);
  await phone.pressButton('Envoyer la question');
  await expect(page.getByText('3 questions en cours')).toBeVisible();
  await phone.pressButton('Poser une question');
  await captureScreen(page, 'questions/ask-limit');
});

test('back office: editor', async ({ openBackOffice, backend }) => {
  const page = await openBackOffice('editor');
  await page.goto(`${backend.apiUrl}/admin/#/questions`);
  await expect(page.getByText('Je m’appelle Nadia')).toBeVisible();
  await captureScreen(page, 'admin/questions-list');
  await page.getByText('Je m’appelle Nadia').click();
  await expect(page.getByRole('combobox', { name: 'Savant' })).toBeVisible();
  await captureScreen(page, 'admin/questions-review');
  await page.getByRole('button', { name: 'Refuser la question' }).click();
  await captureScreen(page, 'admin/questions-reject');
  await page.getByRole('button', { name: 'Annuler' }).click();
  await page.goBack();
  await page.getByRole('tab', { name: 'Répondues' }).click();
  await expect(page.getByText('prière de l’aube')).toBeVisible();
  await captureScreen(page, 'admin/questions-answered-list');
  await page.getByText('prière de l’aube').click();
  await captureScreen(page, 'admin/questions-answered');
});

test('back office: scholar', async ({ openBackOffice }) => {
  const page = await openBackOffice('scholar');
  const resumeLink = page.getByRole('link', { name: 'Reprendre le brouillon' });
  await expect(resumeLink).toBeVisible();
  await captureScreen(page, 'admin/scholar-list');
  await resumeLink.click();
  await page.getByRole('button', { name: 'Citer un verset' }).click();
  await page.getByRole('textbox', { name: 'Sourate et verset' }).fill('4:103');
  const insertButton = page.getByRole('button', { name: 'Ajouter à la' });
  await expect(insertButton).toBeEnabled();
  await captureScreen(page, 'admin/scholar-verse');
  await insertButton.click();
  await expect(page.getByText('Brouillon enregistré')).toBeVisible();
  await captureScreen(page, 'admin/scholar-answer');
  await page.getByRole('link', { name: 'Toutes mes questions' }).click();
  await page.getByPlaceholder('Rechercher').fill('introuvable');
  await expect(page.getByText('Aucun résultat')).toBeVisible();
  await captureScreen(page, 'admin/scholar-no-results');
});
