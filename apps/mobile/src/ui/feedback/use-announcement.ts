import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on phones whenever it changes. Browsers announce the element's role instead. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
