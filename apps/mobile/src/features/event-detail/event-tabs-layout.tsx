import { formatEventStart } from '@potluck/domain/event-time-format';
import { Navigator, router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { EventDetailView } from '../../sync/outbox/views';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { useScreenTitle } from '../../ui/layout/use-screen-title';
import { createThemedStyles } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { RejectedWrites } from '../session/writes/rejected-writes';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useNow } from '../session/use-now';
import { EventActions } from './event-actions';
import { EventMenu } from './event-menu';
import { EventOverview } from './event-overview';
import { EventTabContext } from './event-tab-context';
import { EventTabStrip } from './event-tab-strip';
import { leaveEvent } from './leave-event';
import { useCollapsingHeader } from './use-collapsing-header';

export function EventTabsLayout() {
  const query = useEventDetail();
  return (
    <Navigator>
      <Screen>
        {!query.data && <ScreenHeader title="Event" backHref="/" />}
        <QueryStateView query={query}>{(detail) => <EventShell detail={detail} />}</QueryStateView>
      </Screen>
    </Navigator>
  );
}

function EventShell({ detail }: { detail: EventDetailView }) {
  const { event, viewer } = detail;
  const styles = useStyles();
  const now = useNow();
  const isMotionReduced = useReducedMotion();
  const { isPermitted } = useEventPermissions();
  const { state } = Navigator.useContext();
  const { headerState, tabStripHeight, list, createLayoutHandler, listBindings } =
    useCollapsingHeader();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [hasSwitchedTab, setHasSwitchedTab] = useState(false);
  // A list attaches during the first commit, and would discard a header that had mounted outside it.
  const isMounted = useDeferredValue(true, false);

  useScreenTitle(event.name);

  const activeTab = state.routes[state.index]?.name;
  const isChat = activeTab === 'chat';
  // The chat explains by itself that a guest who declined has left it.
  const hasTabs = isChat || isPermitted('viewGuestsAndItems');
  const isStripPinned = isChat || (hasTabs && headerState === 'collapsed');
  const isTitlePinned = isChat || (hasTabs && headerState !== 'expanded');

  function selectTab(tabName: string) {
    if (tabName === activeTab)
      return list?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    setHasSwitchedTab(true);
    router.replace(`/events/${event.id}/${tabName}`);
  }

  const actions = useMemo(
    () => (
      <EventActions
        variant={isTitlePinned ? 'plain' : 'secondary'}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
    ),
    [isTitlePinned],
  );
  // One tab switch renders the shell several times, as the list attaches and is measured.
  const overview = useMemo(
    () => <EventOverview detail={detail} actions={actions} isTitlePinned={isTitlePinned} />,
    [detail, actions, isTitlePinned],
  );
  const tabStrip = (
    <View onLayout={createLayoutHandler('tabStrip')}>
      {hasTabs && (
        <EventTabStrip
          activeTab={activeTab}
          unreadMessageCount={viewer.unreadMessageCount}
          shouldRestoreFocus={hasSwitchedTab}
          onSelect={selectTab}
        />
      )}
      <ConnectionBanner message={isChat ? 'Waiting for connection' : undefined} />
      <RejectedWrites eventId={event.id} />
    </View>
  );
  const header = (
    <>
      <View onLayout={createLayoutHandler('overview')}>{overview}</View>
      {isStripPinned ? <View key="spacer" style={{ height: tabStripHeight }} /> : tabStrip}
    </>
  );

  return (
    <View style={styles.viewport} onLayout={createLayoutHandler('viewport')}>
      {isTitlePinned && (
        <View style={list && styles.pinnedHeader}>
          <View onLayout={createLayoutHandler('titleBar')}>
            <ScreenHeader
              title={event.name}
              subtitle={
                event.status === 'cancelled' ? 'Cancelled' : formatEventStart(event, { now })
              }
              onBack={() => leaveEvent(viewer)}
              actions={actions}
            />
          </View>
          {isStripPinned && tabStrip}
        </View>
      )}
      {isMounted && !list && !isTitlePinned && (
        <ScreenScrollView
          style={styles.detachedHeader}
          contentContainerStyle={styles.detachedContent}
        >
          {header}
        </ScreenScrollView>
      )}
      <EventTabContext value={{ ...listBindings, header }}>
        {hasTabs && <Navigator.Slot />}
      </EventTabContext>
      <EventMenu detail={detail} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  pinnedHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  detachedHeader: { flexGrow: 0 },
  detachedContent: { paddingHorizontal: 0 },
}));
