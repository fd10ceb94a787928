import UserPlus from 'lucide-react-native/icons/user-plus';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { InviteePicker } from './invitee-picker';

export function InviteScreen() {
  const eventId = useEventId();
  const detailQuery = useEventDetail();
  const { isPermitted } = useEventPermissions();
  return (
    <Screen>
      <ScreenHeader
        title="Invite"
        subtitle={detailQuery.data?.event.name}
        backHref={`/events/${eventId}/guests`}
      />
      <ConnectionBanner />
      <QueryStateView query={detailQuery}>
        {(detail) =>
          isPermitted('inviteGuests') ? (
            <InviteePicker detail={detail} />
          ) : (
            <EmptyState
              icon={UserPlus}
              title="You can't invite guests here"
              message="Hosts can invite guests until the event ends or is cancelled."
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}
