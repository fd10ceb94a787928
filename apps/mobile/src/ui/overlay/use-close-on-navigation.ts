import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * A modal covers every screen, and its own stays mounted when a push, a deep link or the browser's
 * history opens another.
 */
export function useCloseOnNavigation(onClose: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const closeModal = useEffectEvent(onClose);

  useEffect(() => {
    if (pathname !== initialPathname) closeModal();
  }, [pathname, initialPathname]);
}
