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

test('the five sections open offline after one connection', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.waitUntilStored('Horaires, gestes et purification');
  await phone.setState({ isOnline: false });
  await phone.restart();

  for (const [path, expectedText] of [
    ['invocations', 'Le matin'],
    ['names', 'Ar-Raḥmān'],
    ['glossary', 'Adhān'],
    ['arabic', 'Alif'],
    ['quiz', 'La croyance'],
  ] as const) {
    await phone.openLink(path);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }
});

test('the glossary index shows the terms of a letter', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('glossary');

  await page.getByRole('radio', { name: 'T', exact: true }).click();

  await expect(page.getByText('Tafsīr', { exact: true })).toBeInViewport();
});

test('a search result opens its occasion at the invocation', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('invocations');
  await page.getByRole('searchbox').fill('journee profitable');

  await phone.pressButton(/Une journée profitable/);

  await expect(
    page.getByRole('heading', { name: 'Une journée profitable' }),
  ).toBeInViewport();
});
