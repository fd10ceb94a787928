import { RADII, SPACING } from '@potluck/theme/tokens';
import { ScrollView, View } from 'react-native';
import { Button } from '../controls/button';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { EntranceView } from './entrance-view';
import { ModalWindow } from './modal-window';
import type { Confirmation } from './overlay-context';
import { useCloseOnNavigation } from './use-close-on-navigation';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  resolve,
}: Confirmation) {
  const styles = useStyles();
  // Over another screen it would seem to be about that one. Other questions may span a redirect.
  useCloseOnNavigation(() => isDestructive && resolve(false));
  return (
    <ModalWindow label={title} onClose={() => resolve(false)}>
      <View style={styles.container}>
        <EntranceView offset={SPACING.lg} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts} alwaysBounceVertical={false}>
            <Text variant="title" headingLevel={2}>
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </ScrollView>
          {/* The cancel button is first in the tree, so that it receives the initial focus. */}
          <View style={styles.buttons}>
            <Button label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
          </View>
        </EntranceView>
      </View>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { gap: SPACING.sm },
  buttons: { flexDirection: 'column-reverse', gap: SPACING.sm },
}));
