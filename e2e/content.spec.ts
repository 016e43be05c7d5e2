import { createStaffApi } from './support/createStaffApi';
import { expect, test } from './support/fixtures';

test('a launch requests no content when nothing has changed', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.waitUntilStored('"versions"');
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/api\/(?!media|devices|push|quran\/surahs\/)/.test(pathname))
      paths.push(pathname);
  });

  await phone.restart();
  await page.waitForLoadState('networkidle');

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
