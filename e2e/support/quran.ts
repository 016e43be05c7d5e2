import { expect, type Page } from '@playwright/test';
import type { Phone } from './createPhone';

const MAX_LANDING_ERROR_PX = 16;

export async function downloadPack(phone: Phone, title: string): Promise<void> {
  await phone.pressButton(`Télécharger : ${title}`);
  await expect(
    phone.page.getByRole('button', {
      name: `Supprimer le téléchargement : ${title}`,
    }),
  ).toBeVisible({ timeout: 30_000 });
}

export async function goToVerse(phone: Phone, number: number): Promise<void> {
  await phone.pressButton('aller à un autre verset');
  await phone.page.getByLabel('Numéro du verset').fill(String(number));
  await phone.pressButton('Y aller');
}

/** Waits until the verse starts right under the reader's toolbar, which names it. */
export async function expectVerseAtTop(
  page: Page,
  number: number,
): Promise<void> {
  const toolbar = page.locator(`[aria-label^="Verset ${number} sur"]`);
  await expect(async () => {
    const toolbarBox = await toolbar.boundingBox();
    const verseBox = await page.getByTestId(`verse-${number}`).boundingBox();
    if (!toolbarBox || !verseBox) throw new Error(`Verse ${number} is hidden`);
    expect(
      Math.abs(verseBox.y - toolbarBox.y - toolbarBox.height),
    ).toBeLessThan(MAX_LANDING_ERROR_PX);
  }).toPass({ intervals: [100], timeout: 10_000 });
}
