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
  await captureScreen(page, 'downloads/empty', { isMain: true });

  await downloadSeries(phone, faith);
  await phone.openLink('downloads');
  await expect(page.getByText(/attente|%/)).toHaveCount(0);
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/list', { isMain: true });

  await page.route(`**${prayer.episodes[1].mediaUrl}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html></html>' }),
  );
  await page.route(`**${prayer.episodes[2].mediaUrl}`, () => undefined);
  await downloadSeries(phone, prayer);
  await captureScreen(page, 'downloads/series-in-progress');
  await phone.openLink('downloads');
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/queue', { isMain: true });

  await page.getByRole('switch', { name: 'Wi-Fi uniquement' }).click();
  await phone.setState({ isUnmetered: false });
  await scrollToEpisodes(page);
  await captureScreen(page, 'downloads/waiting-for-wifi');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'downloads/offline');
  await phone.pressButton(`Supprimer le téléchargement : ${prayer.title}`);
  await captureScreen(page, 'downloads/remove');
});
