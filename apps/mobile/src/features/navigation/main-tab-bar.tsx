import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@potluck/theme/tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/images/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { useTabSelection } from './tab-navigator';

const TABS = [
  { routeName: 'index', label: 'Events', icon: CalendarDays },
  { routeName: 'memories', label: 'Memories', icon: Images },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

interface MainTabProps {
  routeName: string;
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onSelect(routeName: string): void;
}

const MainTab = memo(function MainTab({
  routeName,
  label,
  icon,
  isSelected,
  onSelect,
}: MainTabProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      shouldPressOnRelease
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(routeName)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={22} color={color} />
      </View>
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
});

export function MainTabBar() {
  const { activeTab, selectTab } = useTabSelection();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <MainTab
            key={tab.routeName}
            {...tab}
            isSelected={tab.routeName === activeTab}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm, outlineOffset: -3 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentSurface },
}));
