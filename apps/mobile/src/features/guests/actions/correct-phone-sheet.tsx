import { yupResolver } from '@hookform/resolvers/yup';
import type { Participant } from '@potluck/contract/event-detail';
import { correctPhoneSchema } from '@potluck/contract/invitations';
import { createInviteeDraft } from '@potluck/domain/guest-list/classify-guest-rows';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { USER_MESSAGE_ERROR_TYPE } from '../../../ui/forms/field-error-message';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { Sheet } from '../../../ui/overlay/sheet';
import { useToast } from '../../../ui/overlay/use-toast';
import { getErrorMessage } from '../../session/errors/error-messages';
import { PermissionGate } from '../../session/writes/permission-gate';
import { useApiMutation } from '../../session/writes/use-api-mutation';

const CORRECTION_WORDING = {
  title: 'Correct the number',
  subtitle:
    'This removes the old invitation, with its answer, items and links, and sends a new one.',
  submitLabel: 'Send new invitation',
};
const ADDITION_WORDING = {
  title: 'Add their number',
  subtitle: 'They get the invitation and any changes by text. Their answer and items stay.',
  submitLabel: 'Send invitation',
};

interface CorrectPhoneSheetProps {
  eventId: string;
  participant: Participant;
  onClose: () => void;
}

export function CorrectPhoneSheet({ eventId, participant, onClose }: CorrectPhoneSheetProps) {
  const correctionMutation = useApiMutation('correctParticipantPhone');
  const showToast = useToast();
  const phone = participant.phone ?? '';
  const { submitLabel, ...headings } = phone ? CORRECTION_WORDING : ADDITION_WORDING;
  // The mistyped number's owner may have replaced `displayName` with their own.
  const { displayName } = createInviteeDraft(
    { contactName: participant.contactName ?? participant.displayName },
    phone,
  );
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(correctPhoneSchema),
    defaultValues: phone
      ? { phone: formatPhoneNumber(phone), displayName }
      : { phone, displayName: participant.displayName },
  });

  const sendInvitation = handleSubmit(async (body) => {
    try {
      await correctionMutation.mutateAsync({
        params: { eventId, participantId: participant.id },
        body,
      });
      showToast('Invitation on its way', { tone: 'success' });
      onClose();
    } catch (error) {
      setError('phone', { type: USER_MESSAGE_ERROR_TYPE, message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      {...headings}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <PermissionGate action="inviteGuests">
          <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={sendInvitation} />
        </PermissionGate>
      }
    >
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        autoFocus
        inputMode="tel"
        autoComplete="off"
        errorMessages={{ required: 'Enter a phone number' }}
        onSubmitEditing={() => void sendInvitation()}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name that guests see"
        autoCapitalize="words"
        characterLimit={MAX_TEXT_LENGTH.displayName}
        onSubmitEditing={() => void sendInvitation()}
      />
    </Sheet>
  );
}
