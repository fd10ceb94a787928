import { SPACING } from '@potluck/theme/tokens';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConnectionError, isRejection } from '../../../sync/api-errors';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ErrorState } from '../../../ui/feedback/error-state';
import { SkeletonList } from '../../../ui/feedback/skeleton';
import { getErrorMessage } from '../errors/error-messages';
import type { QueryState } from './query-state';
import { useIsOnline } from '../use-is-online';

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  loadingView?: ReactNode;
  children(data: Data): ReactNode;
}

/** Cached data takes precedence over every other state. */
export function QueryStateView<Data>({ query, loadingView, children }: QueryStateViewProps<Data>) {
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();
  const retryQuery = () => void refetch();

  if (data !== undefined) return children(data);
  if (!isOnline || error instanceof ConnectionError) {
    return (
      <ErrorState title="No connection" message="This will load as soon as you're back online." />
    );
  }
  if (isRejection(error)) {
    return <EmptyState icon={Lock} title="Not available" message={getErrorMessage(error)} />;
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={retryQuery} />;
  if (loadingView !== undefined) return loadingView;
  return (
    <View style={{ padding: SPACING.lg }}>
      <SkeletonList />
    </View>
  );
}
