import { useMemo } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useEntranceProgress } from './use-entrance-progress';

interface EntranceViewProps extends ViewProps {
  offset: number;
  dragOffset?: Animated.Value;
}

/** Slides vertically from `offset` to its layout position when it mounts. */
export function EntranceView({ offset, dragOffset, style, ...viewProps }: EntranceViewProps) {
  const progress = useEntranceProgress();
  const translateY = useMemo(() => {
    const entranceOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
    return dragOffset ? Animated.add(entranceOffset, dragOffset) : entranceOffset;
  }, [progress, offset, dragOffset]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
