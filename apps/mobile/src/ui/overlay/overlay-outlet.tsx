import { useContext } from 'react';
import { ConfirmDialog } from './confirm-dialog';
import { OverlayStateContext } from './overlay-context';
import { Toast } from './toast';

/**
 * The root and every modal have an outlet, and only the topmost one renders: a modal hides the
 * toasts under it, and iOS presents a second modal only from inside the first.
 */
export function OverlayOutlet({ layerId }: { layerId?: string }) {
  const { layerIds, confirmation, toast } = useContext(OverlayStateContext);
  if (layerId !== layerIds.at(-1)) return null;
  return (
    <>
      <Toast toast={toast} />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
