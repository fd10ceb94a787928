import type { FieldError } from 'react-hook-form';

/** The `type` for `setError` whose `message` is already in the user's words. */
export const USER_MESSAGE_ERROR_TYPE = 'userMessage';

export interface FieldErrorWording {
  /** The schema's maximum length, which the message for the `max` rule names. */
  characterLimit?: number;
  /** User wording by the name of the yup test, such as `required` or `matches`. */
  errorMessages?: Partial<Record<string, string>>;
}

/** Converts a failed rule to user wording. The schemas' own messages are technical English. */
export function getFieldErrorMessage(
  error: Pick<FieldError, 'type' | 'message'> | undefined,
  { characterLimit, errorMessages }: FieldErrorWording = {},
): string | undefined {
  if (!error) return undefined;
  const rule = ['optionality', 'nullable'].includes(error.type) ? 'required' : error.type;
  const defaultMessages: Partial<Record<string, string>> = {
    [USER_MESSAGE_ERROR_TYPE]: error.message,
    required: 'Fill this in to continue',
    max: characterLimit ? `Use ${characterLimit} characters or fewer` : 'This is too long',
    storableText: 'Remove the unreadable character',
  };
  return errorMessages?.[rule] ?? defaultMessages[rule] ?? 'Check this and try again';
}
