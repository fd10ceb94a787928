import { SPACING } from '@potluck/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement';
import { Icon } from '../images/icon';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  containerStyle,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', gap: SPACING.sm },
  errorIcon: { height: 20, justifyContent: 'center' },
  errorText: { flex: 1 },
});
