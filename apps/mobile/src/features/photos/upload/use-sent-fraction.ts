import { useSyncExternalStore } from 'react';
import { sentFractions, type PhotoUpload } from './photo-outbox';

/** Returns `undefined` while `upload` waits for its turn or for a connection. */
export function useSentFraction({ status, write }: PhotoUpload): number | undefined {
  const sentFraction = useSyncExternalStore(sentFractions.subscribe, () =>
    sentFractions.getValue().get(write.fileId),
  );
  return status === 'acknowledged' ? 1 : sentFraction;
}
