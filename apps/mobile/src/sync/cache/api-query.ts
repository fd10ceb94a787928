import type { EndpointName } from '@potluck/contract/endpoints';
import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, UntypedApiRequest } from '../api-client';
import { buildQueryKey } from './query-keys';

export const UPCOMING_EVENTS_REQUEST = { query: { period: 'upcoming' } } as const;

export function buildApiQuery<Name extends EndpointName>(
  apiClient: ApiClient,
  endpointName: Name,
  request?: UntypedApiRequest,
) {
  return queryOptions({
    queryKey: buildQueryKey(endpointName, request),
    queryFn: () => apiClient.callEndpoint(endpointName, request),
  });
}
