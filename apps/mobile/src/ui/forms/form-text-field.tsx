import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { getFieldErrorMessage, type FieldErrorWording } from './field-error-message';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'value' | 'ref' | 'onBlur'>, FieldErrorWording {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  errorMessages,
  error,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={field.onBlur}
          error={getFieldErrorMessage(fieldState.error, { characterLimit, errorMessages }) ?? error}
          {...textFieldProps}
        />
      )}
    />
  );
}
