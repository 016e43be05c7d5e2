import { captureScreen } from '../support/captureScreen';
import type { Phone } from '../support/createPhone';
import { expect, test } from '../support/fixtures';
import { downloadPack, goToVerse } from '../support/quran';

async function setView(phone: Phone, name: string): Promise<void> {
  await phone.pressButton('Affichage');
  await phone.openTab(name);
  await closeSheet(phone);
}

async function closeSheet({ page }: Phone): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Indexes', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran');
  await expect(page.getByText(/Arabe et français/)).toBeVisible();
  await captureScreen(page, 'quran/list');
  await phone.pressButton('Rechercher');
  await page.getByRole('searchbox').fill('nas');
  await captureScreen(page, 'quran/search');
  await page.getByRole('searchbox').fill('zzzx');
  await captureScreen(page, 'quran/search-empty');
  await page.getByRole('searchbox').fill('baqara');
  await phone.setState({ isOnline: false });
  await phone.pressButton('Al-Baqara');
  await captureScreen(page, 'quran/reader-offline-without-pack');
  await setView(phone, 'Pages');
  await captureScreen(page, 'quran/page-offline-without-pack');
  await phone.openLink('quran/115');
  await captureScreen(page, 'quran/unknown-surah');
});

test('Reading plan', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('reading-plan');
  await captureScreen(page, 'quran/plan-empty');
  await phone.pressButton('Créer mon programme');
  await captureScreen(page, 'quran/plan-form');
  await page.getByRole('radio', { name: 'À une date choisie' }).click();
  await page.getByRole('switch', { name: 'Rappel quotidien' }).click();
  await phone.pressButton(/^Commencer$/);
  await captureScreen(page, 'quran/plan-form-error');
  await page.getByRole('radio', { name: 'En 30 jours' }).click();
  await page.getByLabel('Prochaine page à lire').fill('50');
  await phone.pressButton(/^Commencer$/);
  await phone.pressButton('Continuer page 50');
  await phone.pressButton('Page suivante');
  await captureScreen(page, 'quran/plan-reader');
  await phone.openLink('quran/18/24');
  await phone.waitUntilStored(/verse\W+24/);
  await phone.restart();
  await phone.openLink('quran');
  await phone.openTab('Juz');
  await captureScreen(page, 'quran/plan');
});

test('Verse view', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran/78');
  await phone.pressButton(/favoris\s: Verset 1$/);
  await captureScreen(page, 'quran/reader');
  await phone.openLink('quran/1');
  await phone.pressButton('Affichage');
  await page.getByRole('switch', { name: 'Phonétique' }).click();
  await captureScreen(page, 'quran/display');
  await closeSheet(phone);
  await phone.pressButton('Louange à Allah');
  await captureScreen(page, 'quran/verse-actions');
  await phone.pressButton('Répéter');
  await page.getByRole('radio', { name: 'En boucle' }).last().click();
  await captureScreen(page, 'quran/learning-form');
  await phone.pressButton('Commencer');
  await phone.pressButton('Masquer le texte');
  await phone.pressButton('Verset 2 masqué');
  await captureScreen(page, 'quran/learning');
  await setView(phone, 'Pages');
  await captureScreen(page, 'quran/learning-page');
  await setView(phone, 'Versets');
  await phone.pressButton('Quitter l’apprentissage');
  await goToVerse(phone, 7);
  await captureScreen(page, 'quran/end-of-surah');
  await goToVerse(phone, 8);
  await captureScreen(page, 'quran/go-to-error');
  await closeSheet(phone);
  await phone.openLink('quran/32/15');
  await captureScreen(page, 'quran/prostration');
  await phone.pressButton('Garder hors ligne');
  await captureScreen(page, 'quran/packs');
  await closeSheet(phone);
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'quran/reader-offline');
});

test('Page view', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran/78');
  await setView(phone, 'Pages');
  await captureScreen(page, 'quran/page');
  await page.getByTestId('verse-78:8').click();
  await captureScreen(page, 'quran/page-selected');
  for (const [name, link] of [
    ['long-verse', '2/282'],
    ['prostration', '96/19'],
    ['surah-inside', '18'],
    ['last', '112'],
  ]) {
    await phone.openLink(`quran/${link}`);
    await captureScreen(page, `quran/page-${name}`);
  }
});

for (const [sizeName, buttonName, pressCount] of [
  ['smallest', 'Diminuer', 1],
  ['largest', 'Augmenter', 4],
] as const) {
  test(`The ${sizeName} size`, async ({ phone, page }) => {
    await phone.launch();
    await phone.openLink('quran/1');
    await phone.pressButton('Affichage');
    for (let index = 0; index < pressCount; index += 1) {
      await phone.pressButton(buttonName);
    }
    await closeSheet(phone);
    await captureScreen(page, `quran/${sizeName}-1`);
    await phone.openLink('quran/2/255');
    await expect(page.getByTestId('verse-255')).toBeInViewport();
    await captureScreen(page, `quran/${sizeName}-2-255`);
    await setView(phone, 'Pages');
    await phone.openLink('quran/2/256');
    await captureScreen(page, `quran/${sizeName}-page`);
  });
}

test('Packs', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('downloads');
  await downloadPack(phone, 'Invocations');
  await captureScreen(page, 'quran/downloads');
  await phone.pressButton('Récitation du Coran');
  await downloadPack(phone, 'Al-Baqara');
  await captureScreen(page, 'quran/recitation-downloads');
});
