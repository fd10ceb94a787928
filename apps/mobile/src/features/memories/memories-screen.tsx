import { RADII, SPACING } from '@potluck/theme/tokens';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../ui/feedback/skeleton';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { VirtualList } from '../../ui/layout/virtual-list';
import { UploadStatus } from '../photos/upload/upload-status';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { useEventList } from '../session/reads/use-event-list';
import { FeaturedMemoryCard } from './featured-memory-card';
import { MemoriesEmptyState } from './memories-empty-state';
import { MemoryPair } from './memory-pair';
import { buildMemoryRows, type MemoryRow } from './memory-rows';
import { YearHeading } from './year-heading';

function renderRow({ item: row }: { item: MemoryRow }) {
  return (
    <View style={styles.row}>
      {row.type === 'year' && <YearHeading row={row} />}
      {row.type === 'featured' && <FeaturedMemoryCard event={row.event} />}
      {row.type === 'pair' && <MemoryPair events={row.events} />}
    </View>
  );
}

function MemoriesSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
      <Skeleton width={64} height={28} />
      <Skeleton height={360} radius={RADII.card} />
    </View>
  );
}

export function MemoriesScreen() {
  // The tab is mounted while hidden, when every chat message would fetch this list again.
  const query = useEventList('past', { enabled: useIsFocused() });
  const rows = useMemo(() => buildMemoryRows(query.data ?? []), [query.data]);
  return (
    <Screen>
      <ScreenHeader title="Memories" />
      <ConnectionBanner />
      <UploadStatus />
      <QueryStateView query={query} loadingView={<MemoriesSkeleton />}>
        {() =>
          rows.length === 0 ? (
            <ScreenScrollView contentContainerStyle={styles.emptyContent}>
              <MemoriesEmptyState />
            </ScreenScrollView>
          ) : (
            <VirtualList
              data={rows}
              renderItem={renderRow}
              keyExtractor={(row) => row.key}
              getItemType={(row) => row.type}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.listContent}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  listContent: { paddingBottom: SPACING.xl },
  emptyContent: { flexGrow: 1 },
});
