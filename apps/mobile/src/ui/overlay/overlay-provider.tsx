import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import {
  OverlayCommandContext,
  OverlayStateContext,
  type Confirmation,
  type OverlayCommands,
  type ToastMessage,
} from './overlay-context';
import { OverlayOutlet } from './overlay-outlet';
// In a browser, this module must load before the router mounts.
import './use-navigation-guard';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 8000;

export function OverlayProvider({ children }: PropsWithChildren) {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [toast, setToast] = useState<ToastMessage>();

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'danger' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // A confirmation that another replaces counts as cancelled. A settled promise ignores this call.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  const commands = useMemo<OverlayCommands>(
    () => ({
      requestConfirmation: (options) =>
        new Promise((resolvePromise) => {
          const request: Confirmation = {
            ...options,
            resolve(isConfirmed) {
              resolvePromise(isConfirmed);
              setConfirmation((current) => (current === request ? undefined : current));
            },
          };
          setConfirmation(request);
        }),
      showToast: (message, options) => setToast({ message, ...options }),
      registerLayer(layerId) {
        setLayerIds((ids) => [...ids, layerId]);
        return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
      },
    }),
    [],
  );

  return (
    <OverlayCommandContext value={commands}>
      <OverlayStateContext value={{ layerIds, confirmation, toast }}>
        {children}
        <OverlayOutlet />
      </OverlayStateContext>
    </OverlayCommandContext>
  );
}
