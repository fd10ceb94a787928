import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../ui/forms/form-text-field';
import { AvatarPicker } from '../photos/avatar-picker';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form, autoFocus }: { form: ProfileForm; autoFocus?: boolean }) {
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <>
      <AvatarPicker displayName={displayName} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        characterLimit={MAX_TEXT_LENGTH.displayName}
        errorMessages={{ required: 'Enter your name' }}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => form.saveProfile()}
      />
    </>
  );
}
