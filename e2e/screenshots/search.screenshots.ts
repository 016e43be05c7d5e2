import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const QUERIES = {
  french: 'patience',
  arabic: 'الصبر',
  verseName: 'ayat al kursi',
  spelling: 'Nour',
  noResults: 'xylophone',
};

test('search', async ({ phone, page }) => {
  await phone.launch({ isUnmetered: true });
  await phone.waitUntilStored(/completed.{0,80}quran_text/);
  await phone.openLink('search');
  await captureScreen(page, 'search/introduction');

  for (const [name, text] of Object.entries(QUERIES)) {
    await page.getByRole('searchbox').fill(text);
    await captureScreen(page, `search/${name}`);
  }

  await page.getByRole('searchbox').fill('patience');
  await page.getByRole('button', { name: 'Tout voir' }).first().click();
  await expect(page.getByText('Tous les résultats')).toBeVisible();
  await captureScreen(page, 'search/group');
});

test('search without the text pack', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('search');
  await page.getByRole('searchbox').fill('inch allah');
  await expect(page.getByText(/^Arabe et français/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Glossaire' })).toBeVisible();
  await captureScreen(page, 'search/withoutTextPack');
});
