import type { Page } from '@playwright/test';

/** Lists the visible texts that a container or the screen's edge cuts, and the words that break across lines. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 3;
    /** A longer word is an address, which may break. */
    const WORD = /(?<![\p{L}@./])\p{L}{3,20}(?![\p{L}@/])/gu;

    function isClipped(element: Element): boolean {
      const text = element.getBoundingClientRect();
      const isScrolled = { x: false, y: false };
      for (
        let parent = element.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const box = parent.getBoundingClientRect();
        isScrolled.x ||= overflowX === 'auto' || overflowX === 'scroll';
        isScrolled.y ||= overflowY === 'auto' || overflowY === 'scroll';
        const excessX = Math.max(box.left - text.left, text.right - box.right);
        const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
        const { paddingLeft, paddingTop } = getComputedStyle(element);
        if (
          !isScrolled.x &&
          overflowX === 'hidden' &&
          excessX > TOLERANCE_PX + parseFloat(paddingLeft)
        )
          return true;
        if (
          !isScrolled.y &&
          overflowY === 'hidden' &&
          excessY > TOLERANCE_PX + parseFloat(paddingTop)
        )
          return true;
      }
      return false;
    }

    function listBrokenWords(element: Element): string[] {
      return [...element.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap((node) =>
          [...node.data.matchAll(WORD)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = new Set(
              [...range.getClientRects()].map(({ top }) => Math.round(top)),
            );
            return lineTops.size > 1 ? word : [];
          }),
        );
    }

    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) =>
        element.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }),
      )
      .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
      .flatMap((element) => [
        ...(isClipped(element)
          ? [`clipped: ${element.textContent.slice(0, 40)}`]
          : []),
        ...listBrokenWords(element).map((word) => `broken word: ${word}`),
      ]);
  });
}
