import type { EventDetail } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { formatGuestCount } from '@potluck/domain/participant-text';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { Banner } from '../../../ui/feedback/banner';
import { getPairKey } from './find-duplicate-pairs';
import { MergeGuestsSheet } from './merge-guests-sheet';
import { useDuplicateGuests } from './use-duplicate-guests';

/** For hosts. It offers one likely pair at a time. */
export function DuplicateGuestsBanner({ detail }: { detail: EventDetail }) {
  const { pairs, dismissPair } = useDuplicateGuests(detail);
  const [reviewedPairKey, setReviewedPairKey] = useState<string>();
  const reviewedPair = pairs.find((pair) => getPairKey(pair) === reviewedPairKey);
  const [firstPair] = pairs;
  if (!firstPair) return null;

  return (
    <>
      <Banner
        icon={Merge}
        message={`${pairs.length > 1 ? formatGuestCount(pairs.length) : getGuestName(firstPair[0])} may be listed twice`}
        action={{ label: 'Review', onPress: () => setReviewedPairKey(getPairKey(firstPair)) }}
      />
      {reviewedPair && (
        <MergeGuestsSheet
          detail={detail}
          pair={reviewedPair}
          onReject={() => dismissPair(reviewedPair)}
          onClose={() => setReviewedPairKey(undefined)}
        />
      )}
    </>
  );
}
