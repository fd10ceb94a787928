import { SPACING } from '@potluck/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import type { IconComponent } from '../images/icon';
import { IconCircle } from '../images/icon-circle';
import { Text } from '../text';
import type { Tone } from '../tone';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** Artwork in place of the icon. */
  illustration?: ReactNode;
  tone?: Tone;
  action?: ButtonProps;
  headingLevel?: 1 | 2;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone,
  action,
  headingLevel = 2,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconCircle icon={icon} tone={tone} size={72} />)}
      <View style={styles.texts}>
        <Text variant="title" align="center" headingLevel={headingLevel}>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button style={styles.button} {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  texts: { gap: SPACING.sm, width: '100%', maxWidth: 320 },
  actions: { gap: SPACING.sm, maxWidth: '100%' },
  button: { paddingHorizontal: SPACING.xl },
});
