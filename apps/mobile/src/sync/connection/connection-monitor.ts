import { buildEndpointPath } from '@potluck/contract/endpoint';
import { serviceEndpoints } from '@potluck/contract/service';
import type { ConnectivityAdapter } from '../../device/connectivity/connectivity-adapter';
import type { NetworkAdapter } from '../../device/network/network-adapter';
import { ConnectionError } from '../api-errors';
import { ObservableValue } from '../observable-value';
import { parseApiResponse, sendRequest } from '../send-request';
import { computeRetryDelay, type SyncTiming } from '../sync-timing';

const HEALTH_PATH = buildEndpointPath(serviceEndpoints.getHealth, {});
const INTERACTIVE_PROBE_TIMEOUT_MS = 2000;

/**
 * Derives "online" from the outcome of requests. The operating system reports a connection that
 * hangs as connected, so its signals only cause a probe.
 */
export class ConnectionMonitor {
  readonly isOnline = new ObservableValue(true);
  /** Advances whenever clients may have missed changes: on reconnection and on foreground. */
  readonly resumeCount = new ObservableValue(0);
  private failedProbeCount = 0;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private latestProbeId = 0;
  private unsubscribeCallbacks: (() => void)[] = [];
  private isRunning = false;

  constructor(
    private readonly network: NetworkAdapter,
    private readonly connectivity: ConnectivityAdapter,
    private readonly timing: SyncTiming,
  ) {}

  start(): void {
    this.isRunning = true;
    this.unsubscribeCallbacks = [
      this.connectivity.subscribeToNetworkChanges(() => void this.probeServer()),
      this.connectivity.subscribeToForeground(() => {
        if (this.isOnline.getValue()) this.publishResume();
        else void this.probeServer();
      }),
    ];
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.probeTimer);
    for (const unsubscribe of this.unsubscribeCallbacks) unsubscribe();
  }

  reportSuccess(): void {
    if (this.isOnline.getValue()) return;
    clearTimeout(this.probeTimer);
    this.latestProbeId += 1;
    this.failedProbeCount = 0;
    this.isOnline.setValue(true);
    this.publishResume();
  }

  reportFailure(): void {
    if (this.isOnline.getValue()) this.scheduleProbe();
  }

  /** While offline, throws `ConnectionError` unless a probe succeeds quickly, so a tap never hangs. */
  async requireConnection(): Promise<void> {
    if (this.isOnline.getValue()) return;
    let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => {
      timeoutTimer = setTimeout(resolve, INTERACTIVE_PROBE_TIMEOUT_MS);
    });
    await Promise.race([this.probeServer(), timeout]);
    clearTimeout(timeoutTimer);
    if (!this.isOnline.getValue())
      throw new ConnectionError(`GET ${HEALTH_PATH} received no response`);
  }

  async probeServer(): Promise<void> {
    if (!this.isRunning) return;
    clearTimeout(this.probeTimer);
    const probeId = ++this.latestProbeId;
    const request = { url: this.network.serverUrl + HEALTH_PATH, method: 'GET', headers: {} };
    const isReachable = await sendRequest(this.network, request, this.timing.requestTimeoutMs)
      .then(parseApiResponse)
      .then(
        () => true,
        (error: unknown) => !(error instanceof ConnectionError),
      );
    // A probe that hung on the previous network says nothing about the current one.
    if (probeId !== this.latestProbeId) return;
    if (isReachable) this.reportSuccess();
    else this.scheduleProbe();
  }

  private scheduleProbe(): void {
    if (!this.isRunning) return;
    this.isOnline.setValue(false);
    clearTimeout(this.probeTimer);
    this.probeTimer = setTimeout(
      () => void this.probeServer(),
      computeRetryDelay(this.timing, ++this.failedProbeCount),
    );
  }

  private publishResume(): void {
    this.resumeCount.setValue(this.resumeCount.getValue() + 1);
  }
}
