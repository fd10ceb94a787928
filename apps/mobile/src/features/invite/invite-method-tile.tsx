import { RADII, SPACING } from '@potluck/theme/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/images/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';

interface InviteMethodTileProps {
  label: string;
  icon: IconComponent;
  isExpanded?: boolean;
  onPress: () => void;
}

export function InviteMethodTile({ label, icon, isExpanded, onPress }: InviteMethodTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[styles.tile, isExpanded && styles.expanded]}
      onPress={onPress}
    >
      <Icon icon={icon} size={22} color="accent" />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
