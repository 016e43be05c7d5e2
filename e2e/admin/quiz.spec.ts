import { expect, selectOption, test } from '../support/backOffice';
import { createStaffApi } from '../support/createStaffApi';

test('an editor corrects a repeated option, then saves a quiz question', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Quiz' }).click();
  await page.getByRole('cell', { name: 'Le jeûne', exact: true }).click();
  await page.getByRole('link', { name: 'Nouvelle question' }).click();
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Combien de fêtes');
  await page.getByRole('textbox', { name: 'Explication' }).fill('Deux.');
  for (const [index, option] of ['Deux', 'Une', 'Trois', 'Trois'].entries()) {
    await page
      .getByRole('textbox', { name: `Réponse ${index + 1}` })
      .fill(option);
  }
  await selectOption(page, 'Bonne réponse', '1. Deux');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(
    page.getByText('Cette réponse est déjà proposée.').first(),
  ).toBeVisible();

  await page.getByRole('textbox', { name: 'Réponse 4' }).fill('Quatre');
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await expect(page.getByRole('row', { name: /de fêtes/ })).toContainText(
    'Deux',
  );
});

test('deleting a theme’s tenth question says that the theme will disappear', async ({
  openBackOffice,
  backend,
}) => {
  const api = await createStaffApi(backend.apiUrl);
  const theme = {
    title: 'Dix questions',
    description: 'Juste assez.',
    icon: 'mosque',
  };
  const { id: themeId } = await (
    await api.post('/staff/quiz-themes', { data: theme })
  ).json();
  const data = {
    themeId,
    prompt: 'Combien',
    options: ['1', '2', '3', '4'],
    correctIndex: 0,
    explanation: 'Une.',
  };
  const [response] = await Promise.all(
    Array.from({ length: 10 }, () =>
      api.post('/staff/quiz-questions', { data }),
    ),
  );
  const page = await openBackOffice();
  await page.goto(
    `${backend.apiUrl}/admin/#/quiz-questions/${(await response.json()).id}`,
  );

  await page.getByRole('button', { name: 'Supprimer' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    '« Dix questions » ne paraîtra plus dans l’application',
  );
});
