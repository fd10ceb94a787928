import type { EndpointName } from '@potluck/contract/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ApiRequest, ApiResponse, UntypedApiRequest } from '../../../sync/api-client';
import { useSyncClient } from '../sync-client-context';

type MutationRequest<Name extends EndpointName> =
  object extends ApiRequest<Name> ? ApiRequest<Name> | void : ApiRequest<Name>;

/** A write that needs the server now. It completes once the reads in use show its effect. */
export function useApiMutation<Name extends EndpointName>(endpointName: Name) {
  const syncClient = useSyncClient();
  return useMutation<ApiResponse<Name>, Error, MutationRequest<Name>>({
    mutationFn: (request) =>
      syncClient.sendMutation(endpointName, request as UntypedApiRequest | undefined),
  });
}
