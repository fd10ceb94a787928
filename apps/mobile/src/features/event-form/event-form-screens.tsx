// The three screens are one module, so that the wizard stays out of the browser's first chunk.
import type { EventDetail } from '@potluck/contract/event-detail';
import { suggestRepeatStart } from '@potluck/domain/event-start-suggestion';
import { convertToLocalDateTime } from '@potluck/domain/event-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '../../ui/navigate-back';
import { useToast } from '../../ui/overlay/use-toast';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { CopyOptions } from './copy-options';
import { NEW_EVENT_DRAFT_NAME } from './event-draft';
import type { EventFormValues } from './event-form-schema';
import {
  buildEventFields,
  convertToFormValues,
  createEmptyFormValues,
  pickChangedFields,
  shiftEnd,
} from './event-form-values';
import { EventPermissionGuard } from './event-permission-guard';
import { EventWizard } from './event-wizard';
import { STEP_INDEXES } from './steps/wizard-steps';
import type { SaveAttempt } from './use-event-wizard';

/** With `sourceEventId`, the new event is a copy of that one. */
function useNewEventSaver(sourceEventId?: string) {
  const creation = useApiMutation('createEvent');
  const copy = useApiMutation('copyEvent');
  const update = useApiMutation('updateEvent');

  return async function saveEvent(values: EventFormValues, { localId, wasSubmitted }: SaveAttempt) {
    const { participantIds, shouldCopyItems, shouldSendSms } = values;
    const body = { id: localId, ...buildEventFields(values) };
    await (sourceEventId
      ? copy.mutateAsync({
          params: { eventId: sourceEventId },
          body: { ...body, participantIds, shouldCopyItems, shouldSendSms },
        })
      : creation.mutateAsync({ body }));
    // A request whose response was lost may have created the event with earlier values.
    if (wasSubmitted) await update.mutateAsync({ params: { eventId: localId }, body });
  };
}

function openCopy(eventId: string, { participantIds = [] }: EventFormValues) {
  // Back from the copy leads to the Events tab, where it is listed, also when the source is past.
  router.dismissTo('/');
  router.push(`/events/${eventId}/${participantIds.length > 0 ? 'guests' : 'invite'}`);
}

export function CreateEventScreen() {
  const [initialValues] = useState(createEmptyFormValues);
  return (
    <EventWizard
      title="New event"
      exitHref="/"
      draftName={NEW_EVENT_DRAFT_NAME}
      initialValues={initialValues}
      saveEvent={useNewEventSaver()}
      onSaved={(eventId) => router.replace(`/events/${eventId}/invite`)}
    />
  );
}

export function EditEventScreen() {
  return (
    <EventPermissionGuard title="Edit event" action="editEvent">
      {(detail) => <EditEventWizard detail={detail} />}
    </EventPermissionGuard>
  );
}

function EditEventWizard({ detail: { event } }: { detail: EventDetail }) {
  const [initialValues] = useState(() => convertToFormValues(event));
  const initialFields = buildEventFields(initialValues);
  const update = useApiMutation('updateEvent');
  const showToast = useToast();
  const exitHref = `/events/${event.id}`;

  function saveChanges(values: EventFormValues) {
    const body = pickChangedFields(buildEventFields(values), initialFields);
    return update.mutateAsync({ params: { eventId: event.id }, body });
  }

  return (
    <EventWizard
      title="Edit event"
      isEditing
      exitHref={exitHref}
      draftName={`event-edit-${event.id}`}
      initialValues={initialValues}
      currentStartsAt={new Date(initialFields.startsAt)}
      saveEvent={saveChanges}
      onSaved={() => {
        showToast('Changes saved', { tone: 'success' });
        navigateBack(exitHref);
      }}
    />
  );
}

export function CopyEventScreen() {
  return (
    <EventPermissionGuard title="Host again" action="viewPrivateGuestData">
      {(detail) => <CopyEventWizard source={detail} />}
    </EventPermissionGuard>
  );
}

function CopyEventWizard({ source }: { source: EventDetail }) {
  const { event } = source;
  const [initialValues] = useState((): EventFormValues => {
    const values = convertToFormValues(event);
    const localNow = convertToLocalDateTime(new Date(), event.timeZone);
    const localStart = suggestRepeatStart(
      values.localStart,
      localNow,
      `${event.name} ${event.description}`,
    );
    return { ...values, localStart, localEnd: shiftEnd(values, localStart) };
  });

  return (
    <EventWizard
      title="Host again"
      exitHref={`/events/${event.id}`}
      draftName={`event-copy-${event.id}`}
      initialValues={initialValues}
      initialStepIndex={STEP_INDEXES.time}
      reviewOptions={<CopyOptions source={source} />}
      saveEvent={useNewEventSaver(event.id)}
      onSaved={openCopy}
    />
  );
}
