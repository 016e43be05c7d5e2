import type { Page } from '@playwright/test';

/** The interval and the radius of `src/components/ui/doubleTap.ts`. */
const DOUBLE_TAP = { intervalMs: 400, radius: 24 };

/**
 * Playwright clicks faster than a person, so the app would ignore a click at the position of the
 * previous one. An element covers that position during the interval, and Playwright waits for it.
 * A touch is not covered, and can test a double tap.
 */
export async function preventDoubleTaps(page: Page): Promise<void> {
  await page.addInitScript(({ intervalMs, radius }) => {
    addEventListener(
      'click',
      ({ x, y, pointerType, target }) => {
        const isOnControl = (target as Element).closest(
          'button, [tabindex="0"]',
        );
        if (pointerType !== 'mouse' || !isOnControl) return;
        const cover = document.createElement('div');
        cover.style.cssText = `position: fixed; z-index: 100000; left: ${x - radius}px; top: ${y - radius}px; width: ${2 * radius}px; height: ${2 * radius}px`;
        document.body.append(cover);
        // An animation keeps real time when a test controls the page's clock.
        cover.animate([], intervalMs).onfinish = () => cover.remove();
      },
      true,
    );
  }, DOUBLE_TAP);
}
