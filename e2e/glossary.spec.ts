import { expect, test } from './support/fixtures';

test('the glossary index shows the terms of a letter', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('glossary');

  await page.getByRole('radio', { name: 'T', exact: true }).click();

  await expect(page.getByText('Tafsīr', { exact: true })).toBeInViewport();
});
