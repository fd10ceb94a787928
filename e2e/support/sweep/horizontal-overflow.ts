/**
 * Runs in the browser. The app's scroll views clip their content, so the document's width alone
 * does not reveal overflow. Ellipsized text and horizontal scroll views overflow by design.
 */
export function listHorizontalOverflows() {
  const { clientWidth, scrollWidth } = document.documentElement;

  function isOverflowIntended(element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    return (
      textOverflow === 'ellipsis' ||
      ['auto', 'scroll'].includes(overflowX) ||
      isOverflowIntended(element.parentElement)
    );
  }

  function isOutsideViewport(node) {
    const range = document.createRange();
    range.selectNode(node);
    const { left, right } = (node instanceof Element ? node : range).getBoundingClientRect();
    return left < -1 || right > clientWidth + 1;
  }

  const elements = [...document.body.querySelectorAll('*')].filter((element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  const overflows = [
    ...elements.filter((element) => element.matches('a, button, input, select, textarea, [role]')),
    ...elements
      // Text for screen readers is in a box of one pixel.
      .filter((element) => element.getBoundingClientRect().width > 1)
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text)),
  ]
    .filter((node) => isOutsideViewport(node) && !isOverflowIntended(node.parentElement))
    .map((node) => `${node.nodeName}: ${node.textContent}`);
  return scrollWidth > clientWidth ? [`scrollWidth ${scrollWidth}`, ...overflows] : overflows;
}
