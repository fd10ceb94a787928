import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns the latest `lastMessageId` that arrived while another tab or screen was open. */
export function useHiddenMessageId(lastMessageId: string | undefined): string | undefined {
  const isFocused = useIsFocused();
  const [ids, setIds] = useState({ lastMessageId, hiddenMessageId: lastMessageId });
  if (ids.lastMessageId !== lastMessageId) {
    setIds({ lastMessageId, hiddenMessageId: isFocused ? ids.hiddenMessageId : lastMessageId });
  }
  return ids.hiddenMessageId;
}
