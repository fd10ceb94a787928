import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { IconButton } from '../../ui/controls/icon-button';
import { useEventId } from '../session/reads/use-event-id';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useEventHeader } from './event-header-context';

export function EventActions({ variant }: { variant: 'plain' | 'secondary' }) {
  const { openMenu } = useEventHeader();
  const eventId = useEventId();
  const { isPermitted } = useEventPermissions();
  return (
    <>
      {isPermitted('inviteGuests') && (
        <IconButton
          icon={Share}
          label="Share"
          variant={variant}
          onPress={() => router.push(`/events/${eventId}/share`)}
        />
      )}
      <IconButton icon={Ellipsis} label="Event options" variant={variant} onPress={openMenu} />
    </>
  );
}
