import { createContext, useContext } from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Confirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export interface ToastOptions {
  tone?: 'neutral' | 'success' | 'danger';
}

export interface ToastMessage extends ToastOptions {
  message: string;
}

export interface OverlayCommands {
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  showToast: (message: string, options?: ToastOptions) => void;
  /** Returns the function that unregisters the layer. */
  registerLayer: (layerId: string) => () => void;
}

export interface OverlayState {
  /** The open modals, with the topmost last. */
  layerIds: string[];
  confirmation?: Confirmation;
  toast?: ToastMessage;
}

export const OverlayCommandContext = createContext<OverlayCommands | null>(null);
export const OverlayStateContext = createContext<OverlayState>({ layerIds: [] });

export function useOverlayCommands(): OverlayCommands {
  const commands = useContext(OverlayCommandContext);
  if (!commands) throw new Error('useOverlayCommands requires a UiProvider ancestor');
  return commands;
}
