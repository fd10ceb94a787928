import type { KeyboardEvent } from 'react';

/**
 * In a browser, arrow keys, Home and End move the focus within a radio group or tab list, and Tab
 * leaves it. Moving selects nothing: an RSVP notifies the host, and the Chat tab marks messages read.
 */
export function moveGroupFocus(event: KeyboardEvent<HTMLElement>): void {
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
  // With a modifier, an arrow key is the browser's Back or Forward.
  if (!group || event.altKey || event.ctrlKey || event.metaKey) return;
  const controls = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
  const index = controls.indexOf(event.currentTarget);
  const targetIndexes: Record<string, number | undefined> = {
    Home: 0,
    End: -1,
    ArrowLeft: index - 1,
    ArrowRight: index + 1,
    // On a tab these keys scroll the list.
    ...(group.role === 'radiogroup' && { ArrowUp: index - 1, ArrowDown: index + 1 }),
  };
  const targetIndex = targetIndexes[event.key];
  if (targetIndex !== undefined) {
    event.preventDefault();
    controls.at(targetIndex % controls.length)?.focus();
  } else if (event.key === 'Tab') {
    // The browser's default action then continues from this end of the group.
    controls.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}
