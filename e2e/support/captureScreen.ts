import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { phoneOptions } from './browserOptions';
import { findClippedTexts } from './findClippedTexts';

const OUTPUT_DIRECTORY = '.output/screenshots';
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
const LARGEST_FONT_SCALE = 2;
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

async function captureLayout(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  expect
    .soft([...new Set(await findClippedTexts(page))], `texts of ${name}`)
    .toEqual([]);
}

function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(
    (scale) => window.preview.device.setState({ fontScale: scale }),
    fontScale,
  );
}

/**
 * Saves `name`.png and checks roles, labels and contrast. A phone's page is also saved at
 * 320 points wide, and the app at 200% text size. No text of the app may be cut.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const isApp = await page.evaluate(() => 'preview' in window);
  const capture = isApp ? captureLayout : saveScreenshot;
  await capture(page, name);
  await checkAccessibility(page, name);

  const viewport = page.viewportSize() ?? phoneOptions.viewport;
  if (viewport.width > phoneOptions.viewport.width) return;
  await page.setViewportSize(NARROW_VIEWPORT);
  await capture(page, `${name}.narrow`);
  await page.setViewportSize(viewport);

  if (!isApp) return;
  await setFontScale(page, LARGEST_FONT_SCALE);
  await captureLayout(page, `${name}.large`);
  await setFontScale(page, 1);
}
