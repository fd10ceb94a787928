import { object, ValidationError, type ObjectShape } from 'yup';

export type Environment = Readonly<Record<string, string | undefined>>;

/** A failure that the operator can correct. Entry points print its message without a stack. */
export class StartupError extends Error {}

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

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
