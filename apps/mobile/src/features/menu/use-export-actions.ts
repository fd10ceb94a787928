import { buildEndpointPath } from '@potluck/contract/endpoint';
import type { EventDetail } from '@potluck/contract/event-detail';
import { exportEndpoints } from '@potluck/contract/exports';
import { buildFileName } from '@potluck/domain/file-name';
import { hasFood } from '@potluck/domain/item';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import { downloadFile } from '../../device/files/download-file';
import { printPage } from '../../device/files/print-page';
import type { SheetAction } from '../../ui/overlay/action-sheet';
import { useToast } from '../../ui/overlay/use-toast';
import { useAuthenticatedSourceBuilder } from '../session/reads/use-authenticated-source-builder';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useIsOnline } from '../session/use-is-online';

const EXPORT_FAILED_MESSAGE = "Couldn't get that file. Check your connection and try again.";
const MIN_EXPORTED_PARTICIPANT_COUNT = 10;
const FILE_HANDLERS = { html: printPage, csv: downloadFile };

/** The entries for printing and exporting an event. A guest has none, nor has a small event without food. */
export function useExportActions({ event, items, participants }: EventDetail): SheetAction[] {
  const buildSource = useAuthenticatedSourceBuilder();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { isPermitted } = useEventPermissions();
  if (!isPermitted('viewPrivateGuestData')) return [];
  if (!hasFood(items) && participants.length < MIN_EXPORTED_PARTICIPANT_COUNT) return [];

  function showFailure() {
    showToast(EXPORT_FAILED_MESSAGE, { tone: 'danger' });
  }

  function openExport(
    endpointName: keyof typeof exportEndpoints,
    format: keyof typeof FILE_HANDLERS,
  ) {
    if (!isOnline) return showFailure();
    FILE_HANDLERS[format]({
      ...buildSource(buildEndpointPath(exportEndpoints[endpointName], { eventId: event.id })),
      fileName: buildFileName(event.name, format),
      mimeType: `text/${format}`,
    }).catch(showFailure);
  }

  const dishCardAction = {
    label: 'Print dish cards',
    description: 'Folded cards with the cook, diets and allergens',
    icon: Printer,
    onPress: () => openExport('getDishCards', 'html'),
  };
  return [
    ...(hasFood(items) ? [dishCardAction] : []),
    {
      label: 'Print checklist',
      description: 'Check off who and what has arrived',
      icon: ListChecks,
      onPress: () => openExport('getHostChecklist', 'html'),
    },
    {
      label: 'Export spreadsheet',
      description: 'Guests and what they bring, as a CSV file',
      icon: FileSpreadsheet,
      onPress: () => openExport('getCsvExport', 'csv'),
    },
  ];
}
