import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { getCoverTheme } from '../event-form-values';
import { CoverPicker } from '../fields/cover-picker';
import { useEventForm } from '../use-event-form';

export function DetailsStep({ onSubmit }: { onSubmit: () => void }) {
  const { form, values } = useEventForm();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Event name"
        placeholder="Friendsgiving, brunch, drinks"
        characterLimit={MAX_TEXT_LENGTH.eventName}
        errorMessages={{ required: 'Give your event a name' }}
        autoFocus={!values.name}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        placeholder="Anything your guests should know"
        characterLimit={MAX_TEXT_LENGTH.eventDescription}
        multiline
      />
      <CoverPicker
        value={getCoverTheme(values)}
        onChange={(coverTheme) => form.setValue('coverTheme', coverTheme)}
      />
    </>
  );
}
