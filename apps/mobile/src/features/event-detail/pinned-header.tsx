import type { EventHeader, EventViewer } from '@potluck/contract/event-detail';
import { formatEventStart } from '@potluck/domain/event-time-format';
import { memo } from 'react';
import { View } from 'react-native';
import { HideableView } from '../../ui/layout/hideable-view';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { createThemedStyles } from '../../ui/theme';
import { useNow } from '../session/use-now';
import { EventActions } from './event-actions';
import { useEventHeader } from './event-header-context';
import { EventTabStrip } from './event-tab-strip';
import { leaveEvent } from './leave-event';

interface TitleBarProps {
  event: EventHeader;
  principalType: EventViewer['principalType'];
}

const TitleBar = memo(function TitleBar({ event, principalType }: TitleBarProps) {
  const now = useNow();
  return (
    <ScreenHeader
      title={event.name}
      subtitle={event.status === 'cancelled' ? 'Cancelled' : formatEventStart(event, { now })}
      onBack={() => leaveEvent(principalType)}
      actions={<EventActions variant="plain" />}
    />
  );
});

/** Covers the top of a scrolled list, and is the chat's only header. */
export const PinnedHeader = memo(function PinnedHeader({
  activeTab,
  ...titleBarProps
}: TitleBarProps & { activeTab: string }) {
  const styles = useStyles();
  const { headerState, createLayoutHandler } = useEventHeader();
  const state = activeTab === 'chat' ? 'collapsed' : headerState;
  return (
    <View style={styles.container}>
      <HideableView
        isHidden={state === 'expanded'}
        style={styles.part}
        onLayout={createLayoutHandler('titleBar')}
      >
        <TitleBar {...titleBarProps} />
      </HideableView>
      <HideableView
        isHidden={state !== 'collapsed'}
        style={styles.part}
        onLayout={createLayoutHandler('tabStrip')}
      >
        <EventTabStrip selectedTab={activeTab} />
      </HideableView>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  part: { backgroundColor: colors.background },
}));
