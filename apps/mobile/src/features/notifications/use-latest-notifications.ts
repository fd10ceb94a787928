import { useIsFocused } from 'expo-router';
import { useApiQuery } from '../session/reads/use-api-query';

/**
 * The newest page. Every change of every event invalidates it, so it is fetched only while its
 * screen has focus, and again on each return: a chat notification follows its frame with a delay.
 */
export function useLatestNotifications() {
  return useApiQuery('listNotifications', { query: {} }, { enabled: useIsFocused(), staleTime: 0 });
}
