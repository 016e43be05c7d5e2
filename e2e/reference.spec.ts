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

test('the names open on the one that is playing, far down the list', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('names/85');
  // The demo recording would end within seconds.
  await page
    .locator('audio')
    .evaluate((audio: HTMLAudioElement) => (audio.loop = true));
  await phone.pressButton(/^Écouter/);

  await phone.openLink('names');

  await expect(page.getByRole('button', { name: /^85\. / })).toBeInViewport();
});

test('the results of a search can be scrolled to the last one', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('names');
  await page.getByRole('searchbox').fill('9');
  const lastResult = page.getByRole('button', { name: /^99\. / });

  await phone.scrollTo(lastResult);

  await expect(lastResult).toBeVisible();
});

test('a new search shows its results from the top', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('names');
  await phone.scrollTo(page.getByRole('button', { name: /^40\. / }));

  await page.getByRole('searchbox').fill('a');

  await expect(page.getByRole('button', { name: /^1\. / })).toBeInViewport();
});
