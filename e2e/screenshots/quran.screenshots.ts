import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { downloadPack, goToVerse } from '../support/quran';

test('Surah list', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran');
  await expect(page.getByText(/Arabe et français/)).toBeVisible();
  await captureScreen(page, 'quran/list', { isMain: true });
  await page.getByRole('searchbox').fill('nas');
  await captureScreen(page, 'quran/search');
  await page.getByRole('searchbox').fill('zzzx');
  await captureScreen(page, 'quran/search-empty');
  await page.getByRole('searchbox').fill('18:10');
  await phone.pressButton('Al-Kahf');
  await expect(page.getByTestId('verse-10')).toBeVisible();
  await phone.pressButton('Retour');
  await phone.pressButton('Effacer la recherche');
  await captureScreen(page, 'quran/list-resume');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Al-Baqara');
  await captureScreen(page, 'quran/reader-offline-without-pack');
  await phone.openLink('quran/115');
  await captureScreen(page, 'quran/unknown-surah');
});

test('Reader', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran/1');
  await phone.pressButton(/favoris\s: Verset 1$/);
  await captureScreen(page, 'quran/reader', { isMain: true });
  await phone.pressButton('Répéter chaque verset');
  await captureScreen(page, 'quran/repeat');
  await page.getByRole('radio', { name: 'En boucle' }).click();
  await phone.pressButton(/^Écouter\s: Verset 2$/);
  await captureScreen(page, 'quran/reciting', { isMain: true });
  await goToVerse(phone, 7);
  await captureScreen(page, 'quran/end-of-surah');
  await goToVerse(phone, 8);
  await captureScreen(page, 'quran/go-to-error');
  await page.keyboard.press('Escape');
  await phone.pressButton('Arrêter la lecture');
  await phone.openLink('quran/9');
  await captureScreen(page, 'quran/without-basmala');
  await phone.openLink('quran/2');
  await phone.pressButton('Garder hors ligne');
  await downloadPack(phone, 'Texte du Coran');
  await captureScreen(page, 'quran/packs', { isMain: true });
  await page.keyboard.press('Escape');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'quran/reader-offline');
});

for (const [sizeName, buttonName, pressCount] of [
  ['smallest', 'Diminuer', 1],
  ['largest', 'Augmenter', 4],
] as const) {
  test(`Marks at the ${sizeName} size`, async ({ phone, page }) => {
    await phone.launch();
    await phone.openLink('quran/1');
    await phone.pressButton('Affichage');
    for (let index = 0; index < pressCount; index += 1) {
      await phone.pressButton(buttonName);
    }
    await captureScreen(page, `quran/display-${sizeName}`, { isMain: true });
    await page.keyboard.press('Escape');
    for (const [surah, verse] of [
      [2, 255],
      [2, 282],
      [19, 12],
    ]) {
      await phone.openLink(`quran/${surah}/${verse}`);
      await expect(page.getByTestId(`verse-${verse}`)).toBeInViewport();
      await captureScreen(page, `quran/${sizeName}-${surah}-${verse}`);
    }
  });
}

test('Packs', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('downloads');
  await downloadPack(phone, 'Invocations');
  await captureScreen(page, 'quran/downloads', { isMain: true });
  await phone.pressButton('Récitation du Coran');
  await downloadPack(phone, 'Al-Baqara');
  await captureScreen(page, 'quran/recitation-downloads');
});
