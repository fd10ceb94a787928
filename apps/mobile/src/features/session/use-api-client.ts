import type { ApiClient } from '../../sync/api-client';
import { useSyncClient } from './sync-client-context';

export function useApiClient(): ApiClient {
  return useSyncClient().apiClient;
}
