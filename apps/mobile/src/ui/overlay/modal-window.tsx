import type { PropsWithChildren } from 'react';
import { Animated, Modal, Platform, StyleSheet } from 'react-native';
import { recordTouchStart } from '../controls/double-tap';
import { useTheme } from '../theme';
import { useCanPresentModal } from './modal-transition';
import { useEntranceProgress } from './use-entrance-progress';
import { useModalFocus } from './use-modal-focus';

export interface ModalWindowProps extends PropsWithChildren {
  /** The dialog's accessible name. */
  label: string;
  /** Called for Escape, Android's back button and a press on the backdrop. */
  onClose: () => void;
}

/** Open while mounted. In a browser, `Modal` traps the focus and restores it afterwards. */
export function ModalWindow({
  label,
  onClose,
  isCovered = false,
  children,
}: ModalWindowProps & { isCovered?: boolean }) {
  const { colors } = useTheme();
  const backdropOpacity = useEntranceProgress();
  const canPresent = useCanPresentModal();
  const focusProps = useModalFocus();
  return (
    <Modal
      {...focusProps}
      visible={canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Phones hide a covered modal from assistive technology themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      {/* A responder instead of a Pressable, so that the backdrop never takes the focus. */}
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={({ nativeEvent }) => !recordTouchStart(nativeEvent)}
        onResponderRelease={(event) => {
          // Otherwise a touch browser sends its click to the element that the backdrop covered.
          event.preventDefault();
          onClose();
        }}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: backdropOpacity },
        ]}
      />
      {children}
    </Modal>
  );
}
