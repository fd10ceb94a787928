import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../ui/feedback/banner';
import { useIsOnline } from './use-is-online';

const DEFAULT_MESSAGE = "You're offline. Showing what was saved.";

export function ConnectionBanner({ message = DEFAULT_MESSAGE }: { message?: string }) {
  return useIsOnline() ? null : <Banner icon={WifiOff} message={message} isFullWidth />;
}
