import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** FlashList's own defaults. */
const MAX_DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;
const DRAW_DISTANCE_STEP = 125;

/**
 * A list's `drawDistance`. FlashList mounts the rows beyond the viewport in a task that a tap
 * cannot interrupt, so they are added a few in each frame, and not in a hidden tab.
 */
export function useDrawDistance(): number {
  const isFocused = useIsFocused();
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (!isFocused || drawDistance >= MAX_DRAW_DISTANCE) return undefined;
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setDrawDistance(drawDistance + DRAW_DISTANCE_STEP)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isFocused, drawDistance]);
  return drawDistance;
}
