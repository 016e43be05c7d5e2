import { expect, type Page } from '@playwright/test';
import { testLogins } from '../../server/dev/testLogins';
import { phoneOptions } from './browserOptions';
import { test as base } from './fixtures';

export { expect };

const desktopOptions = {
  ...phoneOptions,
  viewport: { width: 1280, height: 960 },
};

type StaffRole = 'editor' | 'scholar';

export async function submitSignInForm(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Mot de passe' }).fill(password);
  await page.getByRole('button', { name: 'Se connecter' }).click();
}

export async function selectOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

interface BackOfficeFixtures {
  /** Opens the back office in a desktop window of its own. A null role stays on the sign-in page. */
  openBackOffice: (role?: StaffRole | null) => Promise<Page>;
}

/** The phone's fixtures, plus the back office. */
export const test = base.extend<BackOfficeFixtures>({
  openBackOffice: async ({ browser, backend, watchErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async (role = 'editor') => {
      const page = await browser.newPage(desktopOptions);
      pages.push(page);
      watchErrors(page);
      await page.goto(`${backend.apiUrl}/admin/`);
      if (role) {
        await submitSignInForm(page, testLogins[role]);
        await expect(
          page.getByRole('button', { name: 'Profil' }),
        ).toBeVisible();
      }
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
