import type { EventViewer } from '@potluck/contract/event-detail';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { navigateBack } from '../../ui/navigate-back';

/** In a browser, a link guest returns to the invitation page, which is outside the app's routes. */
export function leaveEvent(principalType: EventViewer['principalType']): void {
  const isBrowserLinkGuest = Platform.OS === 'web' && principalType === 'link';
  if (isBrowserLinkGuest && !router.canGoBack() && history.length > 1) history.back();
  else navigateBack('/');
}
