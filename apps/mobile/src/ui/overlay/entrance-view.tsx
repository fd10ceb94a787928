import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '../use-reduced-motion';

const ENTRANCE_DURATION_MS = 180;

/** Slides vertically from `offset` to its layout position when it mounts. */
export function EntranceView({ offset, style, ...viewProps }: ViewProps & { offset: number }) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offset));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
