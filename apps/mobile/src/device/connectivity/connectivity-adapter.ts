/** Signals that the server's reachability may have changed. Each returns its unsubscribe function. */
export interface ConnectivityAdapter {
  subscribeToNetworkChanges(listener: () => void): () => void;
  subscribeToForeground(listener: () => void): () => void;
}
