import { endpoints, type EndpointName } from '@potluck/contract/endpoints';
import type { ResourceType } from '@potluck/contract/socket';
import type { Query, QueryKey } from '@tanstack/react-query';
import type { UntypedApiRequest } from '../api-client';

export type QueryName = EndpointName | 'messageHistory';

type QueryRequest = Pick<UntypedApiRequest, 'params' | 'query'>;

/** `null` means every change of every event. */
const RESOURCE_TYPES_BY_QUERY: Partial<Record<QueryName, ResourceType[] | null>> = {
  listEvents: null,
  listNotifications: null,
  getEvent: ['event', 'participants', 'items', 'messages', 'viewer'],
  messageHistory: ['messages', 'viewer'],
  listPhotos: ['photos', 'viewer'],
};
const DEFAULT_RESOURCE_TYPES: ResourceType[] = ['event', 'participants'];

export function buildQueryKey(
  queryName: QueryName,
  { params = {}, query = {} }: QueryRequest = {},
) {
  return [queryName, params, query] as const;
}

export function parseQueryKey(queryKey: QueryKey): { queryName: QueryName; eventId?: string } {
  const [queryName, params] = queryKey as [QueryName, QueryRequest['params']];
  return { queryName, eventId: params?.eventId };
}

/** Queries of the device, such as its contacts, are neither stored nor refreshed by the server. */
export function isServerQuery({ queryKey }: Query): boolean {
  const { queryName } = parseQueryKey(queryKey);
  return queryName in endpoints || queryName === 'messageHistory';
}

export function isQueryAffected(
  queryKey: QueryKey,
  changedEventId: string,
  changedResourceTypes: ResourceType[],
): boolean {
  const { queryName, eventId } = parseQueryKey(queryKey);
  const resourceTypes = RESOURCE_TYPES_BY_QUERY[queryName];
  if (resourceTypes === null) return true;
  return (
    eventId === changedEventId &&
    (resourceTypes ?? DEFAULT_RESOURCE_TYPES).some((type) => changedResourceTypes.includes(type))
  );
}
