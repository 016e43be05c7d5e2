import {
  generateRecording,
  shouldSkipConversion,
} from '../../server/test/ffmpeg';
import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import {
  CONVERSION_TIMEOUT_MS,
  getRecordingInput,
  publishSeries,
} from '../support/lessonForms';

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
  const fileInput = getRecordingInput(page);
  await fileInput.setInputFiles('package.json');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'admin/episode-refused-file');
  await page.route('**/staff/media/recordings', () => undefined);
  await fileInput.setInputFiles('server/dev/media/priere-1.mp3');
  await captureScreen(page, 'admin/episode-uploading');
});

test('back office: many files', async ({ openBackOffice }) => {
  test.skip(shouldSkipConversion, 'ffmpeg is not installed');
  const short = await generateRecording(
    'a.opus',
    '-f lavfi -i sine=duration=4',
  );
  const long = await generateRecording(
    'b.wav',
    '-f lavfi -i sine=duration=900:sample_rate=8000',
  );
  const files = {
    '01 - Le sens du pèlerinage.opus': short,
    '02_les_jours_de_Mina.wav': long,
    '03 - Notes du cours.pdf': Buffer.from('%PDF-1.7'),
    'AUD-20270105-WA0004.wav': long,
  };
  const page = await openBackOffice();
  await publishSeries(page, 'Le pèlerinage');
  await page.getByLabel('Fichiers des épisodes').setInputFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'audio/ogg',
    })),
  );
  await expect(page.getByText(/Conversion · \d/)).toBeVisible({
    timeout: CONVERSION_TIMEOUT_MS,
  });
  await captureScreen(page, 'admin/episode-import');
  await page.getByRole('button', { name: 'Publier 3 épisodes' }).click();
  await page.getByRole('button', { name: 'Retirer 03' }).click();
  await expect(page.getByText('Bientôt publié').first()).toBeVisible();
  await captureScreen(page, 'admin/episode-import-converting');
  await page.getByText('Épisode 4').click();
  await expect(page.getByText('Vous pouvez enregistrer')).toBeVisible();
  await captureScreen(page, 'admin/episode-converting');
});
