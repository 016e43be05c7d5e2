import { expect, selectOption, test } from '../support/backOffice';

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
