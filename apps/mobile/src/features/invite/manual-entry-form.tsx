import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-text-field';
import type { ManualEntry } from './use-manual-entry';

export function ManualEntryForm({ manualEntry }: { manualEntry: ManualEntry }) {
  const { control, clearErrors, setFocus, submitEntry } = manualEntry;
  // The fields describe a friend, so autofill with the user's own details stays off.
  const fieldProps = {
    control,
    autoComplete: 'off',
    blurOnSubmit: false,
    onChangeText: () => clearErrors(),
  } as const;

  function addGuest() {
    if (submitEntry()) setFocus('contactName');
  }

  return (
    <Card>
      <FormTextField
        {...fieldProps}
        name="contactName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phoneInput')}
      />
      <FormTextField
        {...fieldProps}
        name="phoneInput"
        label="Phone number"
        hint="No number? Add them by name and answer for them."
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={addGuest}
      />
      <Button label="Add guest" variant="tonal" icon={Plus} onPress={addGuest} />
    </Card>
  );
}
