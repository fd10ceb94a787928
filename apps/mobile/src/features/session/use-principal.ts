import type { Principal } from '@potluck/domain/principal';
import { useSyncClient } from './sync-client-context';

export function usePrincipal(): Principal | null {
  return useSyncClient().principal;
}
