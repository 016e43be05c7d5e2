import { captureScreen } from '../support/captureScreen';
import { downloadSeries, fetchSeries } from '../support/downloads';
import { expect, test } from '../support/fixtures';

function scrollToEpisodes(page) {
  return page
    .getByRole('heading', { name: 'Cours et guide' })
    .evaluate((heading) => heading.scrollIntoView());
}

test('Downloads', async ({ phone, page, backend }) => {
  const faith = await fetchSeries(backend.apiUrl, 'Les bases de la foi');
  const prayer = await fetchSeries(backend.apiUrl, 'Apprendre la prière');
  await phone.launch();
  await phone.openLink('downloads');
  await captureScreen(page, 'downloads/empty');

  await downloadSeries(phone, faith);
  await phone.openLink('downloads');
  await expect(page.getByText(/^3 éléments/)).toBeVisible();
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/list');

  await page.route(`**${prayer.episodes[1].mediaUrl}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html></html>' }),
  );
  await page.route(`**${prayer.episodes[2].mediaUrl}`, () => undefined);
  await downloadSeries(phone, prayer);
  await phone.pressButton(/^Avec la vidéo/);
  await captureScreen(page, 'downloads/series-in-progress');
  await phone.openLink('downloads');
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/queue');

  await phone.pressButton(/^Télécharger sans Wi-Fi/);
  await captureScreen(page, 'downloads/mobile-data');
  await page.getByRole('radio', { name: /^Jamais/ }).click();
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/waiting-for-wifi');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'downloads/offline');
  await phone.pressButton(`Supprimer le téléchargement : ${prayer.title}`);
  await captureScreen(page, 'downloads/remove');
});

test('Downloads with an update', async ({ phone, page, backend }) => {
  const faith = await fetchSeries(backend.apiUrl, 'Les bases de la foi');
  const [first, ...others] = faith.episodes;
  const oldEpisode = { ...first, mediaUrl: `${first.mediaUrl}?old` };
  await page.route(`**/lessons/${faith.id}`, (route) =>
    route.fulfill({ json: { ...faith, episodes: [oldEpisode, ...others] } }),
  );
  await phone.launch();
  await downloadSeries(phone, faith);
  await phone.waitUntilStored(/"completed"/);
  await page.unrouteAll();
  await phone.restart();
  await phone.openLink('downloads');
  await phone.scrollTo(page.getByText('Mise à jour disponible'));
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/update');
});

test('Downloads on a new server', async ({ phone, page }) => {
  await page.route('**/lessons', (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.route('**/quran/surahs', async (route) => {
    const { items } = await (await route.fetch()).json();
    const surahs = items.map((surah) => ({ ...surah, hasAudio: false }));
    await route.fulfill({ json: { items: surahs } });
  });
  await phone.launch();
  await phone.openLink('downloads');
  await expect(page.getByText('Déjà sur ce téléphone')).toBeVisible();
  await captureScreen(page, 'downloads/new-server');
});
