export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL must be set to the PUBLIC_URL of the server at build time',
    );
  }
  return new URL(serverUrl).origin;
}
