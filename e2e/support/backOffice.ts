import { expect, type Page, type ViewportSize } from '@playwright/test';
import { testLogins } from '../../server/dev/testLogins';
import { phoneOptions } from './browserOptions';
import { test as base } from './fixtures';

export { expect };

const DESKTOP_VIEWPORT = { width: 1280, height: 960 };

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
  /** Opens the back office in a window of its own, desktop-sized by default. A null role stays on the sign-in page. */
  openBackOffice: (
    role?: StaffRole | null,
    viewport?: ViewportSize,
  ) => Promise<Page>;
}

/** The phone's fixtures, plus the back office. */
export const test = base.extend<BackOfficeFixtures>({
  openBackOffice: async ({ browser, backend, watchErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async (role = 'editor', viewport = DESKTOP_VIEWPORT) => {
      const page = await browser.newPage({ ...phoneOptions, viewport });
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

/** Makes the stored token one that the server does not know, as after its expiry. */
export async function expireSession(page: Page): Promise<void> {
  await page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key) ?? '{}') as object;
    localStorage.setItem(key, JSON.stringify({ ...session, token: 'expired' }));
  }, 'oulfa.staffSession');
}

/** Lets the next matching request reach the server, and drops its response. */
export async function loseNextResponse(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
