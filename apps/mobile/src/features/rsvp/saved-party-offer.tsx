import type { Party } from '@potluck/domain/party';
import { useState } from 'react';
import { Banner } from '../../ui/feedback/banner';
import { useProfile } from '../session/reads/use-profile';
import { formatParty, isDefaultParty } from './party-summary';

/** Offers the party of the viewer's latest RSVP. Hosts see none of it until the viewer accepts. */
export function SavedPartyOffer({ onAccept }: { onAccept: (party: Party) => void }) {
  const savedParty = useProfile()?.savedParty;
  const [isDismissed, setIsDismissed] = useState(false);
  if (!savedParty || isDefaultParty(savedParty) || isDismissed) return null;
  return (
    <Banner
      tone="accent"
      title="Same as last time?"
      message={formatParty(savedParty)}
      action={{ label: 'Use again', onPress: () => onAccept(savedParty) }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
