import { createStaffApi } from './support/createStaffApi';
import { downloadSeries, fetchSeries } from './support/downloads';
import { expect, test } from './support/fixtures';

const SERIES_TITLE = 'Les bases de la foi';

test('each failed file of a series is explained, then retried', async ({
  phone,
  page,
  backend,
}) => {
  const series = await fetchSeries(backend.apiUrl, SERIES_TITLE);
  const responses = [
    { contentType: 'text/html', body: '<html></html>' },
    { contentType: 'audio/mpeg', body: Buffer.alloc(1000) },
    { status: 404 },
  ];
  for (const [index, response] of responses.entries()) {
    await page.route(
      `**${series.episodes[index].mediaUrl}`,
      (route) => route.fulfill(response),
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

test('a replaced episode plays its old file offline, and offers the new one', async ({
  phone,
  page,
  backend,
}) => {
  const staffApi = await createStaffApi(backend.apiUrl);
  const { episodes } = await fetchSeries(backend.apiUrl, SERIES_TITLE);
  const [oldMediaId, newMediaId] = episodes.map(
    ({ mediaUrl }) => mediaUrl.split('/')[2],
  );
  const create = async (path, data) =>
    (
      await staffApi.post(path, { data: { ...data, status: 'published' } })
    ).json();
  const series = await create('/staff/lesson-series', {
    title: 'Le voisinage',
    description: 'Les droits du voisin.',
    teacherRole: 'imam',
    teacherTitle: 'Imam de quartier',
  });
  const episode = await create('/staff/lessons', {
    seriesId: series.id,
    title: 'Le salut',
    mediaId: oldMediaId,
  });
  await phone.launch();
  await downloadSeries(phone, series);
  await phone.waitUntilStored(/"completed"/);

  await staffApi.put(`/staff/lessons/${episode.id}`, {
    data: { ...episode, mediaId: newMediaId },
  });
  await phone.restart();
  await phone.openLink('downloads');
  await expect(page.getByText('Mise à jour disponible')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.pressButton(/^Le salut/);
  await phone.pressButton(/^Écouter$/);

  await expect(page.locator('audio')).toHaveAttribute('src', /^blob:/);
});
