import type { CoverTheme } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgBackground } from './svg-background';

interface EventCoverProps {
  theme: CoverTheme;
  /** Sets the size; the artwork is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

export const EventCover = memo(function EventCover({ theme, style }: EventCoverProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgBackground svg={renderCoverSvg(theme)} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
