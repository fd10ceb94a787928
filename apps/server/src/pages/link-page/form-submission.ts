import { ApiError } from '@potluck/contract/errors';
import type { FastifyReply } from 'fastify';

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

export function setErrorStatus(
  reply: FastifyReply,
  { statusCode, details }: ApiError,
): FastifyReply {
  if (details.retryAfterSeconds !== undefined)
    reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(statusCode);
}

/** Rethrows whatever is not a refusal by an operation. */
export function createFormFailure(fields: FormFields, error: unknown): FormFailure {
  if (!(error instanceof ApiError)) throw error;
  return { fields, error };
}
