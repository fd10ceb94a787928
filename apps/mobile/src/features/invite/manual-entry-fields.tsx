import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/controls/button';
import { FormTextField } from '../../ui/forms/form-text-field';
import type { EntryValues, ManualEntry } from './use-manual-entry';

interface ManualEntryFieldsProps {
  manualEntry: ManualEntry;
  autoFocusedField?: keyof EntryValues;
  onAdded: () => void;
}

export function ManualEntryFields({
  manualEntry,
  autoFocusedField,
  onAdded,
}: ManualEntryFieldsProps) {
  const { control, clearErrors, setFocus, submitEntry } = manualEntry;
  // The fields describe a friend, so autofill with the user's own details stays off.
  const fieldProps = {
    control,
    autoComplete: 'off',
    blurOnSubmit: false,
    onChangeText: () => clearErrors(),
  } as const;

  function addGuest() {
    if (submitEntry()) onAdded();
  }

  return (
    <>
      <FormTextField
        {...fieldProps}
        name="contactName"
        label="Name"
        autoFocus={autoFocusedField === 'contactName'}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phoneInput')}
      />
      <FormTextField
        {...fieldProps}
        name="phoneInput"
        label="Phone number"
        autoFocus={autoFocusedField === 'phoneInput'}
        hint="No number? Add them by name and answer for them."
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={addGuest}
      />
      <Button label="Add guest" variant="tonal" icon={Plus} onPress={addGuest} />
    </>
  );
}
