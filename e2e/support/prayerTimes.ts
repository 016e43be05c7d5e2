import { expect, type Page } from '@playwright/test';

/** Fills the location picker, which must be on screen. */
export async function searchPlace(
  page: Page,
  country: string,
  input: string,
): Promise<void> {
  await page.getByLabel('Pays', { exact: true }).click();
  await page.getByRole('dialog').getByText(country, { exact: true }).click();
  await page.getByRole('textbox', { name: /ville/i }).fill(input);
}

/** Returns the labels of today's six rows, such as "Fajr, 06:43". */
export async function readPrayerTimes(page: Page): Promise<string[]> {
  const rows = page.getByRole('group', { name: /^[^,]+, \d\d:\d\d/ });
  await rows.first().waitFor();
  return rows.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? ''),
  );
}

/** Fills "Comme ma mosquée" with the board of the Grande Mosquée de Paris on 11 January. */
export async function typeMosqueTimes(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Fajr' }).click();
  // Each complete time moves the focus to the next field.
  for (const digits of ['648', '1259', '1457', '1719', '1857']) {
    await page.locator('input:focus').fill(digits);
  }
}

/** Opens the sheet of Fajr's bell and chooses `mode`. A click is lost while the sheet slides in. */
export async function chooseFajrReminder(
  page: Page,
  mode: string,
): Promise<void> {
  await page.getByRole('button', { name: /^Rappel de Fajr/ }).click();
  await expect(() => page.getByRole('radio', { name: mode }).check()).toPass();
}
