import { FONT_SIZES, RADII, SPACING } from '@potluck/theme/tokens';
import { createThemedStyles } from '../theme';

/** Shared by text inputs and by the controls that look like one. */
export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.medium,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  // `accent` is too close to `danger` to mark the focus.
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontSize: FONT_SIZES.body,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, lineHeight: 22, textAlignVertical: 'top' },
}));
