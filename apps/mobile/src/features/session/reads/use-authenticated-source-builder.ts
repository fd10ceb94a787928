import { useCallback } from 'react';
import { useApiClient } from '../use-api-client';

export interface AuthenticatedSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns a function that adds the server's address and the viewer's credentials to an API path. */
export function useAuthenticatedSourceBuilder(): (path: string) => AuthenticatedSource {
  const apiClient = useApiClient();
  return useCallback(
    (path) => {
      const headers = apiClient.getHeaders();
      // With `headers`, even empty ones, expo-image in a browser fetches a blob instead of using <img>.
      return { uri: apiClient.buildUrl(path), ...(headers.authorization && { headers }) };
    },
    [apiClient],
  );
}
