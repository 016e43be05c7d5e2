import { expect, test } from '../support/fixtures';

test('a reading plan advances with a swipe from the left, and continues after a restart', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('quran');
  await phone.pressButton('Créer mon programme');
  await page.getByRole('radio', { name: 'En 30 jours' }).click();
  await phone.pressButton(/^Commencer$/);
  await phone.pressButton('Commencer page 1');
  await page.getByTestId('page-1').hover();

  await page.mouse.wheel(-390, 0);
  await expect(page.getByText('Page 2 · Encore 20 pages')).toBeVisible();
  await phone.waitUntilStored('pageRead');
  await phone.restart();
  await phone.openLink('quran');

  await expect(
    page.getByRole('button', { name: 'Continuer page 2' }),
  ).toBeVisible();
});
