import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { runAfterModalDismissal } from './modal-transition';

/**
 * A modal covers every screen, and its own stays mounted when a push, a deep link or the browser's
 * history opens another. Stacked modals close from the top down: iOS leaves a modal on screen,
 * blocking all touches, when it is dismissed together with the one that it presents.
 */
export function useCloseOnNavigation(onClose: () => void, { isCovered = false } = {}): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const handledPathnameRef = useRef(pathname);
  const wasCoveredRef = useRef(isCovered);
  const closeModal = useEffectEvent(onClose);

  useEffect(() => {
    const wasCovered = wasCoveredRef.current;
    wasCoveredRef.current = isCovered;
    if (isCovered || pathname === handledPathnameRef.current) return;
    handledPathnameRef.current = pathname;
    if (pathname === initialPathname) return;
    if (wasCovered) runAfterModalDismissal(() => closeModal());
    else closeModal();
  }, [pathname, initialPathname, isCovered]);
}
