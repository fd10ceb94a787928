import type { EndpointName } from '@potluck/contract/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiArguments, ApiResponse, UntypedApiRequest } from '../../../sync/api-client';
import { buildApiQuery } from '../../../sync/cache/api-query';
import { useApiClient } from '../use-api-client';

/** A read that is stored on the device and refetched whenever the server may have changed it. */
export function useApiQuery<Name extends EndpointName>(
  endpointName: Name,
  ...[request, options]: ApiArguments<
    Name,
    { enabled?: boolean; staleTime?: number; subscribed?: boolean }
  >
): UseQueryResult<ApiResponse<Name>> {
  const apiClient = useApiClient();
  return useQuery({
    ...buildApiQuery(apiClient, endpointName, request as UntypedApiRequest | undefined),
    ...options,
  });
}
