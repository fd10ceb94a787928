import type { ViewProps } from 'react-native';

export const PRESSED_OPACITY = 0.75;
export const PRESSED_SCALE = 0.98;
export const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends ViewProps {
  onPress?: () => void;
  /** Phones only. */
  onLongPress?: () => void;
  /** `highlight` tints the background, which suits rows; `opacity` suits filled shapes. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  /**
   * Browsers only: a touch calls `onPress` as it ends and leaves the focus alone, as on a phone. So
   * does a touch that stops a scroll, so in a scroll view the action must be harmless.
   */
  shouldPressOnRelease?: boolean;
}
