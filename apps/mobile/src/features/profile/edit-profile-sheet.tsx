import { Button } from '../../ui/controls/button';
import { Sheet } from '../../ui/overlay/sheet';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileSheet({ onClose }: { onClose: () => void }) {
  const form = useProfileForm(onClose);
  return (
    <Sheet
      title="Edit profile"
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.saveProfile} />}
    >
      <ProfileFields form={form} />
    </Sheet>
  );
}
