import {
  checkPermission,
  type EventAction,
  type PermissionDenial,
} from '@potluck/domain/permissions';
import { useMemo } from 'react';
import { useEventDetail } from './use-event-detail';
import { useNow } from '../use-now';

export interface EventPermissions {
  checkPermission(action: EventAction): PermissionDenial | null;
  isPermitted(action: EventAction): boolean;
}

/** Every action is denied until the event has loaded. */
export function useEventPermissions(): EventPermissions {
  const { viewer, event } = useEventDetail().data ?? {};
  const now = useNow();
  return useMemo(() => {
    const findDenial = (action: EventAction) =>
      viewer && event ? checkPermission(action, { subject: viewer, event, now }) : 'FORBIDDEN';
    return { checkPermission: findDenial, isPermitted: (action) => findDenial(action) === null };
  }, [viewer, event, now]);
}
