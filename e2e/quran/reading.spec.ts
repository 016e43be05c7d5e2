import { expect, test } from '../support/fixtures';
import { downloadPack, expectVerseAtTop, goToVerse } from '../support/quran';

test('acceptance 9: surah 2 reads offline from the text pack, and its audio is available online', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openTab('Plus');
  await phone.pressButton('Téléchargements');
  await downloadPack(phone, 'Texte du Coran');
  await phone.waitUntilStored(/completed.{0,40}quran_text/);
  await phone.setState({ isOnline: false });
  await phone.restart();

  await phone.openTab('Religion');
  await phone.pressButton('Coran');
  await phone.pressButton('Al-Baqara');

  await expect(
    page.getByText('Récitation · Disponible en ligne'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Disponible en ligne\s: Al-Baqara$/ }),
  ).toBeVisible();
  // The list is virtualized: a tall window renders the verses in a few pages.
  await page.setViewportSize({ width: 1200, height: 6000 });
  let nextNumber = 1;
  while (nextNumber <= 286) {
    await expect(page.getByTestId(`verse-${nextNumber}`)).toBeVisible();
    nextNumber = await page.evaluate((firstNumber) => {
      const findRow = (number) =>
        document.querySelector(`[data-testid="verse-${number}"]`);
      const arabicThenFrench = /[ء-ي].*[a-z]/s;
      let number = firstNumber;
      while (arabicThenFrench.test(findRow(number)?.textContent ?? '')) {
        number += 1;
      }
      findRow(number - 1).scrollIntoView({ block: 'center' });
      return number;
    }, nextNumber);
  }
  expect(nextNumber).toBe(287);
});

test('going to verse 255 lands on it, and reading resumes there after a restart', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('quran/2');

  await goToVerse(phone, 255);
  await expectVerseAtTop(page, 255);
  await phone.waitUntilStored(/verse\W+255/);
  await phone.restart();
  await phone.openLink('quran');
  await phone.pressButton('Reprendre la lecture');

  await expectVerseAtTop(page, 255);
});

test('a link to a verse lands on it', async ({ phone, page }) => {
  await phone.launch();

  for (const [surah, verse] of [
    [18, 10],
    [2, 283],
    [26, 200],
    [4, 12],
  ]) {
    await phone.openLink(`quran/${surah}/${verse}`);
    await expectVerseAtTop(page, verse);
  }
});

test('a larger text keeps the verse in view', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quran/2/255');
  await expectVerseAtTop(page, 255);

  await phone.pressButton('Affichage');
  await phone.pressButton('Augmenter');
  await phone.pressButton('Augmenter');

  await expectVerseAtTop(page, 255);
});

test('a larger system text keeps the verse in view', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('quran/2/255');
  await expectVerseAtTop(page, 255);

  await phone.setState({ fontScale: 2 });

  await expectVerseAtTop(page, 255);
});

test('a downloaded recitation plays offline, and the list follows it', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('quran/2/255');
  await phone.pressButton('Garder hors ligne');
  await downloadPack(phone, 'Récitation · Al-Baqara');
  await page.keyboard.press('Escape');
  await phone.setState({ isOnline: false });

  await phone.pressButton(/^Écouter\s: Al-Baqara$/);

  await expect(page.getByTestId('verse-256')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await expectVerseAtTop(page, 256);
});

test('the names, invocations and glossary open offline once their packs are there', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('downloads');
  await downloadPack(phone, 'Noms d’Allah');
  await downloadPack(phone, 'Invocations');
  await expect(page.getByText('Déjà sur ce téléphone')).toBeVisible();
  await phone.waitUntilStored(/completed.{0,40}invocations/);
  await phone.setState({ isOnline: false });
  await phone.restart();

  await phone.openLink('glossary');
  await page.getByRole('searchbox').fill('wudu');
  await expect(page.getByText(/wuḍū/i).first()).toBeVisible();
  await phone.openLink('invocations');
  await phone.pressButton(/matin/i);
  await expect(
    page.getByRole('button', { name: /^Écouter/ }).first(),
  ).toBeVisible();
  await phone.openLink('names/1');
  await page
    .getByRole('button', { name: /^Écouter/ })
    .first()
    .click();
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);
});
