import { findPhoneLikeTexts, type GuestListRow } from '@potluck/domain/guest-list/guest-list-row';
import { parseGuestList } from '@potluck/domain/guest-list/parse-guest-list';
import { useForm } from 'react-hook-form';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { SKIP_REASON_MESSAGES } from './skip-reason-messages';
import type { InviteeSelection } from './use-invitee-selection';

export type ManualEntry = ReturnType<typeof useManualEntry>;

export type EntryValues = Pick<GuestListRow, 'contactName' | 'phoneInput'>;

/** The form for one guest. It is validated by the rules that imported rows pass through. */
export function useManualEntry(
  selection: InviteeSelection,
  defaultValues: EntryValues = { contactName: '', phoneInput: '' },
) {
  const { control, getValues, reset, subscribe, setError, clearErrors, setFocus, formState } =
    useForm({ defaultValues });

  /** Returns `false`, and shows the reason beside the field, when the guest cannot be added. */
  function submitEntry(): boolean {
    const contactName = getValues('contactName').trim();
    const phoneInput = getValues('phoneInput').trim();
    // A number typed into the name field must not become a name that every guest sees.
    const hasPhoneInName = !phoneInput && findPhoneLikeTexts(contactName).length > 0;
    const [skippedRow] = selection.addRows(
      hasPhoneInName
        ? parseGuestList(contactName, selection.defaultRegion)
        : [{ contactName, phoneInput }],
    );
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
    reset,
    subscribe,
    clearErrors,
    setFocus,
    submitEntry,
    hasText: formState.isDirty,
    prefillEntry: (contactName: string, phoneInput: string) =>
      reset({ contactName, phoneInput }, { keepDefaultValues: true }),
  };
}
