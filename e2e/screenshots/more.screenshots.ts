import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Religion and More', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Religion');
  await captureScreen(page, 'religion/hub', { isMain: true });
  await phone.pressButton('Zakat');
  await captureScreen(page, 'religion/coming-soon');
  await phone.pressButton('Compris');
  await phone.openTab('Plus');
  await captureScreen(page, 'more/visitor', { isMain: true });
  await phone.pressButton('Notifications');
  await captureScreen(page, 'more/notifications', { isMain: true });
});
