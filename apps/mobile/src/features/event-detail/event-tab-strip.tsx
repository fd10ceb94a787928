import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { CountBadge } from '../../ui/feedback/badge';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { ConnectionBanner } from '../session/connection-banner';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { RejectedWrites } from '../session/writes/rejected-writes';
import { useEventHeader } from './event-header-context';

const TAB_LABELS = { guests: 'Guests', items: 'Items', chat: 'Chat', photos: 'Photos' };

interface EventTabProps {
  tabName: string;
  label: string;
  isSelected: boolean;
  unreadCount: number;
  onPress(tabName: string): void;
}

const EventTab = memo(function EventTab({
  tabName,
  label,
  isSelected,
  unreadCount,
  onPress,
}: EventTabProps) {
  const styles = useStyles();
  return (
    <Touchable
      shouldPressOnRelease
      role="tab"
      aria-selected={isSelected}
      feedback="highlight"
      onPress={() => onPress(tabName)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <CountBadge count={unreadCount} label={`${unreadCount} unread`} />
      {tabName === 'photos' && (
        <Text variant="small" color="textMuted">
          Beta
        </Text>
      )}
    </Touchable>
  );
});

/** The tabs, and below them the banners that every tab shows. */
export const EventTabStrip = memo(function EventTabStrip({ selectedTab }: { selectedTab: string }) {
  const styles = useStyles();
  const { selectTab, expandHeader } = useEventHeader();
  const unreadCount = useEventDetail().data?.viewer.unreadMessageCount ?? 0;
  const isChat = selectedTab === 'chat';
  return (
    <>
      <View role="tablist" style={styles.strip}>
        {Object.entries(TAB_LABELS).map(([tabName, label]) => (
          <EventTab
            key={tabName}
            tabName={tabName}
            label={label}
            isSelected={tabName === selectedTab}
            unreadCount={tabName === 'chat' && !isChat ? unreadCount : 0}
            onPress={tabName === selectedTab ? expandHeader : selectTab}
          />
        ))}
      </View>
      <ConnectionBanner message={isChat ? 'Waiting for connection' : undefined} />
      <RejectedWrites eventId={useEventId()} />
    </>
  );
});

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
  selectedTab: { borderColor: colors.accent },
}));
