import fastCheck from 'fast-check';

const NESTING_DEPTH = 10_000;
const PLACEHOLDER = 'replaced-value';

const UNSTORABLE_TEXTS = ['a\0b', 'a\uD800', '\uDC00a'];
export const OUT_OF_RANGE_NUMBERS = ['-1', '0.5', '2147483648', '9007199254740993', '1e999'];

const OUT_OF_RANGE_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00.001Z',
  '2028-02-30T12:00:00Z',
  '2028-01-01T25:00:00Z',
  '2028-01-01T12:00:00+99:00',
];

// Values are JSON texts, because `JSON.stringify` can write neither 1e999 nor this depth.
const JSON_TEXTS_BY_TYPE = {
  string: ['"1"', '"true"'],
  number: ['1'],
  boolean: ['true'],
  array: ['["a"]'],
  object: ['{"a":1}', '{"toString":1}'],
};

const JSON_TEXTS_INVALID_FOR_EVERY_TYPE = [
  ...OUT_OF_RANGE_NUMBERS,
  ...[...UNSTORABLE_TEXTS, 'a'.repeat(2001)].map((text) => JSON.stringify(text)),
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '{"__proto__":{"role":"host"}}',
  '{"unterminated":',
];

/** Lists a yup schema description and all fields within it, each with its `path` from the root. */
export function listFields(description, path = []) {
  const children = description.innerType
    ? [[0, description.innerType]]
    : Object.entries(description.fields ?? {});
  return [
    { ...description, path },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

/** Lists JSON texts that `field` must refuse. `undefined` stands for a missing key. */
export function listInvalidJsonTexts({ type, path, optional, nullable, tests }) {
  const isInstant = tests.some(({ name }) => name === 'instant');
  return [
    ...JSON_TEXTS_INVALID_FOR_EVERY_TYPE,
    ...Object.entries(JSON_TEXTS_BY_TYPE).flatMap(([name, texts]) => (name === type ? [] : texts)),
    ...(isInstant ? OUT_OF_RANGE_INSTANTS.map((text) => JSON.stringify(text)) : []),
    ...(nullable ? [] : ['null']),
    ...(optional || path.length === 0 ? [] : [undefined]),
  ];
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceValue(container?.[key], remainingPath, value);
  return key === 0 ? [child] : { ...container, [key]: child };
}

/** Serializes `body` with `jsonText` as the value at `path`. */
export function buildJsonBody(body, path, jsonText) {
  const template = JSON.stringify(replaceValue(body, path, jsonText && PLACEHOLDER));
  return template.replace(`"${PLACEHOLDER}"`, () => jsonText);
}

export const textArbitrary = fastCheck.oneof(
  fastCheck.string({ unit: 'binary' }),
  fastCheck.string({ unit: 'binary-ascii' }),
  fastCheck.integer({ min: -1, max: 100 }).map(String),
  fastCheck.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

export const jsonTextArbitrary = fastCheck
  .oneof(textArbitrary, fastCheck.nat(100), fastCheck.jsonValue({ stringUnit: 'binary' }))
  .map((value) => JSON.stringify(value));
