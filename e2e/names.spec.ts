import { expect, test } from './support/fixtures';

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
