import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Arabic', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('arabic');
  await captureScreen(page, 'arabic/alphabet');
  await phone.pressButton('Lettre Hāʾ');
  await captureScreen(page, 'arabic/letter');
  await phone.openLink('arabic/letters/10');
  await captureScreen(page, 'arabic/non-joining-letter');
  await phone.pressButton('Retour');
  await page.getByText('Vocabulaire').click();
  await captureScreen(page, 'arabic/lists');
  await phone.pressButton(/Salutations/);
  await captureScreen(page, 'arabic/words');
  await phone.pressButton('Réviser avec les cartes');
  await captureScreen(page, 'arabic/card-front');
  await phone.pressButton(/voir la traduction/);
  await captureScreen(page, 'arabic/card-back');
  await phone.pressButton('À revoir');
  for (let index = 0; index < 16; index += 1) {
    await phone.pressButton('Je savais');
  }
  await captureScreen(page, 'arabic/review-summary');
});
