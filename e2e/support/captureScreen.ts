import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { phoneOptions } from './browserOptions';

const OUTPUT_DIRECTORY = '.output/screenshots';
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Sheets and lists move from JavaScript, so the page exposes no animation to wait for. */
const SETTLE_DELAY_MS = 350;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

/** Gives the page a phone's status bar and home indicator. Call it before the app is launched. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A keyboard rule for web pages: on a phone, a screen reader scrolls any list.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** Saves `name`.png and checks roles, labels and contrast. `isMain` adds a picture at 320 points wide. */
export async function captureScreen(
  page: Page,
  name: string,
  { isMain = false } = {},
): Promise<void> {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);
  if (!isMain) return;
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}.narrow`);
  await page.setViewportSize(phoneOptions.viewport);
}
