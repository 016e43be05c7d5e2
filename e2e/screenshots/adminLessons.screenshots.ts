import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';

test('back office: series', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Cours' }).click();
  await expect(page.getByText('Apprendre la prière')).toBeVisible();
  await captureScreen(page, 'admin/series-list');
  await page.getByText('Apprendre la prière').click();
  await expect(page.getByText('Les heures de la prière')).toBeVisible();
  await captureScreen(page, 'admin/series-page');
  await page.getByRole('link', { name: 'Modifier la série' }).click();
  await captureScreen(page, 'admin/series-edit');
});

test('back office: episodes', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Cours' }).click();
  await page.getByText('Apprendre la prière').click();
  await page.getByRole('cell', { name: 'Vidéo' }).click();
  await expect(page.getByLabel('Aperçu du fichier')).toBeVisible();
  await captureScreen(page, 'admin/episode-edit');

  await page.goBack();
  await page.getByRole('link', { name: 'Nouvel épisode' }).click();
  const fileInput = page.locator('input[type=file][accept*=mp3]');
  await fileInput.setInputFiles('package.json');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'admin/episode-refused-file');
  await page.route('**/staff/media/recordings', () => undefined);
  await fileInput.setInputFiles('server/dev/media/priere-1.mp3');
  await captureScreen(page, 'admin/episode-uploading');
});
