import { createStaffApi } from './support/createStaffApi';
import { expect, test } from './support/fixtures';

/** Each revalidation ends by storing the manifest with its time. */
async function readStoredManifest(page) {
  const storage = await page.evaluate(() => window.preview.readStorage());
  return /"versions":.*?"fetchedAt":\d+/.exec(storage)[0];
}

test('a launch requests no content when nothing has changed', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.waitUntilStored('"versions"');
  const firstManifest = await readStoredManifest(page);
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/api\/(?!media|devices|push|quran\/surahs\/)/.test(pathname))
      paths.push(pathname);
  });

  await phone.restart();
  await expect.poll(() => readStoredManifest(page)).not.toBe(firstManifest);

  expect(paths).toEqual(['/api/manifest']);
});

test('a term that is corrected while the app is closed is right offline after one launch', async ({
  phone,
  page,
  backend,
}) => {
  const definition = 'Définition corrigée par la rédaction.';
  await phone.launch();
  await phone.waitUntilStored('"versions"');
  const appUrl = page.url();
  await page.goto(`${backend.apiUrl}/privacy`);
  const staffApi = await createStaffApi(backend.apiUrl);
  const [term] = (
    await (await staffApi.get('/staff/glossary-terms?sort=term')).json()
  ).items;
  await staffApi.put(`/staff/glossary-terms/${term.id}`, {
    data: { ...term, definition },
  });

  await page.goto(appUrl);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await phone.waitUntilStored(definition);
  await phone.setState({ isOnline: false });
  await phone.restart();
  await phone.openLink('glossary');

  await phone.scrollTo(page.getByText(definition));
});
