import { Button } from '../../ui/button';
import { FormIntroduction } from '../../ui/form-introduction';
import { FormScreen } from '../../ui/form-screen';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const form = useProfileForm();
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
    </FormScreen>
  );
}
