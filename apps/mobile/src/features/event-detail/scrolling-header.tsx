import { memo } from 'react';
import { View } from 'react-native';
import { HideableView } from '../../ui/layout/hideable-view';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventHeader } from './event-header-context';
import { EventOverview } from './event-overview';
import { EventTabStrip } from './event-tab-strip';

/** The first part of the list of `tabName`. */
export const ScrollingHeader = memo(function ScrollingHeader({ tabName }: { tabName: string }) {
  const { data: detail } = useEventDetail();
  const { headerState, createLayoutHandler } = useEventHeader();
  return (
    <>
      <View onLayout={createLayoutHandler('overview')}>
        {detail && <EventOverview detail={detail} />}
      </View>
      <HideableView isHidden={headerState === 'collapsed'}>
        <EventTabStrip selectedTab={tabName} />
      </HideableView>
    </>
  );
});
