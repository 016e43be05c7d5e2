import { expect, test } from './support/fixtures';

test('the five sections open offline after one connection', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.waitUntilStored('Horaires, gestes et purification');
  await phone.setState({ isOnline: false });
  await phone.restart();

  for (const [path, expectedText] of [
    ['invocations', 'Le matin'],
    ['names', 'Ar-Raḥmān'],
    ['glossary', 'Adhān'],
    ['arabic', 'Alif'],
    ['quiz', 'La croyance'],
  ] as const) {
    await phone.openLink(path);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }
});
