import type { ConnectivityAdapter } from '@potluck/mobile/src/device/connectivity/connectivity-adapter';

export class FakeConnectivity implements ConnectivityAdapter {
  private readonly networkListeners = new Set<() => void>();
  private readonly foregroundListeners = new Set<() => void>();

  subscribeToNetworkChanges(listener: () => void) {
    this.networkListeners.add(listener);
    return () => void this.networkListeners.delete(listener);
  }

  subscribeToForeground(listener: () => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  emitNetworkChange(): void {
    for (const listener of this.networkListeners) listener();
  }

  emitForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }
}
