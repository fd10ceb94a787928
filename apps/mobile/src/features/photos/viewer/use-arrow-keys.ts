import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

const OFFSETS_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** In a browser, reports the left and right arrow keys unless another dialog has the focus. */
export function useArrowKeys(
  containerRef: RefObject<unknown>,
  onMove: (offset: number) => void,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function handleKeyDown({ key, target, altKey, metaKey }: KeyboardEvent) {
      const offset = OFFSETS_BY_KEY[key];
      const container = containerRef.current;
      if (!offset || altKey || metaKey || !(container instanceof Node && target instanceof Node))
        return;
      if (container.contains(target) || target.contains(container)) onMove(offset);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [containerRef, onMove]);
}
