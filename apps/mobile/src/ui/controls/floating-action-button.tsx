import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './button';

export const FloatingActionButton = memo(function FloatingActionButton({
  style,
  ...buttonProps
}: ButtonProps) {
  const insets = useSafeAreaInsets();
  return (
    <Button
      style={[styles.button, { bottom: insets.bottom + SPACING.lg }, style]}
      {...buttonProps}
    />
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    paddingHorizontal: 20,
    boxShadow: '0 4px 14px rgba(42, 18, 8, 0.28)',
  },
});
