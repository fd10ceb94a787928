import { useEffect, useId } from 'react';
import { ModalWindow, type ModalWindowProps } from './overlay/modal-window';
import { useOverlayCommands } from './overlay/overlay-context';
import { OverlayOutlet } from './overlay/overlay-outlet';

/** A full-window modal, open while mounted, that shows confirmations and toasts above its content. */
export function ModalLayer({ children, ...windowProps }: ModalWindowProps) {
  const layerId = useId();
  const { registerLayer } = useOverlayCommands();
  useEffect(() => registerLayer(layerId), [registerLayer, layerId]);

  return (
    <ModalWindow {...windowProps}>
      {children}
      <OverlayOutlet layerId={layerId} />
    </ModalWindow>
  );
}
