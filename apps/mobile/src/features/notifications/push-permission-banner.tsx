import { SPACING } from '@potluck/theme/tokens';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Linking } from 'react-native';
import { Banner } from '../../ui/feedback/banner';
import { usePushPermission } from './use-push-permission';
import { usePushPermissionPrompt } from './use-push-permission-prompt';

/** Renders nothing when push is on, or unavailable in this build. */
export function PushPermissionBanner() {
  const { permission, refreshPermission } = usePushPermission();
  const promptForPermission = usePushPermissionPrompt();
  if (permission !== 'undetermined' && permission !== 'denied') return null;

  return (
    <Banner
      tone="accent"
      icon={BellRing}
      title="Notifications are off"
      message="You may miss answers and chat."
      action={
        permission === 'denied'
          ? { label: 'Open Settings', onPress: () => void Linking.openSettings() }
          : {
              label: 'Turn on',
              accessibilityLabel: 'Turn on notifications',
              onPress: () => void promptForPermission().then(refreshPermission),
            }
      }
      style={{ marginBottom: SPACING.sm }}
    />
  );
}
