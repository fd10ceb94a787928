import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { array, boolean, mixed, number, string, type Schema } from 'yup';

// Field schemas for JSON bodies. None coerces: the number 7 is not a name and "7" is not a count.

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const LINK_TOKEN_PATTERN = /^[\w-]{22}$/;

const MAX_INTEGER_VALUE = 2 ** 31 - 1;
const INSTANT_PATTERN = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const INVISIBLE_TEXT_PATTERN = /^[\s\u0085\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/;

function restoreOriginalValue(_castValue: unknown, originalValue: unknown): unknown {
  return originalValue;
}

export function createStringSchema(normalizeText: (text: string) => string = (text) => text) {
  return string()
    .transform((_castValue, originalValue: unknown) =>
      typeof originalValue === 'string' ? normalizeText(originalValue) : originalValue,
    )
    .typeError('${path} must be a string');
}

/**
 * Text that a user typed. It is trimmed, and line breaks become `\n`, or one space in a
 * single-line field. `maxLength` counts code points. Add `.required()` to refuse empty text.
 */
export function createTextSchema(maxLength: number, { isMultiline = false } = {}) {
  return createStringSchema((text) => {
    if (INVISIBLE_TEXT_PATTERN.test(text)) return '';
    return isMultiline
      ? text.trim().replace(/\r\n?/g, '\n')
      : text.trim().replace(/[\t-\r\u0085\u2028\u2029]+/g, ' ');
  })
    .test({
      name: 'storableText',
      message: '${path} must not contain NUL or an unpaired surrogate',
      test: (text) => !text || !UNSTORABLE_CHARACTER_PATTERN.test(text),
    })
    .test({
      name: 'max',
      params: { max: maxLength },
      message: '${path} must be at most ${max} characters',
      test: (text) => !text || text.length <= maxLength || Array.from(text).length <= maxLength,
    });
}

/** A name that may be absent from a PATCH body but never empty. */
export function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).test({
    name: 'required',
    message: '${path} must not be empty',
    test: (text) => text !== '',
  });
}

export function createIntegerSchema(minimum: number, maximum = MAX_INTEGER_VALUE) {
  return createQueryIntegerSchema(minimum, maximum).transform(restoreOriginalValue);
}

/** An integer in a query string, where every value arrives as text. */
export function createQueryIntegerSchema(minimum: number, maximum = MAX_INTEGER_VALUE) {
  return number().typeError('${path} must be a number').integer().min(minimum).max(maximum);
}

export function createEnumSchema<Value extends string>(values: readonly Value[]) {
  return createStringSchema().oneOf(values);
}

/** yup casts every element before it checks the length, so the excess is dropped first. */
export function createListSchema<Element>(elementSchema: Schema<Element>, maxLength: number) {
  return array(elementSchema)
    .transform((list: unknown) => (Array.isArray(list) ? list.slice(0, maxLength + 1) : list))
    .max(maxLength);
}

/** A map with some of `keys`. An unknown key is refused, because dropping it could hide an allergy. */
export function createRecordSchema<Key extends string, Value>(
  keys: readonly Key[],
  valueSchema: Schema<Value>,
) {
  const allowedKeys = new Set<string>(keys);
  return mixed<Partial<Record<Key, Value>>>().test({
    name: 'record',
    message: `\${path} must map keys among ${keys.join(', ')} to valid values`,
    test: (record) =>
      record === undefined ||
      (typeof record === 'object' &&
        !Array.isArray(record) &&
        Object.entries(record).every(
          ([key, value]) => allowedKeys.has(key) && valueSchema.isValidSync(value),
        )),
  });
}

function isValidInstant(text: string): boolean {
  const calendarDate = INSTANT_PATTERN.exec(text)?.[1];
  if (!calendarDate || Number.isNaN(Date.parse(text))) return false;
  // `Date` reads 30 February as 2 March.
  return new Date(`${calendarDate}T00:00:00Z`).toISOString().startsWith(calendarDate);
}

export const booleanSchema = boolean()
  .transform(restoreOriginalValue)
  .typeError('${path} must be a boolean');

export const idSchema = createStringSchema((text) => text.toLowerCase()).matches(
  UUID_PATTERN,
  '${path} must be a UUID',
);

export const instantSchema = createStringSchema().test({
  name: 'instant',
  message: '${path} must be an ISO 8601 instant with an offset, in the years 2000 to 2999',
  test: (text) => typeof text !== 'string' || isValidInstant(text),
});

export const linkTokenSchema = createStringSchema().matches(
  LINK_TOKEN_PATTERN,
  '${path} must be 22 base64url characters',
);

/** A phone number as typed; `normalizePhoneNumber` decides whether it is valid. */
export const phoneInputSchema = createTextSchema(100);

export const regionSchema = createStringSchema((text) => text.toUpperCase()).matches(
  /^[A-Z]{2}$/,
  '${path} must be a two-letter region code',
);

export const displayNameSchema = createNameSchema(MAX_TEXT_LENGTH.displayName);
