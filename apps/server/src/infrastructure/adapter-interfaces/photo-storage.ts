/**
 * Holds processed images. A key is a relative path with `/` separators that the server generates,
 * such as `events/<event id>/<storage id>.jpg`. No key is written twice.
 */
export interface PhotoStorage {
  /** Resolves once `content` is durable. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to `null` when `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Also succeeds when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
