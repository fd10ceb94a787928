import { useCallback } from 'react';
import { Keyboard, Platform } from 'react-native';
import { runAfterModalDismissal } from './modal-transition';
import { useOverlayCommands, type ConfirmOptions } from './overlay-context';

/** Returns a function that shows a dialog, and resolves with the choice once the dialog is gone. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { requestConfirmation } = useOverlayCommands();
  return useCallback(
    async (options) => {
      // In a browser this would blur the field to which the dialog returns the focus.
      if (Platform.OS !== 'web') Keyboard.dismiss();
      const isConfirmed = await requestConfirmation(options);
      await new Promise<void>(runAfterModalDismissal);
      return isConfirmed;
    },
    [requestConfirmation],
  );
}
