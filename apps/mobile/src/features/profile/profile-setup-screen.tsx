import { useEffect } from 'react';
import { Button } from '../../ui/controls/button';
import { FormIntroduction } from '../../ui/forms/form-introduction';
import { FormScreen } from '../../ui/forms/form-screen';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useSession } from '../session/use-session';
import { ProfileFields } from './profile-fields';
import { useGuestName } from './use-guest-name';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  const { signOut } = useSession();
  const showError = useErrorToast();
  const guestName = useGuestName();
  const { getValues, setValue } = form;

  useEffect(() => {
    if (guestName && !getValues('displayName')) setValue('displayName', guestName);
  }, [guestName, getValues, setValue]);

  return (
    <FormScreen
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={form.saveProfile} />}
    >
      <FormIntroduction
        headingLevel={1}
        title="What's your name?"
        message="This is how hosts and other guests will know you. A photo is optional."
      />
      <ProfileFields form={form} autoFocus />
      <Button
        label="Use a different number"
        variant="plain"
        size="small"
        onPress={() => void signOut().catch(showError)}
      />
    </FormScreen>
  );
}
