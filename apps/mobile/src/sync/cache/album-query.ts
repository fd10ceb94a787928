import type { PhotoListUpdate } from '@potluck/contract/photos';
import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api-client';
import { buildQueryKey } from './query-keys';

/** The whole album. A refetch transfers only the new photos unless a cached one has changed. */
export function buildAlbumQuery(apiClient: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: buildQueryKey('listPhotos', { params: { eventId } }),
    // Structural sharing compares by index, so it would copy every photo that a new one displaces.
    structuralSharing: false,
    async queryFn({ client, queryKey }): Promise<PhotoListUpdate> {
      const { photos: cachedPhotos = [], syncToken } =
        client.getQueryData<PhotoListUpdate>(queryKey) ?? {};
      const update = await apiClient.callApi('listPhotos', {
        params: { eventId },
        query: { syncToken },
      });
      return update.isIncremental
        ? { ...update, photos: [...update.photos, ...cachedPhotos] }
        : update;
    },
  });
}
