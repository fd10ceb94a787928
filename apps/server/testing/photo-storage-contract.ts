import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

/** Declares the tests that every `PhotoStorage` must pass. */
export function testPhotoStorageContract(storage) {
  const generateKey = (eventId = randomUUID()) => `events/${eventId}/${randomUUID()}.jpg`;

  test('returns the bytes that were written', async () => {
    const [key, content] = [generateKey(), randomBytes(3_000_000)];
    await storage.writeFile(key, content);
    expect((await storage.readFile(key)).equals(content)).toBe(true);
  });

  test('reads a missing key as null and deletes it without an error', async () => {
    expect(await storage.readFile(generateKey())).toBeNull();
    await expect(storage.deleteFile(generateKey())).resolves.toBeUndefined();
  });

  test('deletes one of several files that were written simultaneously', async () => {
    const eventId = randomUUID();
    const keys = Array.from({ length: 10 }, () => generateKey(eventId));
    await Promise.all(keys.map((key) => storage.writeFile(key, Buffer.from(key))));
    await storage.deleteFile(keys[0]);
    const contents = await Promise.all(keys.map((key) => storage.readFile(key)));
    expect(contents.map((content) => content?.toString())).toEqual([undefined, ...keys.slice(1)]);
  });
}
