import { object, string, ValidationError, type ObjectShape } from 'yup';
import { StartupError } from './startup-error';

export type Environment = Readonly<Record<string, string | undefined>>;

/**
 * Validates the environment variables named in `shape`. An empty value counts as unset. The error
 * names the variable and never includes its value, which may be a secret.
 */
export function readSettings<Shape extends ObjectShape>(environment: Environment, shape: Shape) {
  const values = Object.fromEntries(
    Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return object(shape).validateSync(values);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new StartupError(
      error.type === 'typeError'
        ? `${error.path} must be a ${String(error.params?.type)}`
        : error.message,
    );
  }
}

export function createUrlSetting(scheme: 'smtp' | 'http') {
  return string().test({
    name: 'url',
    message: `\${path} must be a URL that starts with ${scheme}:// or ${scheme}s://`,
    skipAbsent: true,
    test: (text = '') => new RegExp(`^${scheme}s?://[^/]`).test(text) && URL.canParse(text),
  });
}
