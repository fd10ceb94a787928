import { ApiError } from '@potluck/contract/errors';

export type FormFields = Partial<Record<string, string>>;

/** A refused submission. The page shows it again with the typed `fields`. */
export interface FormFailure {
  fields: FormFields;
  error: ApiError;
}

/** The contract's schemas do not coerce, and they refuse the `NaN` of unparsable text. */
export function parseNumberField(text: string | undefined): number | undefined {
  return text?.trim() ? Number(text.normalize('NFKC')) : undefined;
}

/** Rethrows whatever is not a refusal by an operation. */
export function createFormFailure(fields: FormFields, error: unknown): FormFailure {
  if (!(error instanceof ApiError)) throw error;
  return { fields, error };
}
