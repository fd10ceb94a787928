/** One origin serves the browser build and the API. */
export function getServerUrl(): string {
  return window.location.origin;
}
