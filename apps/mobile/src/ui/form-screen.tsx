import { SPACING } from '@potluck/theme/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScrollView, KeyboardStickyContainer } from './keyboard';
import { Screen } from './screen';
import { createThemedStyles } from './theme';

interface FormScreenProps {
  header?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({ header, footer, children }: PropsWithChildren<FormScreenProps>) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen edges={footer ? ['top'] : ['top', 'bottom']}>
      {header}
      <KeyboardScrollView
        footerHeight={footerHeight}
        keyboardShouldPersistTaps="handled"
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
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyContainer style={[styles.footerBackground, { paddingBottom: insets.bottom }]}>
      <View style={[styles.footer, style]} {...viewProps} />
    </KeyboardStickyContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.lg },
  fields: { gap: 20 },
  footerBackground: { backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
