export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened. Not called after `SocketConnection.close`. */
  onClose: (code?: number) => void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

/** The connection to Niyam's server. */
export interface Transport {
  /** The API's address, without a trailing slash. */
  baseUrl: string;
  sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
  openSocket(listeners: SocketListeners): SocketConnection;
}
