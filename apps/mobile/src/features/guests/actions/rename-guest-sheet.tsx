import { yupResolver } from '@hookform/resolvers/yup';
import type { Participant } from '@potluck/contract/event-detail';
import { renameParticipantSchema } from '@potluck/contract/rsvp';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { Sheet } from '../../../ui/overlay/sheet';
import { getErrorMessage } from '../../session/errors/error-messages';
import { useApiMutation } from '../../session/writes/use-api-mutation';

interface RenameGuestSheetProps {
  eventId: string;
  participant: Participant;
  onClose: () => void;
}

export function RenameGuestSheet({ eventId, participant, onClose }: RenameGuestSheetProps) {
  const { mutate, isPending, error } = useApiMutation('renameParticipant');
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(renameParticipantSchema),
    defaultValues: { displayName: participant.displayName },
  });
  const saveName = handleSubmit((body) =>
    mutate({ params: { eventId, participantId: participant.id }, body }, { onSuccess: onClose }),
  );

  return (
    <Sheet
      title="Change name"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" isLoading={isPending} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name that guests see"
        autoFocus
        autoCapitalize="words"
        characterLimit={MAX_TEXT_LENGTH.displayName}
        errorMessages={{ required: 'Enter a name' }}
        error={error ? getErrorMessage(error) : undefined}
        onSubmitEditing={() => void saveName()}
      />
    </Sheet>
  );
}
