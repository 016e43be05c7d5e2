/**
 * Drops the second click of a double click on a button, which would otherwise repeat its action, or
 * reach the dialog or the page that the first click has opened.
 */
export function ignoreDoubleClicks(): void {
  let wasOnButton = false;
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail === 2 && wasOnButton) {
        event.preventDefault();
        event.stopPropagation();
        return;
      }
      wasOnButton = (event.target as Element).closest('button') !== null;
    },
    { capture: true },
  );
}
