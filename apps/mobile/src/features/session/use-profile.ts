import type { Profile } from '@potluck/contract/profile';
import { useApiQuery } from './use-api-query';
import { usePrincipal } from './use-principal';

/** `undefined` while signed out and for a link guest. */
export function useProfile(): Profile | undefined {
  const principal = usePrincipal();
  return useApiQuery('getProfile', {}, { enabled: principal?.type === 'session' }).data?.profile;
}
