import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Hides its content from sight, touch, the keyboard and screen readers, but keeps its layout. */
export function HideableView({ isHidden, style, ...viewProps }: ViewProps & { isHidden: boolean }) {
  return (
    <View
      // A flattened view would reparent its native children whenever `isHidden` changes.
      collapsable={false}
      aria-hidden={isHidden}
      style={[style, isHidden && styles.hidden]}
      {...viewProps}
    />
  );
}

const HIDDEN_STYLE: object =
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({ hidden: HIDDEN_STYLE });
