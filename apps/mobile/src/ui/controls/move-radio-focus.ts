import type { KeyboardEvent } from 'react';

const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/**
 * In a browser, arrow keys move the focus within a radio group and Tab leaves it. Moving selects
 * nothing, because selecting an RSVP notifies the host.
 */
export function moveRadioFocus(event: KeyboardEvent<HTMLElement>): void {
  const group = event.currentTarget.closest('[role=radiogroup]');
  if (!group) return;
  const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]')];
  const step = ARROW_KEY_STEPS[event.key];
  if (step) {
    event.preventDefault();
    radios.at((radios.indexOf(event.currentTarget) + step) % radios.length)?.focus();
  } else if (event.key === 'Tab') {
    // The browser's default action then continues from this end of the group.
    radios.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}
