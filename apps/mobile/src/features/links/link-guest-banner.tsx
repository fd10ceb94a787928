import type { EventDetail } from '@potluck/contract/event-detail';
import { router, usePathname } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { Banner } from '../../ui/feedback/banner';
import { useToast } from '../../ui/overlay/use-toast';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useSession } from '../session/use-session';
import { useAccountLinkOffer } from './use-account-link-offer';

/** Tells the holder of a personal link as whom they act, and leads to keeping it in an account. */
export function LinkGuestBanner({ detail }: { detail: EventDetail }) {
  const { viewer, viewerParticipantId: participantId, participants } = detail;
  const isSignedIn = useSession().state.status === 'signedIn';
  const returnTo = usePathname();
  const offerAccountLinks = useAccountLinkOffer();
  const showToast = useToast();
  const showError = useErrorToast();
  const guest = participants.find(({ id }) => id === participantId);
  if (viewer.principalType !== 'link' || !guest) return null;

  async function addToAccount() {
    if (await offerAccountLinks({ participantId })) return;
    showToast('This invitation belongs to another phone number. Sign in with that one to keep it.');
  }

  return (
    <Banner
      tone="accent"
      icon={Link}
      title={`You're here as ${guest.displayName}`}
      message={
        viewer.hasAccountActed
          ? 'Chat and photos need your account.'
          : 'Keep this event in your account.'
      }
      action={
        isSignedIn
          ? { label: 'Keep it', onPress: () => void addToAccount().catch(showError) }
          : {
              label: 'Sign in',
              onPress: () => router.push({ pathname: '/sign-in', params: { returnTo } }),
            }
      }
    />
  );
}
