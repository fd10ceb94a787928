import { useFormContext, useWatch } from 'react-hook-form';
import type { EventFormValues } from './event-form-schema';

/** The wizard's form, and its values as they are typed. */
export function useEventForm() {
  const form = useFormContext<EventFormValues>();
  useWatch({ control: form.control });
  return { form, values: form.getValues() };
}
