import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Glossary', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.openLink('glossary');
  await captureScreen(page, 'glossary/offline');
  await phone.setState({ isOnline: true });
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'glossary/index');
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await captureScreen(page, 'glossary/initial');
  await page.getByRole('searchbox').fill('ablutions');
  await captureScreen(page, 'glossary/search');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'glossary/no-results');
});
