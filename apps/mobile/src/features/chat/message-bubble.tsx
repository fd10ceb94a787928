import { splitTextLinks } from '@potluck/domain/text-links';
import { RADII, SPACING, type ColorName } from '@potluck/theme/tokens';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { LinkedText } from '../../ui/linked-text';
import { createThemedStyles } from '../../ui/theme';

const TEXT_COLORS = { own: 'onAccent', other: 'text', queued: 'textMuted' } satisfies Record<
  string,
  ColorName
>;

interface MessageBubbleProps {
  body: string;
  variant: keyof typeof TEXT_COLORS;
  onOpenOptions?: () => void;
}

export function MessageBubble({ body, variant, onOpenOptions }: MessageBubbleProps) {
  const styles = useStyles();
  const segments = splitTextLinks(body);
  const bubbleStyle = [styles.bubble, styles[variant]];
  const content = <LinkedText color={TEXT_COLORS[variant]} segments={segments} />;

  if (onOpenOptions && !segments.some(({ url }) => url)) {
    return (
      <Touchable
        accessibilityHint="Opens the message options"
        onPress={onOpenOptions}
        onLongPress={onOpenOptions}
        style={bubbleStyle}
      >
        {content}
      </Touchable>
    );
  }
  // Assistive technology cannot reach a link inside a button, so the options get their own.
  return (
    <>
      <View style={bubbleStyle}>{content}</View>
      {onOpenOptions && (
        <IconButton
          icon={Ellipsis}
          label="Message options"
          color="textMuted"
          onPress={onOpenOptions}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  own: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    borderBottomRightRadius: SPACING.xs,
  },
  other: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderBottomLeftRadius: SPACING.xs,
  },
  queued: {
    backgroundColor: colors.border,
    borderColor: colors.border,
    borderBottomRightRadius: SPACING.xs,
  },
}));
