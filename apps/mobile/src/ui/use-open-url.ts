import { Linking } from 'react-native';
import { useToast } from './overlay/use-toast';

/** Returns a function that opens a URL in another app or browser tab, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast('No app on this device can open that', { tone: 'danger' }),
    );
  };
}
