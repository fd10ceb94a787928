import { ApiError } from '@potluck/contract/errors';
import type { EventAction } from '@potluck/domain/permissions';
import type { PropsWithChildren } from 'react';
import { FieldError } from '../../../ui/forms/field';
import { getErrorMessage } from '../errors/error-messages';
import { useEventPermissions } from '../reads/use-event-permissions';

/** Replaces a form's buttons with the reason while `action` is denied. The form keeps its values. */
export function PermissionGate({ action, children }: PropsWithChildren<{ action: EventAction }>) {
  const denial = useEventPermissions().checkPermission(action);
  if (!denial) return children;
  const error = new ApiError(denial, `action ${action} is not permitted`);
  return <FieldError message={getErrorMessage(error)} />;
}
