import { yupResolver } from '@hookform/resolvers/yup';
import { displayNameSchema } from '@potluck/contract/fields';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { getErrorMessage } from '../session/errors/error-messages';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useProfile } from '../session/reads/use-profile';

const profileFormSchema = object({ displayName: displayNameSchema.required() });

export function useProfileForm(onSaved?: () => void) {
  const profile = useProfile();
  const profileUpdate = useApiMutation('updateProfile');
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: yupResolver(profileFormSchema),
    defaultValues: { displayName: profile?.displayName ?? '' },
  });

  const saveProfile = handleSubmit(async (body) => {
    try {
      await profileUpdate.mutateAsync({ body });
      onSaved?.();
    } catch (error) {
      setError('displayName', { type: USER_MESSAGE_ERROR_TYPE, message: getErrorMessage(error) });
    }
  });

  return {
    control,
    getValues,
    setValue,
    saveProfile,
    isSaving: formState.isSubmitting,
    isDirty: formState.isDirty,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
