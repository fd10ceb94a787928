import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// iOS drops a presentation (a modal, the share sheet, a picker) that starts while a modal is being
// dismissed. An unmounted `Modal` reports no `onDismiss`, so the end of the dismissal is timed.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 150 : 0;

let dismissalEndTime = 0;

function getRemainingDismissalMs(): number {
  return Math.max(0, dismissalEndTime - performance.now());
}

/**
 * Runs `callback` once the modal that the caller has just closed is gone. In a browser the call is
 * synchronous, because file pickers and the clipboard need the user's activation.
 */
export function runAfterModalDismissal(callback: () => void): void {
  if (DISMISSAL_DURATION_MS === 0) return callback();
  // The dismissal starts only after the render that closes the modal, which can be slow.
  setTimeout(() => setTimeout(callback, getRemainingDismissalMs()), DISMISSAL_DURATION_MS);
}

/** Returns false while the previous modal is being dismissed. Unmounting starts a dismissal. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(DISMISSAL_DURATION_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setCanPresent(true), getRemainingDismissalMs());
    return () => {
      clearTimeout(timer);
      dismissalEndTime = performance.now() + DISMISSAL_DURATION_MS;
    };
  }, []);
  return canPresent;
}
