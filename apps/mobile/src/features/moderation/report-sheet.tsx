import { yupResolver } from '@hookform/resolvers/yup';
import { createReportSchema, type CreateReportInput } from '@potluck/contract/moderation';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/controls/button';
import { FormTextField } from '../../ui/forms/form-text-field';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/use-toast';
import { getErrorMessage } from '../session/errors/error-messages';
import { useApiMutation } from '../session/writes/use-api-mutation';

export type ReportTarget = Pick<CreateReportInput, 'targetType' | 'targetId'>;

interface ReportSheetProps {
  eventId: string;
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ eventId, target, onClose }: ReportSheetProps) {
  const reportCreation = useApiMutation('createReport');
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(createReportSchema),
    defaultValues: { ...target, reason: '' },
  });

  function handleSuccess() {
    onClose();
    showToast('Report sent. Thank you.', { tone: 'success' });
  }

  const sendReport = handleSubmit((body) =>
    reportCreation.mutate({ params: { eventId }, body }, { onSuccess: handleSuccess }),
  );

  return (
    <Sheet
      title={`Report this ${target.targetType}`}
      subtitle="The people who run Potluck will take a look. Nobody in the event is told."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Send report" isLoading={reportCreation.isPending} onPress={sendReport} />
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label="What's wrong? (optional)"
        multiline
        characterLimit={MAX_TEXT_LENGTH.reportReason}
        error={reportCreation.error && getErrorMessage(reportCreation.error)}
      />
    </Sheet>
  );
}
