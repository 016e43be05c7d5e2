import {
  generateRecording,
  SAMPLES,
  shouldSkipConversion,
} from '../../server/test/ffmpeg';
import { expect, test } from '../support/backOffice';
import { fetchSeries } from '../support/downloads';
import { CONVERSION_TIMEOUT_MS, publishSeries } from '../support/lessonForms';

test.skip(shouldSkipConversion, 'ffmpeg is not installed');

const SERIES_TITLE = 'Depuis un téléphone';

async function createFiles() {
  const files = await Promise.all(
    Object.entries(SAMPLES).map(async ([fileName, argumentText], index) => ({
      name: `${index + 8} - ${fileName}`,
      mimeType: 'application/octet-stream',
      buffer: await generateRecording(fileName, argumentText),
    })),
  );
  return [
    ...files.reverse(),
    {
      name: '9 - notes.mp3',
      mimeType: 'audio/mpeg',
      buffer: Buffer.from('Notes'),
    },
  ];
}

test('the files of every kind that an editor drops on a series play on a phone', async ({
  openBackOffice,
  backend,
  phone,
}) => {
  test.slow();
  const page = await openBackOffice();

  await test.step('the editor corrects a title and publishes, although one file fails', async () => {
    await publishSeries(page, SERIES_TITLE);
    await page
      .getByLabel('Fichiers des épisodes')
      .setInputFiles(await createFiles());
    await page.getByLabel('Titre de 10 - recorder.aac').fill('Le dictaphone');
    await page
      .getByRole('button', { name: 'Publier 7 épisodes' })
      .click({ timeout: CONVERSION_TIMEOUT_MS });
    await expect(page.getByText('pas un enregistrement')).toBeVisible();
    await expect(
      page.getByRole('cell', { name: 'Publié', exact: true }),
    ).toHaveCount(7, { timeout: CONVERSION_TIMEOUT_MS });
  });

  const series = await fetchSeries(backend.apiUrl, SERIES_TITLE);
  expect(series.episodes.map(({ title }) => title)).toEqual([
    'Whatsapp',
    'Recorder',
    'Le dictaphone',
    'Lossless',
    'Iphone',
    'Part2',
    'Chroma444',
  ]);

  await phone.launch();
  for (const { title, mediaType, mediaUrl } of series.episodes) {
    await test.step(`${title} plays`, async () => {
      await phone.openLink(`lessons/${series.id}`);
      await phone.page
        .getByText(title, { exact: true })
        .locator('visible=true')
        .last()
        .click();
      const media =
        mediaType === 'video'
          ? phone.page.frameLocator('iframe').locator('video')
          : phone.page.locator('audio');
      await expect
        .poll(
          () =>
            media.evaluate((element) =>
              element.currentTime > 0 ? element.currentSrc : '',
            ),
          { intervals: [50] },
        )
        .toContain(mediaUrl);
      await phone.restart();
    });
  }
});
