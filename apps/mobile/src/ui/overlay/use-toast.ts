import { useOverlayCommands, type OverlayCommands } from './overlay-context';

/** Returns a function that shows and announces a short message. */
export function useToast(): OverlayCommands['showToast'] {
  return useOverlayCommands().showToast;
}
