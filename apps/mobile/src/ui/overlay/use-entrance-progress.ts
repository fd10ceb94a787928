import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../use-reduced-motion';

export const OVERLAY_TIMING = {
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

/** Runs from 0 to 1 after mounting. With reduced motion it starts at 1. */
export function useEntranceProgress(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, { ...OVERLAY_TIMING, toValue: 1 });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
}
