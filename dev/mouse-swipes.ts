const MAX_CLICK_DISTANCE = 10;

/** Makes a mouse drag behave like a swipe on a phone: it neither drags an image out of the page nor ends in a click. */
export function enableMouseSwipes(): void {
  let startPoint = { x: 0, y: 0 };

  function cancelClickAfterDrag(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
    if (!isKeyboardClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  addEventListener('dragstart', (event) => event.preventDefault());
  addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), { capture: true });
  addEventListener('click', cancelClickAfterDrag, { capture: true });
}
