import { expect, test } from '../support/backOffice';
import { phoneOptions } from '../support/browserOptions';
import { saveForm } from '../support/lessonForms';
import { createMember } from '../support/members';
import { postQuestion } from '../support/questions';

test('an editor assigns a waiting question from a phone’s browser', async ({
  openBackOffice,
  backend,
}) => {
  await postQuestion(
    backend,
    await createMember(backend),
    'Une question lue dans le bus.',
  );
  const page = await openBackOffice('editor', phoneOptions.viewport);
  const card = page.getByRole('link', { name: 'Questions à confier' });
  const pendingCount = Number.parseInt(await card.innerText());

  await card.click();
  await page.getByText('lue dans le bus').click();
  await page.getByRole('combobox', { name: 'Savant' }).click();
  await page.getByRole('option', { name: 'de démonstration' }).click();
  await saveForm(page);
  await page.getByRole('button', { name: 'Ouvrir le menu' }).click();

  await expect(
    page.getByRole('menuitem', { name: 'Questions', exact: true }),
  ).toHaveText(`Questions${pendingCount - 1}`);
});
