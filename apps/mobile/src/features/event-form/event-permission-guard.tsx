import { ApiError } from '@potluck/contract/errors';
import type { EventDetail } from '@potluck/contract/event-detail';
import type { EventAction } from '@potluck/domain/permissions';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { getErrorMessage } from '../session/errors/error-messages';
import { QueryStateView } from '../session/reads/query-state-view';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { useEventPermissions } from '../session/reads/use-event-permissions';

interface EventPermissionGuardProps {
  title: string;
  action: EventAction;
  children(detail: EventDetail): ReactNode;
}

/** Renders `children` once the event has loaded and `action` is permitted, and else says why not. */
export function EventPermissionGuard({ title, action, children }: EventPermissionGuardProps) {
  const eventId = useEventId();
  const query = useEventDetail();
  const denial = useEventPermissions().checkPermission(action);
  if (!denial) return query.data && children(query.data);

  const message = getErrorMessage(new ApiError(denial, `action ${action} is not permitted`));
  return (
    <Screen>
      <ScreenHeader title={title} backHref={`/events/${eventId}`} />
      <QueryStateView query={query}>
        {() => <EmptyState icon={Lock} title="Not available" message={message} />}
      </QueryStateView>
    </Screen>
  );
}
