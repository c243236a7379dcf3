/** Returns the texts that leave the screen sideways, and the words too long for their line. */
export function findOverflowingTexts(page) {
  return page.evaluate(() => {
    function isInHorizontalScroller(element) {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      return (
        (overflowX === 'auto' && overflowY === 'hidden') ||
        isInHorizontalScroller(element.parentElement)
      );
    }

    function isOffScreen(element) {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
      return isOutside && !isInHorizontalScroller(element);
    }

    function hasBrokenWord(textNode) {
      return [...textNode.data.matchAll(/\p{L}+/gu)].some(match => {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        return new Set(lineTops).size > 1;
      });
    }

    return [...document.querySelectorAll('body :not([aria-hidden=true] *)')]
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .filter(node => isOffScreen(node.parentElement) || hasBrokenWord(node))
      .map(node => node.data);
  });
}

const CONTROL_SELECTOR =
  'a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';

/** Returns the name and size of each control narrower or shorter than `minSize` points. */
export function findSmallTargets(page, minSize) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minTargetSize) =>
        controls.flatMap(control => {
          // The row around a switch toggles it too.
          const target = control.role === 'switch' ? control.closest('[tabindex]') : control;
          const { width, height } = target.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < minTargetSize
            ? [`${name}: ${width}×${height}`]
            : [];
        }),
      minSize,
    );
}
