import { useEffect } from 'react';
import { useApiMutation } from '../session/use-api-mutation';
import { useIsOnline } from '../session/use-is-online';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Marks the chat as read while it is on screen. One request at a time covers a burst of messages. */
export function useReadMarker(eventId: string, lastSequenceNumber: number | undefined): void {
  const {
    mutate: updateChatState,
    reset: resetMutation,
    isPending,
    variables,
  } = useApiMutation('updateChatState');
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const isReading = isVisible && isOnline;
  const isMarkerCurrent = variables?.body?.lastReadSequenceNumber === lastSequenceNumber;

  useEffect(() => {
    // After the reset, a marker that was lost is sent again when reading resumes.
    if (!isReading) resetMutation();
    else if (lastSequenceNumber && !isPending && !isMarkerCurrent) {
      updateChatState({
        params: { eventId },
        body: { lastReadSequenceNumber: lastSequenceNumber },
      });
    }
  }, [
    eventId,
    isMarkerCurrent,
    isPending,
    isReading,
    lastSequenceNumber,
    resetMutation,
    updateChatState,
  ]);
}
