import { SOCKET_PATH, SOCKET_PING_TEXT, type SocketFrame } from '@potluck/contract/socket';
import type { SocketHandle } from '../../device/network/network-adapter';
import type { SyncEnvironment } from '../sync-environment';
import { computeRetryDelay } from '../sync-timing';

interface RealtimeOptions {
  /** Selects the link cookie of a link principal. */
  eventId?: string;
  headers: Record<string, string>;
  onOpen(): void;
  onFrame(frame: SocketFrame): void;
  onClose(): void;
}

/** One WebSocket that reconnects with backoff and detects a silent peer by pinging it. */
export class RealtimeConnection {
  private socket: SocketHandle | null = null;
  private isOpen = false;
  private failedAttemptCount = 0;
  /** The next step of the current state: a reconnection, a ping or a timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly options: RealtimeOptions,
  ) {}

  /** Connects without delay, or verifies that the open socket is still alive. */
  ensureConnection(): void {
    if (this.isOpen) this.sendPing();
    else this.openSocket();
  }

  closeSocket(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isOpen = false;
    socket?.close();
  }

  private openSocket(): void {
    this.closeSocket();
    const { network } = this.environment;
    const { eventId, headers } = this.options;
    const url = `${network.serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}${eventId ? `?eventId=${eventId}` : ''}`;
    const socket = network.openSocket(url, headers, {
      onOpen: () => {
        if (socket !== this.socket) return;
        this.isOpen = true;
        this.schedulePing();
        this.options.onOpen();
      },
      onMessage: (text) => {
        if (socket !== this.socket) return;
        this.failedAttemptCount = 0;
        this.schedulePing();
        this.options.onFrame(JSON.parse(text));
      },
      onClose: () => {
        if (socket === this.socket) this.handleClose();
      },
    });
    this.socket = socket;
    this.scheduleTimeout();
  }

  private handleClose(): void {
    this.closeSocket();
    this.setTimer(
      () => this.openSocket(),
      computeRetryDelay(this.environment.timing, ++this.failedAttemptCount),
    );
    this.options.onClose();
  }

  private sendPing(): void {
    this.scheduleTimeout();
    this.socket?.send(SOCKET_PING_TEXT);
  }

  private schedulePing(): void {
    this.setTimer(() => this.sendPing(), this.environment.timing.pingIntervalMs);
  }

  private scheduleTimeout(): void {
    this.setTimer(() => this.handleClose(), this.environment.timing.requestTimeoutMs);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
