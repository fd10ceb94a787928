import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { ActivityList } from './activity-list';
import { useLatestNotifications } from './use-latest-notifications';

export function ActivityScreen() {
  const query = useLatestNotifications();
  return (
    <Screen>
      <ScreenHeader title="Activity" backHref="/" />
      <ConnectionBanner />
      <QueryStateView query={query}>
        {(latestPage) => <ActivityList latestPage={latestPage} onMarkedRead={query.refetch} />}
      </QueryStateView>
    </Screen>
  );
}
