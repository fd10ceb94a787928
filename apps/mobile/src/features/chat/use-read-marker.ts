import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useApiMutation } from '../session/use-api-mutation';
import { useIsOnline } from '../session/use-is-online';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the chat as read while it is on screen. One request at a time covers a burst of messages. */
export function useReadMarker(eventId: string, lastSequenceNumber: number | undefined): void {
  const {
    mutate: updateChatState,
    reset: resetMutation,
    isPending,
    variables,
  } = useApiMutation('updateChatState');
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isReading = isFocused && isInForeground && isOnline;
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
