import { buildEndpointPath } from '@potluck/contract/endpoint';
import type { EventHeader } from '@potluck/contract/event-detail';
import { eventEndpoints } from '@potluck/contract/events';
import { buildGoogleCalendarUrl } from '@potluck/domain/event-links';
import { buildFileName } from '@potluck/domain/file-name';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import { downloadFile } from '../../device/files/download-file';
import { ActionSheet } from '../../ui/overlay/action-sheet';
import { useOpenUrl } from '../../ui/use-open-url';
import { useAuthenticatedSourceBuilder } from '../session/reads/use-authenticated-source-builder';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useIsOnline } from '../session/use-is-online';

interface CalendarSheetProps {
  event: EventHeader;
  isOpen: boolean;
  onClose: () => void;
}

export function CalendarSheet({ event, ...sheetProps }: CalendarSheetProps) {
  const buildSource = useAuthenticatedSourceBuilder();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const showError = useErrorToast();

  function downloadCalendarFile() {
    const path = buildEndpointPath(eventEndpoints.getCalendarFile, { eventId: event.id });
    const fileName = buildFileName(event.name, 'ics');
    downloadFile({ ...buildSource(path), fileName, mimeType: 'text/calendar' }).catch(showError);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Add to calendar"
      actions={[
        {
          label: 'Google Calendar',
          icon: CalendarPlus,
          onPress: () => openUrl(buildGoogleCalendarUrl(event)),
        },
        {
          label: 'Calendar file',
          description: isOnline ? 'For Apple Calendar, Outlook and others' : 'Needs a connection',
          icon: Download,
          isDisabled: !isOnline,
          onPress: downloadCalendarFile,
        },
      ]}
    />
  );
}
