const MAX_CLICK_DISTANCE = 8;

/** A browser ends a mouse drag with a click, which a finger's drag does not produce. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    event => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.pointerType === 'mouse' && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
