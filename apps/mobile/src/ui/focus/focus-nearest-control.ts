export const DIALOG_SELECTOR = '[aria-modal]';
/** Excludes text fields, whose focus opens a touch screen's keyboard. */
const CONTROL_SELECTOR = 'button, a[href], [role][tabindex="0"]:not([role=none])';

export interface FocusPosition {
  /** The dialog or screen that a recovered focus must stay in. */
  scope: Element;
  /** Starts before the element. The browser moves it to where a removed ancestor was. */
  range: Range;
}

export function createFocusPosition(element: Element): FocusPosition {
  const range = new Range();
  range.setStartBefore(element);
  return { scope: element.closest(`${DIALOG_SELECTOR}, [role=main]`) ?? document.body, range };
}

function tryFocus(control: HTMLElement): boolean {
  if (!control.closest('[aria-hidden=true]')) control.focus({ preventScroll: true });
  return document.activeElement === control;
}

/** Searches outwards from `range`, in each ancestor first forwards and then backwards. */
export function focusNearestControl({ scope, range }: FocusPosition): void {
  let ancestor: Node | null = range.startContainer;
  for (; ancestor instanceof Element && scope.contains(ancestor); ancestor = ancestor.parentNode) {
    const controls = [...ancestor.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];
    const followingControls = controls.filter((control) => range.comparePoint(control, 0) > 0);
    if (followingControls.some(tryFocus) || controls.reverse().some(tryFocus)) return;
  }
}
