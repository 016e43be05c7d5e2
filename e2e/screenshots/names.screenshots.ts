import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Names of God', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('names');
  await captureScreen(page, 'names/list');
  await phone.pressButton('Tout écouter');
  await captureScreen(page, 'names/playing');
  await phone.restart();
  await phone.openLink('names/2');
  await captureScreen(page, 'names/detail');
  await phone.openLink('names/85');
  await captureScreen(page, 'names/long-name');
});
