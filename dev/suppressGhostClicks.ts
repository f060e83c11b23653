const findModal = (target: EventTarget | null): Element | null =>
  target instanceof Element ? target.closest('[aria-modal]') : null;

/**
 * A phone delivers a touch only to the view where it began. A browser also clicks whatever is under the finger when
 * it lifts, such as the sheet that a long press opened, or the seat behind a backdrop that has just closed.
 */
export const suppressGhostClicks = (): void =>
  window.addEventListener('touchend', (event) => {
    const [touch] = event.changedTouches;
    if (!touch || !event.cancelable) return;
    if (findModal(event.target) !== findModal(document.elementFromPoint(touch.clientX, touch.clientY)))
      event.preventDefault();
  });
