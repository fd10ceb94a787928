import type { ReactNode } from 'react';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import type { QueryState } from '../session/reads/query-state';
import { QueryStateView } from '../session/reads/query-state-view';

/** A link is resolved on every visit, and its token stays out of the stored cache. */
export const LINK_QUERY_OPTIONS = { gcTime: 0, staleTime: Infinity };

/** The loading, offline or refused state of a link that has not been resolved. */
export function LinkStatusScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Invitation" backHref="/" />
      <QueryStateView query={query}>{() => null}</QueryStateView>
    </Screen>
  );
}
