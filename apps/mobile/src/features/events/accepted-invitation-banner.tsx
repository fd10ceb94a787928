import type { EventSummary } from '@potluck/contract/events';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import { Banner } from '../../ui/feedback/banner';
import { useAnnouncement } from '../../ui/feedback/use-announcement';

const TITLE = "You're going";
const MESSAGE = 'Bringing anyone?';

interface AcceptedInvitationBannerProps {
  event: EventSummary;
  onDismiss: () => void;
}

/** The invitation card has no field for the party, which the host needs for the headcount. */
export function AcceptedInvitationBanner({ event, onDismiss }: AcceptedInvitationBannerProps) {
  useAnnouncement(`${TITLE}. ${MESSAGE}`);
  return (
    <Banner
      tone="success"
      title={TITLE}
      message={MESSAGE}
      action={{
        label: 'Add them',
        accessibilityLabel: `Add them to ${event.name}`,
        onPress: () => router.push(`/events/${event.id}/guests`),
      }}
      onDismiss={onDismiss}
      style={{ marginHorizontal: SPACING.lg, marginVertical: SPACING.sm }}
    />
  );
}
