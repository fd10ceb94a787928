import type { Profile } from '@potluck/contract/profile';
import { useSyncClient } from '../sync-client-context';
import { useApiQuery } from './use-api-query';

/** `undefined` while signed out and for a link guest. */
export function useProfile(): Profile | undefined {
  const { principal } = useSyncClient();
  return useApiQuery('getProfile', {}, { enabled: principal?.type === 'session' }).data?.profile;
}
