import { MAX_CONTENT_WIDTH, SPACING } from '@potluck/theme/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScrollView, KeyboardStickyContainer } from '../layout/keyboard';
import { Screen } from '../layout/screen';
import { createThemedStyles } from '../theme';

interface FormScreenProps {
  header?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({ header, footer, children }: PropsWithChildren<FormScreenProps>) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  // In a desktop browser the footer follows the fields instead of the window's bottom edge.
  const isDesktop = useWindowDimensions().width > MAX_CONTENT_WIDTH && Platform.OS === 'web';
  return (
    <Screen edges={footer ? ['top'] : ['top', 'bottom']}>
      {header}
      <KeyboardScrollView
        footerHeight={footerHeight}
        keyboardShouldPersistTaps="handled"
        style={isDesktop && styles.fitContent}
        contentContainerStyle={styles.content}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

/** The last child of a `Screen`: it clears the home indicator and moves with the keyboard. */
function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyContainer style={[styles.footerBackground, { paddingBottom: insets.bottom }]}>
      <View style={[styles.footer, style]} {...viewProps} />
    </KeyboardStickyContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fitContent: { flexGrow: 0 },
  content: { padding: SPACING.lg },
  fields: { gap: 20 },
  footerBackground: { backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
