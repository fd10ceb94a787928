import { useEffect, useRef } from 'react';
import { clearImageCache } from '../../ui/images/fill-image';
import { useSession } from '../session/use-session';

/** A phone's image cache serves photos without credentials, so it must not outlive the session. */
export function useImageCacheErasure(): void {
  const { status } = useSession().state;
  const previousStatus = useRef(status);

  useEffect(() => {
    if (previousStatus.current === 'signedIn' && status === 'signedOut') clearImageCache();
    previousStatus.current = status;
  }, [status]);
}
