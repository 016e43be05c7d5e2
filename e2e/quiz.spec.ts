import { expect, test } from './support/fixtures';
import { signIn, signInNewMember } from './support/members';
import { playPrayerQuiz } from './support/quiz';

test('acceptance 8: a visitor with 7 correct answers sees 7/10', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await playPrayerQuiz(phone, 7);

  await expect(
    page.getByText('7/10', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Vos 3 erreurs' }),
  ).toBeVisible();
});

test('acceptance 8: a member finds 7/10 once in the history of another phone', async ({
  phone,
  addPhone,
  backend,
}) => {
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  const upload = phone.page.waitForResponse(
    (response) =>
      response.ok() && /"score":7/.test(response.request().postData() ?? ''),
  );
  await playPrayerQuiz(phone, 7);
  await upload;
  await phone.restart();

  const otherPhone = await addPhone();
  await otherPhone.launch();
  await signIn(otherPhone, member);
  await otherPhone.openLink('quiz');
  await otherPhone.pressButton('Historique');

  await expect(otherPhone.page.getByText('1 quiz terminé')).toBeVisible();
  await expect(
    otherPhone.page
      .getByText('7/10', { exact: true })
      .filter({ visible: true }),
  ).toBeVisible();
});
