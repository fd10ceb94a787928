import { setStringAsync } from 'expo-clipboard';

async function copyText(text: string): Promise<'copied'> {
  if (!(await setStringAsync(text))) throw new Error('the browser refused the clipboard write');
  return 'copied';
}

/** Many desktop browsers have no share sheet, and others refuse it once the tap is seconds old. */
export function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
  if (!('share' in navigator)) return copyText(text);
  return navigator.share({ text }).then(
    () => 'shared',
    (error: Error) => (error.name === 'AbortError' ? 'dismissed' : copyText(text)),
  );
}
