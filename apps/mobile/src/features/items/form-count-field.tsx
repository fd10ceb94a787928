import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CountField, type CountFieldProps } from '../../ui/forms/count-field';

interface FormCountFieldProps<Values extends FieldValues, Output> extends Omit<
  CountFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormCountField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...countFieldProps
}: FormCountFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const rangeError = fieldState.error && `Enter a number from 1 to ${countFieldProps.maximum}`;
  return (
    <CountField
      value={field.value ?? null}
      onChange={field.onChange}
      error={error ?? rangeError}
      {...countFieldProps}
    />
  );
}
