import { useDeviceAdapters } from '../../device/device-adapters';
import { useSession } from '../session/use-session';
import { updatePushRegistration } from './update-push-registration';

/**
 * Returns a function that shows the system's permission prompt to a signed-in user who has not yet
 * decided. Call it where the purpose is evident, such as after sending or accepting an invitation.
 */
export function usePushPermissionPrompt(): () => Promise<void> {
  const { push } = useDeviceAdapters();
  const { state } = useSession();

  return async function promptForPermission() {
    if (state.status !== 'signedIn' || (await push.getPermission()) !== 'undetermined') return;
    await push.requestPermission();
    void updatePushRegistration(push, state.syncClient);
  };
}
