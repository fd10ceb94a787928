export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text(): Promise<string>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also follows a failed connection attempt. */
  onClose(): void;
}

export interface SocketHandle {
  send(text: string): void;
  close(): void;
}

export interface NetworkAdapter {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  openSocket(
    url: string,
    headers: Record<string, string>,
    listeners: SocketListeners,
  ): SocketHandle;
}
