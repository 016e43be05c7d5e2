import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/domain/api/schemas';

/** The demo news are dated from the server's clock. This dates them from `time`, the page's clock. */
export async function shiftNewsDates(page: Page, time: string): Promise<void> {
  const shiftMs = Date.parse(time) - Date.now();
  const shiftDate = (date: string): string =>
    new Date(Date.parse(date) + shiftMs).toISOString();

  await page.route(/\/api\/news\?/, async (route) => {
    // Without the request's and the response's ETag, each launch fetches the news again.
    const response = await route.fetch({ headers: {} });
    const json = (await response.json()) as { items: Schemas['NewsItem'][] };
    for (const item of json.items) {
      item.publishedAt = shiftDate(item.publishedAt);
      if (item.collection) {
        item.collection.endDate = shiftDate(item.collection.endDate).slice(
          0,
          10,
        );
      }
    }
    await route.fulfill({ json });
  });
}
