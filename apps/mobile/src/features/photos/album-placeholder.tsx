import type { PhotoList } from '@potluck/contract/photos';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/feedback/empty-state';
import type { QueryState } from '../session/reads/query-state';
import { QueryStateView } from '../session/reads/query-state-view';
import { useIsOnline } from '../session/use-is-online';
import { GRID_COLUMN_COUNT, useTileStyles } from './tile-styles';

const SKELETON_ROW_COUNT = 3;

function GridSkeleton() {
  const tileStyles = useTileStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
            <View key={rowIndex} style={tileStyles.cell}>
              <View style={tileStyles.tile} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The loading, failed, offline and empty states of the grid. */
export function AlbumPlaceholder({ query }: { query: QueryState<PhotoList> }) {
  const isOnline = useIsOnline();
  if (!isOnline && !query.data) {
    return (
      <EmptyState
        icon={Images}
        title="You can still add photos"
        message="They'll upload, and the album will load, when you're back online."
      />
    );
  }
  return (
    <QueryStateView query={query} loadingView={<GridSkeleton />}>
      {() => (
        <EmptyState
          icon={Images}
          title="No photos yet"
          message="Everyone's photos end up together here. Add the first ones."
        />
      )}
    </QueryStateView>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row' }, column: { flex: 1 } });
