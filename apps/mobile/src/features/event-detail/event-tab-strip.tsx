import { SPACING } from '@potluck/theme/tokens';
import { Platform, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { CountBadge } from '../../ui/feedback/badge';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';

const TAB_LABELS = { guests: 'Guests', items: 'Items', chat: 'Chat', photos: 'Photos' };

interface EventTabStripProps {
  activeTab: string | undefined;
  unreadMessageCount: number;
  shouldRestoreFocus: boolean;
  onSelect: (tabName: string) => void;
}

/** The strip remounts inside each tab's list, and a browser then drops the keyboard focus. */
function restoreFocus(strip: View | null): void {
  if (
    Platform.OS === 'web' &&
    strip instanceof HTMLElement &&
    document.activeElement === document.body
  ) {
    strip.querySelector<HTMLElement>('[aria-selected=true]')?.focus({ preventScroll: true });
  }
}

export function EventTabStrip({
  activeTab,
  unreadMessageCount,
  shouldRestoreFocus,
  onSelect,
}: EventTabStripProps) {
  const styles = useStyles();
  return (
    <View ref={shouldRestoreFocus ? restoreFocus : undefined} role="tablist" style={styles.strip}>
      {Object.entries(TAB_LABELS).map(([tabName, label]) => {
        const isActive = tabName === activeTab;
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isActive}
            feedback="highlight"
            onPress={() => onSelect(tabName)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Text variant="bodyStrong" color={isActive ? 'text' : 'textMuted'}>
              {label}
            </Text>
            {tabName === 'chat' && !isActive && (
              <CountBadge count={unreadMessageCount} label={`${unreadMessageCount} unread`} />
            )}
            {tabName === 'photos' && (
              <Text variant="small" color="textMuted">
                Beta
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
    outlineOffset: -3,
  },
  activeTab: { borderColor: colors.accent },
}));
