import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/backOffice';
import { publishEpisode, publishSeries } from '../support/lessonForms';

const MEDIA_DIRECTORY = 'server/dev/media';

const getAudio = (page) => page.locator('audio');
const getVideo = (page) => page.frameLocator('iframe').locator('video');
const getMiniPlayer = (page) =>
  page.getByRole('region', { name: 'Lecture en cours' });
const getRemoveButton = (page, title) =>
  page.getByRole('button', {
    name: new RegExp(`^Supprimer le téléchargement.*${title}`),
  });
const getPositionSec = (media) =>
  media.evaluate((element) => element.currentTime);

async function waitUntilPast(media, positionSec) {
  await expect
    .poll(() => getPositionSec(media), { intervals: [100] })
    .toBeGreaterThan(positionSec);
}

/** Saves the test the time that the recording lasts. */
function seekTo(media, positionSec) {
  return media.evaluate((element, sec) => {
    element.currentTime = sec < 0 ? element.duration + sec : sec;
  }, positionSec);
}

/** The position at which `media` next starts to play. */
function waitForStartPosition(media) {
  return media.evaluate(
    (element) =>
      new Promise((resolve) =>
        element.addEventListener(
          'playing',
          () => resolve(element.currentTime),
          { once: true },
        ),
      ),
  );
}

async function openSeries(phone, title) {
  await phone.launch();
  await phone.openLink('lessons');
  await phone.pressButton(new RegExp(`^${title}`));
}

/** Opens a demo series whose episodes `getEpisodes` derives from its first one. */
async function openEditedSeries(phone, title, getEpisodes) {
  await phone.page.route('**/lessons/*', async (route) => {
    const series = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...series, episodes: getEpisodes(series.episodes[0]) },
    });
  });
  await openSeries(phone, title);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a visitor finds and plays a series that an editor uploaded', async ({
  openBackOffice,
  phone,
  page,
}) => {
  const backOffice = await openBackOffice();
  await publishSeries(backOffice, 'La purification');
  await publishEpisode(backOffice, 'L’eau', `${MEDIA_DIRECTORY}/priere-3.mp3`);
  await backOffice.close();

  await phone.launch();
  await phone.openLink('lessons');
  await phone.pressButton('Rechercher');
  await page.getByRole('searchbox').fill('PURIFICATION master');
  await phone.pressButton(/^La purification/);
  await phone.pressButton('Commencer la série');

  await waitUntilPast(getAudio(page), 0);
});

test('an episode resumes at the same position after a restart', async ({
  phone,
  page,
}) => {
  const audio = getAudio(page);
  await openSeries(phone, 'Les bases de la foi');
  await phone.pressButton('Commencer la série');
  await waitUntilPast(audio, 0);
  await phone.openTab('Plus');
  await seekTo(audio, 12);
  await waitUntilPast(audio, 12.5);
  await getMiniPlayer(page).getByRole('button', { name: 'Pause' }).click();
  await phone.waitUntilStored(/"positionSec":(1[2-9]|2\d)\./);
  const pausedSec = await getPositionSec(audio);

  await phone.restart();
  const startPosition = waitForStartPosition(audio);
  await getMiniPlayer(page).getByRole('button', { name: 'Écouter' }).click();

  expect(Math.abs((await startPosition) - pausedSec)).toBeLessThan(1);
});

test('a followed series plays offline from one episode to the next', async ({
  phone,
  page,
}) => {
  const audio = getAudio(page);
  await openSeries(phone, 'Les bases de la foi');
  await phone.setState({ isUnmetered: true });
  await page.getByRole('switch', { name: 'Suivre la série' }).click();
  await expect(getRemoveButton(page, 'Les bases de la foi')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.restart();
  await phone.openLink('lessons');
  await phone.pressButton(/^Les bases de la foi/);
  await phone.pressButton('Commencer la série');
  await waitUntilPast(audio, 0);

  await seekTo(audio, -0.5);

  await expect(getMiniPlayer(page)).toContainText('2. Les anges');
  await waitUntilPast(audio, 0);
});

test('a downloaded video plays offline', async ({ phone, page }) => {
  await openSeries(phone, 'Préparer le Ramadan');
  await phone.pressButton(/^Télécharger.*Préparer le Ramadan/);
  await phone.pressButton(/^Avec la vidéo/);
  await expect(getRemoveButton(page, 'Préparer le Ramadan')).toBeVisible();
  await phone.setState({ isOnline: false });

  await phone.pressButton('Commencer la série');

  await waitUntilPast(getVideo(page), 0);
  await expect(getVideo(page)).toHaveJSProperty('videoWidth', 960);
});

test('the downloaded sound of a video plays offline', async ({
  phone,
  page,
}) => {
  await openSeries(phone, 'Préparer le Ramadan');
  await phone.pressButton(/^Télécharger.*Préparer le Ramadan/);
  await phone.pressButton(/^Le son seul/);
  await expect(getRemoveButton(page, 'Préparer le Ramadan')).toBeVisible();
  await phone.setState({ isOnline: false });

  await phone.pressButton('Commencer la série');

  await waitUntilPast(getAudio(page), 0);
});

test('a stream that exhausts its buffer offline waits, then resumes where it stopped', async ({
  phone,
  page,
}) => {
  const audio = getAudio(page);
  const file = await readFile(`${MEDIA_DIRECTORY}/priere-1.mp3`);
  const bufferedBytes = 70_000;
  await openSeries(phone, 'Apprendre la prière');
  // Only the first 17 s arrive. Requests for the rest get no answer.
  await page.route('**/media/**', async (route) => {
    if (route.request().headers().range !== 'bytes=0-') return;
    await route.fulfill({
      status: 206,
      contentType: 'audio/mpeg',
      headers: {
        'Content-Range': `bytes 0-${bufferedBytes - 1}/${file.length}`,
      },
      body: file.subarray(0, bufferedBytes),
    });
  });
  await phone.pressButton('Commencer la série');
  await waitUntilPast(audio, 0);
  await seekTo(audio, 15);
  await waitUntilPast(audio, 15.2);

  await phone.setState({ isOnline: false });
  await expect(getMiniPlayer(page)).toContainText('En attente de connexion');
  const stalledSec = await getPositionSec(audio);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setState({ isOnline: true });

  await waitUntilPast(audio, stalledSec + 0.5);
  expect(await getPositionSec(audio)).toBeLessThan(stalledSec + 5);
  await expect(getMiniPlayer(page)).toContainText('1. Les conditions');
});

test('a title with markup stays text in the video page', async ({
  phone,
  page,
}) => {
  const title = `"L'aube" </script><img src=x> \\ \${1}`;
  await openEditedSeries(phone, 'Préparer le Ramadan', (episode) => [
    { ...episode, title },
  ]);

  await phone.pressButton('Commencer la série');

  await waitUntilPast(getVideo(page), 0);
  await expect(getVideo(page)).toHaveAttribute('aria-label', title);
  await expect(page.frameLocator('iframe').locator('img')).toHaveCount(0);
});

test('a 500-episode series renders only its visible rows', async ({
  phone,
  page,
}) => {
  await openEditedSeries(phone, 'Apprendre la prière', (episode) =>
    Array.from({ length: 500 }, (_, index) => ({
      ...episode,
      id: String(index),
      order: index + 1,
      title: `Leçon ${index + 1}`,
    })),
  );

  await phone.scrollTo(page.getByText('Leçon 40', { exact: true }));

  expect(await page.getByText(/^Leçon \d+$/).count()).toBeLessThan(40);
});
