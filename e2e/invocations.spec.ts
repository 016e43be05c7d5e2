import { expect, test } from './support/fixtures';

test('a search result opens its occasion at the invocation', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('invocations');
  await page.getByRole('searchbox').fill('journee profitable');

  await phone.pressButton(/Une journée profitable/);

  await expect(
    page.getByRole('heading', { name: 'Une journée profitable' }),
  ).toBeInViewport();
});
