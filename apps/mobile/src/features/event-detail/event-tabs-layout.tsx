import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDetailView } from '../../sync/outbox/views';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { useScreenTitle } from '../../ui/layout/use-screen-title';
import { TabNavigator, useTabSelection } from '../navigation/tab-navigator';
import { TabScenes } from '../navigation/tab-scenes';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { RejectedWrites } from '../session/writes/rejected-writes';
import { DeferredEventHeader } from './deferred-event-header';
import { EventHeaderContext } from './event-header-context';
import { EventMenu } from './event-menu';
import { EventOverview } from './event-overview';
import { PinnedHeader } from './pinned-header';
import { useCollapsingHeader } from './use-collapsing-header';
import { focusSelectedTabAfterPaint, useTabFocus } from './use-tab-focus';

const PRELOADED_TABS = ['items', 'chat', 'guests', 'photos'];

export function EventTabsLayout() {
  return (
    <TabNavigator backBehavior="none">
      <EventScreen />
    </TabNavigator>
  );
}

function EventScreen() {
  const query = useEventDetail();
  return (
    <Screen>
      {!query.data && <ScreenHeader title="Event" backHref="/" />}
      <QueryStateView query={query}>{(detail) => <EventShell detail={detail} />}</QueryStateView>
    </Screen>
  );
}

function EventShell({ detail }: { detail: EventDetailView }) {
  const { event, viewer } = detail;
  const { isPermitted } = useEventPermissions();
  const { activeTab, selectTab } = useTabSelection();
  const collapsingHeader = useCollapsingHeader(activeTab);
  const { headerState, pinnedHeight, createLayoutHandler } = collapsingHeader;
  // The menu stays mounted once opened, for the report form that may follow it.
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  const [isDescriptionExpanded, setIsDescriptionExpanded] = useState(false);
  const hasPainted = useDeferredValue(true, false);

  const isChat = activeTab === 'chat';
  // The chat explains by itself that a guest who declined has left it.
  const hasTabs = isChat || isPermitted('viewGuestsAndItems');
  const isTitlePinned = isChat || headerState !== 'expanded';

  useScreenTitle(event.name);
  useTabFocus(activeTab, headerState === 'collapsed');

  const selectAndFocusTab = useCallback(
    (tabName: string) => {
      selectTab(tabName);
      focusSelectedTabAfterPaint();
    },
    [selectTab],
  );

  const header = useMemo(
    () => ({
      ...collapsingHeader,
      isDescriptionExpanded,
      setIsDescriptionExpanded,
      selectTab: selectAndFocusTab,
      openMenu: () => setMenuState('open'),
    }),
    [collapsingHeader, isDescriptionExpanded, selectAndFocusTab],
  );

  return (
    <EventHeaderContext value={header}>
      <View style={styles.viewport} onLayout={createLayoutHandler('viewport')}>
        {hasTabs && (hasPainted || isTitlePinned) && (
          <DeferredEventHeader isHidden={!isTitlePinned}>
            <PinnedHeader
              event={event}
              principalType={viewer.principalType}
              activeTab={activeTab}
            />
          </DeferredEventHeader>
        )}
        {hasTabs ? (
          <TabScenes
            preloadedTabs={PRELOADED_TABS}
            wrapScene={(scene, { tabName, isActive }) => (
              <DeferredEventHeader isHidden={!isActive}>
                {tabName === 'chat' && <View style={{ height: pinnedHeight }} />}
                {scene}
              </DeferredEventHeader>
            )}
          />
        ) : (
          <ScreenScrollView contentContainerStyle={styles.overview}>
            <EventOverview detail={detail} />
            <ConnectionBanner />
            <RejectedWrites eventId={event.id} />
          </ScreenScrollView>
        )}
        {menuState !== 'unmounted' && (
          <EventMenu
            detail={detail}
            isOpen={menuState === 'open'}
            onClose={() => setMenuState('closed')}
          />
        )}
      </View>
    </EventHeaderContext>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, overview: { paddingHorizontal: 0 } });
