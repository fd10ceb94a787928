/** Returns a version 4 UUID. `crypto.randomUUID` is absent when `PUBLIC_URL` is plain HTTP. */
export function generateId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const [randomByte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (placeholder === 'x' ? randomByte % 16 : 8 + (randomByte % 4)).toString(16);
  });
}
