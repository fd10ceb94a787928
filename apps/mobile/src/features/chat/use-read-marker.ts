import { useEffect } from 'react';
import { useSyncClient } from '../session/sync-client-context';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Marks the chat as read while it is on screen. */
export function useReadMarker(eventId: string, lastSequenceNumber: number | undefined): void {
  const syncClient = useSyncClient();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && lastSequenceNumber) void syncClient.markChatRead(eventId, lastSequenceNumber);
  }, [syncClient, eventId, isVisible, lastSequenceNumber]);
}
