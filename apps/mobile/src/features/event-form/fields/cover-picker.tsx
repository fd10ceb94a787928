import { COVER_THEME_LABELS, COVER_THEMES, type CoverTheme } from '@potluck/domain/cover-theme';
import { RADII, SPACING } from '@potluck/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { Field } from '../../../ui/forms/field';
import { EventCover } from '../../../ui/images/event-cover';
import { Icon } from '../../../ui/images/icon';
import { createThemedStyles } from '../../../ui/theme';

interface CoverPickerProps {
  value: CoverTheme;
  onChange: (theme: CoverTheme) => void;
}

export function CoverPicker({ value, onChange }: CoverPickerProps) {
  const styles = useStyles();
  return (
    <Field label="Cover">
      <View role="radiogroup" aria-label="Cover" style={styles.grid}>
        {COVER_THEMES.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={COVER_THEME_LABELS[theme]}
            aria-checked={theme === value}
            onPress={() => onChange(theme)}
            style={[styles.option, theme === value && styles.selectedOption]}
          >
            <EventCover theme={theme} style={styles.cover} />
            {theme === value && (
              <View style={styles.checkmark}>
                <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  option: {
    width: '33.33%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.medium + SPACING.xs,
  },
  selectedOption: { borderColor: colors.accent },
  cover: { aspectRatio: 1.6, borderRadius: RADII.medium },
  checkmark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
