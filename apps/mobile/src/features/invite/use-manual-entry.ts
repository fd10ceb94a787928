import { useForm } from 'react-hook-form';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/field-error-message';
import { SKIP_REASON_MESSAGES } from './skip-reason-messages';
import type { InviteeSelection } from './use-invitee-selection';

export type ManualEntry = ReturnType<typeof useManualEntry>;

/** The form for one guest. It is validated by the rules that imported rows pass through. */
export function useManualEntry(selection: InviteeSelection) {
  const { control, getValues, reset, setError, clearErrors, setFocus, formState } = useForm({
    defaultValues: { contactName: '', phoneInput: '' },
  });

  /** Returns `false`, and shows the reason beside the field, when the guest cannot be added. */
  function submitEntry(): boolean {
    const { contactName, phoneInput } = getValues();
    const [skippedRow] = selection.addRows([
      { contactName: contactName.trim(), phoneInput: phoneInput.trim() },
    ]);
    if (skippedRow) {
      setError(
        skippedRow.skipReason === 'duplicateName' ? 'contactName' : 'phoneInput',
        {
          type: USER_MESSAGE_ERROR_TYPE,
          message: SKIP_REASON_MESSAGES[skippedRow.skipReason],
        },
        { shouldFocus: true },
      );
    } else {
      reset();
    }
    return !skippedRow;
  }

  return {
    control,
    clearErrors,
    setFocus,
    submitEntry,
    hasText: formState.isDirty,
    prefillEntry: (contactName: string, phoneInput: string) =>
      reset({ contactName, phoneInput }, { keepDefaultValues: true }),
  };
}
