import type { ConnectivityAdapter } from '@potluck/mobile/src/device/connectivity/connectivity-adapter';

export class FakeConnectivity implements ConnectivityAdapter {
  private readonly foregroundListeners = new Set<() => void>();

  subscribeToNetworkChanges() {
    return () => {};
  }

  subscribeToForeground(listener: () => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  emitForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }
}
