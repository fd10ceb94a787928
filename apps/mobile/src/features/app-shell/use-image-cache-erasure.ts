import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useSession } from '../session/use-session';

/** A phone's image cache serves photos without credentials, so it must not outlive the session. */
export function useImageCacheErasure(): void {
  const { status } = useSession().state;
  const previousStatus = useRef(status);

  useEffect(() => {
    if (previousStatus.current === 'signedIn' && status === 'signedOut') {
      void Image.clearMemoryCache();
      void Image.clearDiskCache();
    }
    previousStatus.current = status;
  }, [status]);
}
