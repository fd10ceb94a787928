import { RADII, SPACING } from '@potluck/theme/tokens';
import { useWindowDimensions, View } from 'react-native';
import { EventCover } from '../../ui/images/event-cover';
import { useScreenTitle } from '../../ui/layout/use-screen-title';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';

const MAX_CARD_HEIGHT = 220;

/** In stacking order. Offsets are fractions of a card's height. */
const COVER_CARDS = [
  { theme: 'citrus', offsetX: -0.4, offsetY: 0.07, rotation: '-11deg' },
  { theme: 'stringLights', offsetX: 0.4, offsetY: 0.07, rotation: '11deg' },
  { theme: 'harvest', offsetX: 0, offsetY: 0, rotation: '0deg' },
] as const;

export function WelcomeHeader() {
  useScreenTitle('Sign in');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const cardHeight = Math.min(MAX_CARD_HEIGHT, width * 0.52, height * 0.24);
  return (
    <View style={[styles.header, { paddingTop: height * 0.05 }]}>
      <View aria-hidden style={[styles.cards, { height: cardHeight * 1.24 }]}>
        {COVER_CARDS.map(({ theme, offsetX, offsetY, rotation }) => (
          <View
            key={theme}
            style={[
              styles.card,
              {
                width: cardHeight * 0.76,
                height: cardHeight,
                transform: [
                  { translateX: offsetX * cardHeight },
                  { translateY: offsetY * cardHeight },
                  { rotate: rotation },
                ],
              },
            ]}
          >
            <EventCover theme={theme} style={styles.cover} />
            {offsetX === 0 && (
              <Text
                variant="heading"
                align="center"
                allowFontScaling={false}
                style={{ fontSize: cardHeight * 0.085 }}
              >
                You&apos;re invited
              </Text>
            )}
          </View>
        ))}
      </View>
      <Text variant="display" align="center" headingLevel={1} style={styles.wordmark}>
        Potluck
      </Text>
      <Text color="textMuted" align="center" style={styles.tagline}>
        Invite your people, see who&apos;s coming and sort out who brings what.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  cards: { alignSelf: 'stretch', alignItems: 'center' },
  card: {
    position: 'absolute',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(42, 18, 8, 0.16)',
  },
  cover: { flex: 1, borderRadius: RADII.medium },
  wordmark: { fontSize: 44, lineHeight: 52 },
  tagline: { maxWidth: 300 },
}));
