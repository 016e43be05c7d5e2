import { downloadSeries, fetchSeries } from './support/downloads';
import { expect, test } from './support/fixtures';

const SERIES_TITLE = 'Les bases de la foi';

test('each failed file of a series is explained, then retried', async ({
  phone,
  page,
  backend,
}) => {
  const series = await fetchSeries(backend.apiUrl, SERIES_TITLE);
  const replies = [
    { contentType: 'text/html', body: '<html></html>' },
    { contentType: 'audio/mpeg', body: Buffer.alloc(1000) },
    { status: 404 },
  ];
  for (const [index, reply] of replies.entries()) {
    await page.route(
      `**${series.episodes[index].mediaUrl}`,
      (route) => route.fulfill(reply),
      { times: 1 },
    );
  }
  await phone.launch();
  await downloadSeries(phone, series);
  await expect(page.getByRole('alert')).toContainText(
    '3 téléchargements ont échoué. Le réseau a renvoyé autre chose',
  );
  await expect(page.getByText('Le fichier reçu est incomplet.')).toBeVisible();
  await expect(
    page.getByText('Ce fichier n’est plus disponible.'),
  ).toBeVisible();

  await phone.pressButton(`Réessayer le téléchargement : ${SERIES_TITLE}`);

  await expect(
    page.getByRole('button', { name: 'Supprimer le téléchargement' }),
  ).toHaveCount(1 + series.episodeCount);
});

test('a download opens from its list after a restart offline', async ({
  phone,
  page,
  backend,
}) => {
  const series = await fetchSeries(backend.apiUrl, SERIES_TITLE);
  const [episode] = series.episodes;
  await phone.launch();
  await downloadSeries(phone, series);
  await expect(
    page.getByRole('button', {
      name: `Supprimer le téléchargement : ${SERIES_TITLE}`,
    }),
  ).toBeVisible();
  await phone.setState({ isOnline: false });

  await phone.restart();
  await phone.openLink('downloads');
  await phone.pressButton(new RegExp(`^${episode.title}`));

  await expect(
    page.getByRole('heading', { name: episode.title }),
  ).toBeVisible();
});
