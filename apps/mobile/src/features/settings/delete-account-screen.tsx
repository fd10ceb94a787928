import type { EventSummary } from '@potluck/contract/events';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../ui/controls/button';
import { SkeletonList } from '../../ui/feedback/skeleton';
import { Checkbox } from '../../ui/forms/checkbox';
import { FieldError } from '../../ui/forms/field';
import { FormScreen } from '../../ui/forms/form-screen';
import { Card } from '../../ui/layout/card';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useToast } from '../../ui/overlay/use-toast';
import { Text } from '../../ui/text';
import { getErrorMessage } from '../session/errors/error-messages';
import { QueryStateView } from '../session/reads/query-state-view';
import { useSession } from '../session/use-session';
import { HostedEventList } from './hosted-event-list';
import { useHostedEvents } from './use-hosted-events';

function describeDeletedData(hostedEvents: EventSummary[], shouldDeleteContent: boolean): string {
  const eventsText =
    hostedEvents.length > 1 ? `${hostedEvents.length} events` : hostedEvents[0]?.name;
  return [
    `Your account${eventsText ? ` and ${eventsText}` : ''} will be deleted.`,
    shouldDeleteContent && 'So will your messages and photos.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteAccountScreen() {
  const { deleteAccount } = useSession();
  const hostedEventsQuery = useHostedEvents();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount({ shouldDeleteContent }),
    onSuccess: () => showToast('Your account was deleted'),
  });

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: describeDeletedData(hostedEventsQuery.data ?? [], shouldDeleteContent),
      confirmLabel: 'Delete account',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <FormScreen
      header={<ScreenHeader title="Delete account" backHref="/settings" />}
      footer={
        <>
          <FieldError message={deletion.error && getErrorMessage(deletion.error)} />
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={!hostedEventsQuery.data}
            isLoading={deletion.isPending}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <Text>
        This removes your name, photo and phone number, takes you off every guest list, and frees up
        what you were bringing. Signing up again won&apos;t bring anything back.
      </Text>
      <Card>
        <Checkbox
          label="Also delete my messages and photos"
          description={`Otherwise they stay in other people's events, shown as “${FORMER_MEMBER_NAME}”.`}
          isChecked={shouldDeleteContent}
          onChange={setShouldDeleteContent}
        />
      </Card>
      <QueryStateView query={hostedEventsQuery} loadingView={<SkeletonList rowCount={2} />}>
        {(events) => <HostedEventList events={events} />}
      </QueryStateView>
    </FormScreen>
  );
}
