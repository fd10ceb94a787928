import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../images/icon';
import { IconCircle } from '../images/icon-circle';
import { Text } from '../text';

interface FormIntroductionProps {
  title: string;
  message: string;
  icon?: IconComponent;
  headingLevel?: 1 | 2;
}

export function FormIntroduction({
  title,
  message,
  icon,
  headingLevel = 2,
}: FormIntroductionProps) {
  return (
    <View style={styles.introduction}>
      {icon && <IconCircle icon={icon} size={64} />}
      <Text variant="display" align="center" headingLevel={headingLevel} style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  message: { maxWidth: 320 },
  title: { paddingTop: SPACING.sm },
});
