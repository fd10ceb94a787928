import type { EventDetail } from '@potluck/contract/event-detail';
import { isConfirmationDue, listScheduleDifferences } from '@potluck/domain/schedule-change';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Banner } from '../../ui/banner';
import { useErrorToast } from '../session/use-error-toast';
import { useApiMutation } from '../session/use-api-mutation';

/** Shows the viewer the latest change of time or location until they confirm it. */
export function ScheduleChangeBanner({ detail }: { detail: EventDetail }) {
  const { event, participants, viewerParticipantId } = detail;
  const { previousSchedule, scheduleRevision } = event;
  const confirmation = useApiMutation('confirmScheduleChange');
  const showError = useErrorToast();
  const viewer = participants.find(({ id }) => id === viewerParticipantId);
  if (!previousSchedule || !viewer || !isConfirmationDue(viewer, event) || confirmation.isPending)
    return null;

  const differences = listScheduleDifferences(previousSchedule, event);
  const lines = differences.flatMap(({ previousText, currentText }) => [
    `Now: ${currentText || 'to be decided'}`,
    ...(previousText ? [`Was: ${previousText}`] : []),
  ]);
  if (isConfirmationDue(viewer, { scheduleRevision: scheduleRevision - 1 })) {
    lines.push('There were earlier changes too, so check the details above.');
  }

  function confirmChange() {
    confirmation.mutate(
      { params: { eventId: event.id }, body: { scheduleRevision } },
      { onError: showError },
    );
  }

  return (
    <Banner
      icon={CalendarClock}
      title={`The ${differences.map(({ field }) => field).join(' and ')} changed`}
      message={lines.join('\n')}
      action={{ label: 'Got it', onPress: confirmChange }}
    />
  );
}
