import { RADII, SPACING } from '@potluck/theme/tokens';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { KeyboardAvoidingContainer } from '../layout/keyboard';
import { useIsWideWindow } from '../layout/use-is-wide-window';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { EntranceView } from './entrance-view';
import { ModalLayer } from './modal-layer';
import { useConfirm } from './use-confirm';
import { useDragToDismiss } from './use-drag-to-dismiss';
import { useNavigationGuard } from './use-navigation-guard';

export const DISCARD_CHANGES_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you entered won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export interface SheetProps extends PropsWithChildren {
  /** Defaults to true, for a sheet that is mounted only while open. */
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** The main action, which stays visible while the content scrolls. */
  footer?: ReactNode;
  /** A tall sheet with no padding or scroll view, for content that has its own list. */
  hasList?: boolean;
  /** Asks before the user closes the sheet or leaves the page. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet on phones and a centred dialog in wide windows. A sheet that opens on top of
 * another must be among that sheet's children: iOS does not present two sibling modals at once.
 */
export function Sheet({ isOpen = true, ...panelProps }: SheetProps) {
  return isOpen ? <SheetPanel {...panelProps} /> : null;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  hasList = false,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const requestConfirmation = useConfirm();

  async function requestClose() {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CHANGES_CONFIRMATION))) onClose();
  }

  const { dragOffset, dragHandlers } = useDragToDismiss(requestClose);
  useNavigationGuard(hasUnsavedChanges, requestClose);

  return (
    <ModalLayer label={title} onClose={requestClose}>
      <KeyboardAvoidingContainer
        style={[
          styles.container,
          isWideWindow && styles.centered,
          { paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <EntranceView
          offset={isWideWindow ? SPACING.lg : 160}
          dragOffset={dragOffset}
          onAccessibilityEscape={requestClose}
          style={[
            styles.panel,
            isWideWindow ? styles.dialogPanel : { paddingBottom: insets.bottom },
            hasList && styles.listPanel,
          ]}
        >
          <View style={styles.header} {...(!isWideWindow && dragHandlers)}>
            {!isWideWindow && <View style={styles.dragHandle} />}
            <View style={styles.titles}>
              <Text variant="title" headingLevel={2} numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted" numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} label="Close" color="textMuted" onPress={requestClose} />
          </View>
          {hasList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </EntranceView>
      </KeyboardAvoidingContainer>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  dialogPanel: {
    maxWidth: 480,
    marginBottom: SPACING.xl,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  listPanel: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    userSelect: 'none',
  },
  dragHandle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
