import { expect, test } from './support/backOffice';
import { createMember, signIn, signInNewMember } from './support/members';
import {
  answerQuestion,
  fillQuestion,
  postQuestion,
} from './support/questions';

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

test('acceptance 5: with 3 pending questions, submission is disabled and the limit is explained', async ({
  phone,
  page,
  backend,
}) => {
  const member = await createMember(backend);
  for (const number of [1, 2, 3]) {
    await postQuestion(backend, member, `Voici ma question numéro ${number}.`);
  }
  await phone.launch();
  await signIn(phone, member);

  await phone.openTab('Religion');
  await phone.pressButton(/^Questions/);
  await phone.pressButton('Poser une question');

  await expect(page.getByText('déjà 3 questions en cours')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Envoyer la question' }),
  ).toBeDisabled();
});

test('a question goes from the app through an editor and a scholar, and back', async ({
  phone,
  page,
  backend,
  openBackOffice,
}) => {
  const wording = 'Faut-il visiter un oncle très éloigné ?';

  await test.step('the member asks offline, and the question leaves on reconnection', async () => {
    await phone.launch({ notificationPermission: 'granted' });
    await signInNewMember(phone, backend);
    await phone.openLink('questions');
    await phone.setState({ isOnline: false });
    await phone.pressButton('Poser une question');
    await fillQuestion(phone, `Je suis Samira. ${wording}`);
    await page.getByRole('switch', { name: 'Accepter' }).click();
    await phone.pressButton('Envoyer la question');
    await expect(page.getByText('En attente d’envoi')).toBeVisible();
    await phone.setState({ isOnline: true });
    await expect(page.getByText('En attente', { exact: true })).toBeVisible();
  });

  await test.step('the editor removes the name and assigns it', async () => {
    const editor = await openBackOffice('editor');
    await editor
      .getByRole('menuitem', { name: 'Questions', exact: true })
      .click();
    await editor.getByText('Je suis Samira').click();
    await editor.getByRole('textbox', { name: 'Formulation' }).fill(wording);
    await editor.getByRole('combobox', { name: 'Savant' }).click();
    await editor.getByRole('option', { name: 'de démonstration' }).click();
    await editor.getByRole('button', { name: 'Enregistrer' }).click();
    await expect(editor.getByText('Enregistré')).toBeVisible();
  });

  await test.step('the scholar resumes a draft and answers', async () => {
    const scholar = await openBackOffice('scholar');
    const answerField = scholar.getByRole('textbox', { name: 'Votre réponse' });
    await scholar.getByText(wording).click();
    await answerField.fill('Oui, **entretenez** ce lien.');
    await expect(scholar.getByText('Brouillon enregistré')).toBeVisible();
    await scholar.reload();
    await expect(answerField).toHaveValue('Oui, **entretenez** ce lien.');
    await expect(scholar.getByText(/Samira|Amina/)).toHaveCount(0);
    await scholar.getByRole('button', { name: 'Envoyer la réponse' }).click();
    await scholar.getByRole('button', { name: 'Envoyer', exact: true }).click();
    await expect(
      scholar.getByRole('tab', { name: 'À répondre' }),
    ).toBeVisible();
  });

  await test.step('the member is notified and reads the answer', async () => {
    await expect(page.getByText('Réponse reçue')).toBeVisible();
    const [notification] = (await phone.getState()).shownNotifications;
    expect(notification.title).toBe('Un savant vous a répondu');
    await phone.openLink(notification.link.replace('oulfa://', ''));
    await expect(
      getVisibleText(page, 'Oui, entretenez ce lien.'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Imam et enseignant')).toBeVisible();
  });
});

test('revoking consent removes an answer from the public list', async ({
  phone,
  page,
  backend,
}) => {
  const text = 'Faut-il inviter une tante très éloignée ?';
  const member = await createMember(backend);
  const id = await postQuestion(backend, member, text, { isPublic: true });
  await answerQuestion(backend, id);
  await phone.launch();
  await signIn(phone, member);
  await phone.openLink('questions');
  await expect(page.getByText(text, { exact: true })).toBeVisible();

  await phone.openTab('Mes questions');
  await phone.pressButton(text);
  await phone.pressButton('Retirer mon accord');
  await phone.pressButton('Rendre privée');
  await expect(
    page.getByText('Question privée', { exact: true }),
  ).toBeVisible();

  await phone.pressButton('Retour');
  await phone.openTab('Réponses publiées');
  await page.getByRole('searchbox').fill('tante eloignee');
  await expect(page.getByText('Aucune réponse trouvée')).toBeVisible();
});

test('a member deletes a pending question', async ({
  phone,
  page,
  backend,
}) => {
  const member = await createMember(backend);
  await postQuestion(backend, member, 'Une question posée par erreur.');
  await phone.launch();
  await signIn(phone, member);
  await phone.openLink('questions?tab=mine');

  await phone.pressButton('posée par erreur');
  await phone.pressButton('Supprimer la question');
  await page.getByRole('button', { name: 'Supprimer', exact: true }).click();

  await expect(getVisibleText(page, 'Son texte est effacé')).toBeVisible();
});

test('a member reads why an editor rejected a question', async ({
  phone,
  page,
  backend,
  openBackOffice,
}) => {
  const member = await createMember(backend);
  const id = await postQuestion(backend, member, 'Quel notaire choisir ici ?');
  const editor = await openBackOffice('editor');
  await editor.goto(`${backend.apiUrl}/admin/#/questions/${id}`);
  await editor.getByRole('button', { name: 'Refuser la question' }).click();
  await editor.getByRole('textbox', { name: 'Motif' }).fill('Hors sujet.');
  await editor.getByRole('button', { name: 'Refuser', exact: true }).click();
  await expect(editor.getByText('Motif du refus')).toBeVisible();

  await phone.launch();
  await signIn(phone, member);
  await phone.openLink('questions?tab=mine');

  await expect(page.getByText('Hors sujet.')).toBeVisible();
});

test('the public answers load their next page', async ({
  phone,
  page,
  backend,
}) => {
  const url = `${backend.apiUrl}/questions/public?page=2`;
  const lastAnswer = (await (await page.request.get(url)).json()).items.at(-1);
  await phone.launch();
  await phone.openLink('questions');

  const row = page.getByRole('button', { name: lastAnswer.text });
  await phone.scrollTo(row);

  await expect(row).toHaveCount(1);
});
