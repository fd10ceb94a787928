/** `data` and `error` are both present when a refresh of cached data failed. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}
