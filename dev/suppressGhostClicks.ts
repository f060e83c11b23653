const SHEET_SELECTOR = '[aria-modal]';

/**
 * A phone delivers a touch only to the view where it began. A browser also clicks whatever is under the finger when
 * it lifts, such as the sheet that a long press opened, or the seat behind a backdrop that has just closed.
 */
export const suppressGhostClicks = (): void =>
  window.addEventListener('touchend', (event) => {
    const touchedSheet = (event.target as Element).closest(SHEET_SELECTOR);
    if (event.cancelable && touchedSheet !== document.querySelector(SHEET_SELECTOR)) event.preventDefault();
  });
