import type { Unsubscribe } from '../services/Services';
import type { SocketConnection, Transport } from '../services/Transport';
import type { Store } from '../state/Store';
import type { ClientMessage, ServerMessage, ServerMessageOfType } from './types';

import { createEmitter } from '../services/emitter';
import { isServerReachableAtom, isSocketConnectedAtom } from '../state/connection';
import { sessionAtom } from '../state/session';

export const CLOSE_CODE_NOT_AUTHENTICATED = 4401;
export const HEARTBEAT_INTERVAL_MS = 10_000;
export const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

export interface Socket {
  /** Connects, and reconnects after every failure until `stop` is called. */
  start(): void;
  stop(): void;
  /** Skips the rest of the reconnection delay, if one is running. */
  reconnectNow(): void;
  /** Drops the message if the socket is not connected. */
  send(message: ClientMessage): void;
  subscribe<Type extends ServerMessage['type']>(
    type: Type,
    handler: (message: ServerMessageOfType<Type>) => void,
  ): Unsubscribe;
}

interface SocketOptions {
  transport: Transport;
  store: Store;
  refreshSession: () => Promise<void>;
  /** Called when the connection is lost, and after each failed attempt to restore it. */
  onFailure: () => void;
}

export function createSocket({ transport, store, refreshSession, onFailure }: SocketOptions): Socket {
  const messages = createEmitter<ServerMessage>();
  let connection: SocketConnection | null = null;
  let isStarted = false;
  let isAwaitingReply = false;
  let failureCount = 0;
  // Runs the next heartbeat while a connection exists, and the next attempt while none does.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connect() {
    if (!isStarted || connection) return;
    clearTimeout(timer);
    connection = transport.openSocket({ onOpen: authenticate, onMessage: handleMessage, onClose: handleFailure });
    awaitReply();
  }

  function disconnect() {
    clearTimeout(timer);
    connection?.close();
    connection = null;
    store.set(isSocketConnectedAtom, false);
  }

  function writeMessage(message: ClientMessage) {
    connection?.send(JSON.stringify(message));
  }

  function authenticate() {
    const session = store.get(sessionAtom);
    if (session) writeMessage({ type: 'authenticate', access_token: session.access_token });
  }

  function awaitReply() {
    isAwaitingReply = true;
    timer = setTimeout(runHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function runHeartbeat() {
    if (isAwaitingReply) return handleFailure();
    awaitReply();
    writeMessage({ type: 'ping' });
  }

  function handleMessage(text: string) {
    const message: ServerMessage = JSON.parse(text);
    if (message.type === 'authenticated' || message.type === 'pong') {
      isAwaitingReply = false;
      failureCount = 0;
      store.set(isSocketConnectedAtom, true);
      store.set(isServerReachableAtom, true);
    }
    messages.emit(message);
  }

  function handleFailure(closeCode?: number) {
    disconnect();
    timer = setTimeout(
      closeCode === CLOSE_CODE_NOT_AUTHENTICATED ? refreshAndConnect : connect,
      getReconnectDelayMs(failureCount++),
    );
    onFailure();
  }

  function refreshAndConnect() {
    // A refused refresh ends the session, which stops the socket. After any other error the next attempt retries it.
    refreshSession().then(connect, connect);
  }

  return {
    start() {
      isStarted = true;
      connect();
    },
    stop() {
      isStarted = false;
      disconnect();
    },
    reconnectNow: connect,
    send(message) {
      if (store.get(isSocketConnectedAtom)) writeMessage(message);
    },
    subscribe(type, handler) {
      return messages.subscribe((message) => {
        if (message.type === type) handler(message as ServerMessageOfType<typeof type>);
      });
    },
  };
}

/** Exponential backoff with jitter, so that a server restart does not bring every phone back at once. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
