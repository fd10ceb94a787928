import type { EventDetail } from '@potluck/contract/event-detail';
import { useEffect, useMemo, useState } from 'react';
import { useDraftStorage } from '../../session/writes/use-draft-storage';
import { findDuplicatePairs, getPairKey, type GuestPair } from './find-duplicate-pairs';

/** The likely duplicates, without those that the host has called different people on this device. */
export function useDuplicateGuests({ event, participants }: EventDetail) {
  const dismissalStorage = useDraftStorage<string[]>(`distinct-guests:${event.id}`);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>();
  const allPairs = useMemo(() => findDuplicatePairs(participants), [participants]);
  const hasPairs = allPairs.length > 0;

  useEffect(() => {
    if (hasPairs) void dismissalStorage.loadDraft().then((keys) => setDismissedKeys(keys ?? []));
  }, [dismissalStorage, hasPairs]);

  function dismissPair(pair: GuestPair) {
    const keys = [...(dismissedKeys ?? []), getPairKey(pair)];
    setDismissedKeys(keys);
    void dismissalStorage.saveDraft(keys);
  }

  const pairs = dismissedKeys
    ? allPairs.filter((pair) => !dismissedKeys.includes(getPairKey(pair)))
    : [];
  return { pairs, dismissPair };
}
