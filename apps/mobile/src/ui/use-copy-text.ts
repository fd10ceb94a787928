import { setStringAsync } from 'expo-clipboard';
import { useToast } from './overlay/use-toast';

/** Returns a function that writes `text` to the clipboard and shows the outcome in a toast. */
export function useCopyText() {
  const showToast = useToast();
  return async function copyText(text: string, successMessage = 'Copied'): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) showToast(successMessage);
    else showToast("Couldn't copy. Select the text and copy it yourself.", { tone: 'danger' });
  };
}
