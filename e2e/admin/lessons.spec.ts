import { shouldSkipConversion } from '../../server/test/ffmpeg';
import { expect, test } from '../support/backOffice';
import { fetchSeries } from '../support/downloads';
import {
  getRecordingInput,
  publishEpisode,
  publishSeries,
  saveForm,
} from '../support/lessonForms';

const AUDIO_PATH = 'server/test/fixtures/audio.mp3';
const VIDEO_PATH = 'server/test/fixtures/video.mp4';
const UPLOAD_ROUTE = '**/staff/media/recordings';

async function openNewEpisodeForm(page) {
  await page.getByRole('menuitem', { name: 'Cours' }).click();
  await page.getByText('Les bases de la foi').click();
  await page.getByRole('link', { name: 'Nouvel épisode' }).click();
}

test('an editor uploads, publishes and reorders a series', async ({
  openBackOffice,
  backend,
}) => {
  test.skip(shouldSkipConversion, 'ffmpeg is not installed');
  const page = await openBackOffice();
  await publishSeries(page, 'Le pèlerinage');
  await publishEpisode(page, 'Le retour', AUDIO_PATH, 'Audio · 2 s');
  await publishEpisode(page, 'Le départ', VIDEO_PATH, 'Vidéo · 3 s');

  await page.getByRole('button', { name: 'Monter : Le départ' }).click();

  await expect(page.getByRole('row').nth(1)).toContainText('Le départ');
  expect(await fetchSeries(backend.apiUrl, 'Le pèlerinage')).toMatchObject({
    teacherRole: 'student',
    episodes: [
      { title: 'Le départ', mediaType: 'video' },
      { title: 'Le retour', mediaType: 'audio' },
    ],
  });
});

test('a file that is not a recording is refused beside its field', async ({
  openBackOffice,
}) => {
  test.skip(shouldSkipConversion, 'ffmpeg is not installed');
  const page = await openBackOffice();
  await openNewEpisodeForm(page);

  await getRecordingInput(page).setInputFiles({
    name: 'cours.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('<html></html>'),
  });

  await expect(page.getByRole('alert')).toHaveText(
    'Ce fichier n’est pas un enregistrement audio ou vidéo lisible.',
  );
});

test('an episode is not saved while its file is being sent', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await openNewEpisodeForm(page);
  await page.route(UPLOAD_ROUTE, () => undefined);
  await page.getByRole('textbox', { name: 'Titre' }).fill('Les anges');
  await getRecordingInput(page).setInputFiles(AUDIO_PATH);

  await saveForm(page);

  await expect(page.getByText('Attendez la fin de l’envoi.')).toBeVisible();
});

test('an upload fails after 15 s without progress', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await page.clock.install();
  await openNewEpisodeForm(page);
  await page.route(UPLOAD_ROUTE, () => undefined);
  await getRecordingInput(page).setInputFiles(AUDIO_PATH);
  await expect(page.getByText('Envoi · 0 %')).toBeVisible();

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText('ne répond pas');
});
