import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon } from '../images/icon';
import { Text } from '../text';
import { createThemedStyles } from '../theme';

/** The box alone, for a row that has the checkbox role itself. */
export const CheckboxIndicator = memo(function CheckboxIndicator({
  isChecked,
}: {
  isChecked: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" strokeWidth={3} />}
    </View>
  );
});

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, description, isChecked, isDisabled, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckboxIndicator isChecked={isChecked} />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_TARGET },
  texts: { flex: 1 },
  box: {
    width: 24,
    height: 24,
    borderRadius: RADII.small,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
