import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Bookmarks', async ({ phone, page, backend, request }) => {
  const getItems = async (path: string) =>
    (await (await request.get(`${backend.apiUrl}${path}`)).json()).items;
  const guideItems = await getItems('/guide');
  const [occasion] = await getItems('/invocations');
  const [{ id: seriesId }] = await getItems('/lessons');
  const series = await request.get(`${backend.apiUrl}/lessons/${seriesId}`);
  const [episode] = (await series.json()).episodes;
  await phone.launch();
  await phone.openLink('bookmarks');
  await captureScreen(page, 'bookmarks/empty');

  for (const link of [
    `lessons/${seriesId}/${episode.id}`,
    `guide/${guideItems.find(({ type }) => type === 'illustrated').id}`,
    `guide/${guideItems.find(({ type }) => type === 'reminder').id}`,
    `invocations/${occasion.id}`,
    'quran/103',
  ]) {
    await phone.openLink(link);
    await page
      .getByRole('button', { name: 'Ajouter aux favoris' })
      .first()
      .click();
  }
  await phone.openLink('bookmarks');
  await expect(page.getByText(/verset 1$/)).toBeVisible();
  await captureScreen(page, 'bookmarks/list');
});
