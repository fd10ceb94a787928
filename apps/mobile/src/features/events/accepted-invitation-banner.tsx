import type { EventSummary } from '@potluck/contract/events';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import { Banner } from '../../ui/feedback/banner';
import { useAnnouncement } from '../../ui/feedback/use-announcement';

interface AcceptedInvitationBannerProps {
  event: EventSummary;
  onDismiss: () => void;
}

/** The invitation card has no field for the party, which the host needs for the headcount. */
export function AcceptedInvitationBanner({ event, onDismiss }: AcceptedInvitationBannerProps) {
  const message = `Bringing anyone to ${event.name}?`;
  useAnnouncement(message);
  return (
    <Banner
      tone="success"
      message={message}
      action={{ label: 'Open event', onPress: () => router.push(`/events/${event.id}/guests`) }}
      onDismiss={onDismiss}
      style={{ marginHorizontal: SPACING.lg, marginVertical: SPACING.sm }}
    />
  );
}
