import type { Locator, Page } from '@playwright/test';
import { expect, selectOption } from './backOffice';

export const CONVERSION_TIMEOUT_MS = 60_000;

export function getRecordingInput(page: Page): Locator {
  return page.getByRole('group', { name: 'Fichier audio' }).locator('input');
}

export function saveForm(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Enregistrer' }).click();
}

/** Publishes a student's series in the back office, and stays on its page. */
export async function publishSeries(page: Page, title: string): Promise<void> {
  await page.getByRole('menuitem', { name: 'Cours' }).click();
  await page.getByRole('link', { name: 'Nouvelle série' }).click();
  await page.getByRole('textbox', { name: 'Titre' }).fill(title);
  await page.getByRole('textbox', { name: 'Description' }).fill('Les rites.');
  await selectOption(page, 'Rôle de l’enseignant', 'Étudiant');
  await page.getByRole('textbox', { name: 'Qualité' }).fill('En master');
  await page.getByRole('radio', { name: 'Publiée' }).check();
  await saveForm(page);
}

/** Uploads and publishes an episode, from its series' page. */
export async function publishEpisode(
  page: Page,
  title: string,
  filePath: string,
  expectedSummary: string | RegExp = /^(Audio|Vidéo) · \d+\ss/,
): Promise<void> {
  await page.getByRole('link', { name: 'Nouvel épisode' }).click();
  await page.getByRole('textbox', { name: 'Titre' }).fill(title);
  await getRecordingInput(page).setInputFiles(filePath);
  await expect(page.getByText(expectedSummary)).toBeVisible({
    timeout: CONVERSION_TIMEOUT_MS,
  });
  await page.getByRole('radio', { name: 'Publié' }).check();
  await saveForm(page);
  await expect(page.getByRole('row', { name: title })).toBeVisible();
}
