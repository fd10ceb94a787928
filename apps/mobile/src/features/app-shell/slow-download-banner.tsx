import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { DEFAULT_SYNC_TIMING } from '../../sync/sync-timing';
import { Banner } from '../../ui/feedback/banner';

/**
 * Appears `requestTimeoutMs` after it mounts. The chunk's download continues, since a browser
 * does not report whether it is slow or has stalled.
 */
export function SlowDownloadBanner({ style }: { style?: ViewStyle }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DEFAULT_SYNC_TIMING.requestTimeoutMs);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Banner
      title="Potluck is still loading"
      message="Check your connection. You can keep waiting, or reload."
      action={{ label: 'Reload', onPress: () => void reloadAppAsync() }}
      style={style}
    />
  );
}
