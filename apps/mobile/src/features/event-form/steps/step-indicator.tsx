import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { WIZARD_STEPS } from './wizard-steps';

interface StepIndicatorProps {
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

export function StepIndicator({ stepIndex, onSelect }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {WIZARD_STEPS.map(({ label }, index) => (
        <Touchable
          key={label}
          aria-current={index === stepIndex && 'step'}
          onPress={() => onSelect(index)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant="smallStrong"
            color={index === stepIndex ? 'accent' : 'textMuted'}
            numberOfLines={1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
  },
  step: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', gap: SPACING.xs },
  bar: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
