import { RADII, SPACING } from '@potluck/theme/tokens';
import { createThemedStyles } from '../../ui/theme';

export const GRID_COLUMN_COUNT = 3;
export const TILE_MARGIN = SPACING.xs / 2;

export const useTileStyles = createThemedStyles((colors) => ({
  cell: { width: '100%', aspectRatio: 1, padding: TILE_MARGIN },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
