/** A failure that the operator can correct. Entry points print its message without a stack. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
