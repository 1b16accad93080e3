const MAX_CLICK_DISTANCE = 10;

/** A mouse drag ends in a click, which a finger's drag does not. This drops that click. */
export function ignoreClicksAfterDrag() {
  let pointerDownEvent = null;
  window.addEventListener('pointerdown', (event) => (pointerDownEvent = event), true);
  window.addEventListener('click', stopIfDragged, true);

  function stopIfDragged(event) {
    // `detail` is 0 for a click from the keyboard or a script.
    if (event.detail === 0 || !pointerDownEvent) return;
    const distance = Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y);
    if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }
}
