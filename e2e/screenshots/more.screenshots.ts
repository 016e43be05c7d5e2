import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Religion and More', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Religion');
  await captureScreen(page, 'religion/hub');
  await phone.pressButton('Zakat');
  await captureScreen(page, 'religion/coming-soon');
  await phone.pressButton('Compris');
  await phone.openTab('Plus');
  await captureScreen(page, 'more/visitor');
  await phone.pressButton('Notifications');
  await captureScreen(page, 'more/notifications');
});

test('Notifications refused', async ({ phone, page }) => {
  await phone.launch({ notificationPermission: 'denied' });
  await phone.openLink('notifications');
  await captureScreen(page, 'more/notifications-denied');
});

test('About', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('about');
  await captureScreen(page, 'more/about');
  await page.getByText('Logiciels libres').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more/about-sources');
  await phone.pressButton('Logiciels libres');
  await captureScreen(page, 'more/licenses');
  await phone.pressButton('async-storage');
  await captureScreen(page, 'more/license-text');
});
