import { test as base, expect, type Page } from '@playwright/test';
import { phoneOptions } from './browserOptions';
import { emulateSafeArea } from './captureScreen';
import { createPhone, type Phone } from './createPhone';
import { preventDoubleTaps } from './preventDoubleTaps';
import { startBackend, type Backend } from './startBackend';

export { expect };

/** Chromium logs each failed request, which offline and error scenarios cause on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface TestFixtures {
  /** Fails the test if a watched page logs an error or throws. */
  watchErrors: (page: Page) => void;
  phone: Phone;
  /** Another phone, with storage of its own. */
  addPhone: () => Promise<Phone>;
}

export const test = base.extend<TestFixtures, { backend: Backend }>({
  // Each worker has one server and database: a test creates the data that it changes.
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  watchErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide((page) => {
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
          errors.push(message.text());
        }
      });
    });
    expect(errors).toEqual([]);
  },
  phone: async ({ page, backend, watchErrors }, provide) => {
    watchErrors(page);
    await emulateSafeArea(page);
    await preventDoubleTaps(page);
    await provide(createPhone(page, backend.previewUrl));
  },
  addPhone: async ({ browser, backend, watchErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage(phoneOptions);
      pages.push(page);
      watchErrors(page);
      await preventDoubleTaps(page);
      return createPhone(page, backend.previewUrl);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
