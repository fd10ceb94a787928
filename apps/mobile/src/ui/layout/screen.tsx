import { MAX_CONTENT_WIDTH, SPACING } from '@potluck/theme/tokens';
import { useIsFocused } from 'expo-router';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { SCREEN_MARGIN_PROPS } from './screen-margin-props';

interface ScreenProps extends ViewProps {
  /** The vertical safe areas to pad. Scrolling content pads the bottom one itself. */
  edges?: readonly ('top' | 'bottom')[];
}

/** The background, the safe areas and the centred column. A route has exactly one. */
export function Screen({ edges = ['top'], style, ...viewProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.background, safeAreaStyle]} {...SCREEN_MARGIN_PROPS}>
      <View style={[styles.column, style]} {...viewProps} />
    </View>
  );
}

/** Scrolling content with the standard margins, for a screen without a long list. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollsToTop={useIsFocused()}
      contentContainerStyle={[
        { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
