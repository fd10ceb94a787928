import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../session/reads/use-profile';
import { useAccountLinkOffer } from './use-account-link-offer';

/** Makes the offer after sign-in and at each start, so that a link guest is not counted twice. */
export function AccountLinkPrompt() {
  const hasName = Boolean(useProfile()?.displayName);
  const offerAccountLinks = useEffectEvent(useAccountLinkOffer());

  useEffect(() => {
    // The user did not ask for this request, and the next start repeats it.
    if (hasName) offerAccountLinks().catch(() => undefined);
  }, [hasName]);
  return null;
}
