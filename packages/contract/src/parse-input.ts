import { ValidationError, type AnySchema, type InferType } from 'yup';
import { ApiError } from './errors';

/** Returns the normalized `input` without unknown keys, or throws `INVALID_INPUT`. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup throws TypeError for a key named `constructor` and RangeError for deep nesting.
    if (!ValidationError.isError(error)) {
      throw new ApiError('INVALID_INPUT', 'input has a reserved key or is nested too deeply');
    }
    const path = error.path ?? '';
    const rule = error.type ?? 'invalid';
    // yup's own message for a wrong type repeats the whole value.
    const message =
      rule === 'typeError'
        ? `${path || 'input'} must be of type ${String(error.params?.type)}`
        : error.message;
    throw new ApiError('INVALID_INPUT', message, { issues: [{ path, rule, message }] });
  }
}
