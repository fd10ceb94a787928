import { useDeviceAdapters } from '../../../device/device-adapters';
import { Banner } from '../../../ui/feedback/banner';
import { useErrorToast } from '../../session/errors/use-error-toast';
import type { ContactsStatus } from './use-contacts';

interface ContactsAccessBannerProps {
  status: ContactsStatus;
  onAccessChange: () => void;
}

export function ContactsAccessBanner({ status, onAccessChange }: ContactsAccessBannerProps) {
  const { contacts } = useDeviceAdapters();
  const showError = useErrorToast();
  switch (status) {
    case 'denied':
      return (
        <Banner
          message="To pick friends from your contacts, allow access in Settings."
          action={{
            label: 'Open Settings',
            onPress: () => void contacts.openSettings().then(onAccessChange, showError),
          }}
        />
      );
    case 'limited':
      return (
        <Banner
          message="Potluck sees only the contacts you shared."
          action={{
            label: 'Share more',
            onPress: () => void contacts.extendLimitedAccess().then(onAccessChange, showError),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          message="We couldn't read your contacts."
          action={{ label: 'Try again', onPress: onAccessChange }}
        />
      );
    default:
      return null;
  }
}
