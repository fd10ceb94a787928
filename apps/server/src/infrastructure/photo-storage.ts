export interface PhotoStorage {
  writeFile(key: string, content: Uint8Array): Promise<void>;
}
