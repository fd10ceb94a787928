import { useDeferredValue } from 'react';
import { Platform } from 'react-native';

/** FlashList's own defaults. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

/** A list's `drawDistance`: the rows beyond the viewport mount after the first paint. */
export function useDrawDistance(): number {
  return useDeferredValue(DRAW_DISTANCE, 0);
}
