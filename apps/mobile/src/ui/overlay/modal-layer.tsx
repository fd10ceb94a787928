import { useContext, useEffect, useId } from 'react';
import { ModalWindow, type ModalWindowProps } from './modal-window';
import { OverlayStateContext, useOverlayCommands } from './overlay-context';
import { OverlayOutlet } from './overlay-outlet';
import { useCloseOnNavigation } from './use-close-on-navigation';

/** A full-window modal, open while mounted, that shows confirmations and toasts above its content. */
export function ModalLayer({ children, ...windowProps }: ModalWindowProps) {
  const layerId = useId();
  const { registerLayer } = useOverlayCommands();
  useEffect(() => registerLayer(layerId), [registerLayer, layerId]);
  const { layerIds, confirmation } = useContext(OverlayStateContext);
  const isCovered = Boolean(confirmation) || layerIds.slice(0, -1).includes(layerId);
  useCloseOnNavigation(windowProps.onClose, { isCovered });

  return (
    <ModalWindow isCovered={isCovered} {...windowProps}>
      {children}
      <OverlayOutlet layerId={layerId} />
    </ModalWindow>
  );
}
