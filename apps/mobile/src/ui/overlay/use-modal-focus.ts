import type { ModalProps } from 'react-native';

/** Phones move the focus into and out of a modal themselves. */
export function useModalFocus(): Pick<ModalProps, 'onShow'> {
  return {};
}
