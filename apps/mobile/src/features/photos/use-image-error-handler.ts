import { Linking } from 'react-native';
import { ImagePermissionError } from '../../device/images/image-adapter';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useToast } from '../../ui/overlay/use-toast';

/** Returns a handler that offers the system settings for a refused permission, else shows a toast. */
export function useImageErrorHandler(texts: { permissionTitle: string; failureMessage: string }) {
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async function handleImageError(error: unknown): Promise<void> {
    if (!(error instanceof ImagePermissionError))
      return showToast(texts.failureMessage, { tone: 'danger' });
    const shouldOpenSettings = await requestConfirmation({
      title: texts.permissionTitle,
      message: "You can allow it for Potluck in your phone's settings.",
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await Linking.openSettings();
  };
}
