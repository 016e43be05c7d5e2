import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Invocations', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('invocations');
  await captureScreen(page, 'invocations/occasions');
  await phone.pressButton('Rappels des invocations');
  await page.getByRole('switch').click();
  await captureScreen(page, 'invocations/reminders');
  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('pardon');
  await captureScreen(page, 'invocations/search');
  await phone.pressButton(/^Demander pardon\s?Après la prière/);
  await phone.pressButton(/^Compter.*Demander pardon/);
  await captureScreen(page, 'invocations/counter');
  await phone.pressButton(/^Compter.*Demander pardon/);
  await phone.pressButton(/^Compter.*Demander pardon/);
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'invocations/offline');
});

test('One invocation at a time', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('invocations');
  await phone.pressButton(/^Le matin/);
  await captureScreen(page, 'invocations/morning');
  await phone.pressButton('Réciter une à une');
  await captureScreen(page, 'invocations/session-long-text');
  await phone.pressButton(/^Compter/);
  await phone.pressButton('Liste des invocations');
  await captureScreen(page, 'invocations/session-index');
  await phone.pressButton(/Se placer sous la protection/);
  await phone.pressButton(/^Compter/);
  await phone.pressButton(/^Compter/);
  await captureScreen(page, 'invocations/session');
  await phone.pressButton('Affichage');
  for (let step = 0; step < 4; step++) await phone.pressButton(/^Augmenter/);
  await captureScreen(page, 'invocations/session-display');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'invocations/session-largest-text');
});

test('A finished occasion', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('invocations');
  await phone.pressButton(/^Au réveil/);
  await phone.pressButton('Réciter une à une');
  for (let count = 0; count < 4; count++) await phone.pressButton(/^Compter/);
  await captureScreen(page, 'invocations/session-finished');
  await phone.pressButton('Terminer');
  await phone.pressButton('Retour');
  await captureScreen(page, 'invocations/occasions-progress');
});
