import type { WheelEvent } from 'react';

function isScrollContainer(element: Element): boolean {
  return (
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto'
  );
}

/** Lets the mouse wheel scroll the centred column from the empty margins beside it. */
export const SCREEN_MARGIN_PROPS = {
  onWheel({ target, currentTarget, ctrlKey, deltaY }: WheelEvent) {
    if (target !== currentTarget || ctrlKey) return;
    const centerElements = document.elementsFromPoint(
      window.innerWidth / 2,
      window.innerHeight / 2,
    );
    centerElements.find(isScrollContainer)?.scrollBy(0, deltaY);
  },
};
