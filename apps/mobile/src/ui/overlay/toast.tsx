import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@potluck/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../feedback/use-announcement';
import { Icon } from '../images/icon';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { EntranceView } from './entrance-view';
import type { ToastMessage } from './overlay-context';

// On Android, a live region would repeat what `useAnnouncement` speaks.
const LIVE_REGION_MODE = Platform.OS === 'web' ? 'polite' : 'off';
// The height of an event's title bar and tab strip, whose controls stay visible.
const HEADER_CLEARANCE = 116;

/** Appears near the top, where no keyboard, tab bar or sheet covers it. Touches pass through it. */
export function Toast({ toast }: { toast: ToastMessage | undefined }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  // A live region announces only changes, so it stays mounted while empty.
  return (
    <View
      aria-live={LIVE_REGION_MODE}
      style={[styles.region, { top: insets.top + HEADER_CLEARANCE }]}
    >
      {toast && (
        <EntranceView
          key={toast.message}
          offset={-SPACING.xl}
          style={[styles.toast, toast.tone === 'danger' && styles.dangerToast]}
        >
          {toast.tone === 'success' && <Icon icon={CircleCheck} color="background" />}
          {toast.tone === 'danger' && <Icon icon={CircleAlert} color="background" />}
          <Text variant="captionStrong" color="background" style={styles.message}>
            {toast.message}
          </Text>
        </EntranceView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  region: {
    position: 'absolute',
    // The visible `Scene`, an earlier sibling in a browser, has a `zIndex` of 1.
    zIndex: 2,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  dangerToast: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
