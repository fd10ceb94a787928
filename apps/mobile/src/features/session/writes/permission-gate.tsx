import { ApiError } from '@potluck/contract/errors';
import type { EventAction } from '@potluck/domain/permissions';
import { MIN_TOUCH_TARGET } from '@potluck/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { Banner } from '../../../ui/feedback/banner';
import { useAnnouncement } from '../../../ui/feedback/use-announcement';
import { getErrorMessage } from '../errors/error-messages';
import { useEventPermissions } from '../reads/use-event-permissions';

/** Replaces a form's buttons with the reason while `action` is denied. The form keeps its values. */
export function PermissionGate({ action, children }: PropsWithChildren<{ action: EventAction }>) {
  const denial = useEventPermissions().checkPermission(action);
  const message =
    denial && getErrorMessage(new ApiError(denial, `action ${action} is not permitted`));
  useAnnouncement(message);
  if (!message) return children;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={message}
      style={{ minHeight: MIN_TOUCH_TARGET }}
    />
  );
}
