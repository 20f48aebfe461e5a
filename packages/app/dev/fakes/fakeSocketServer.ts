import type { ClientMessage, ServerMessage } from '../../src/api/types';
import type { SocketConnection, SocketListeners } from '../../src/services/Transport';

/** The server's end of the WebSocket. It accepts any token and answers pings while `isReachable` returns true. */
export function createFakeSocketServer(isReachable: () => boolean) {
  const clients = new Set<SocketListeners>();
  const sentMessages: ClientMessage[] = [];

  /** Delivers a message to the app. */
  function sendMessage(message: ServerMessage) {
    clients.forEach((client) => client.onMessage(JSON.stringify(message)));
  }

  function closeSockets(code?: number) {
    const closedClients = [...clients];
    clients.clear();
    closedClients.forEach((client) => client.onClose(code));
  }

  function receiveMessage(message: ClientMessage) {
    if (!isReachable()) return;
    sentMessages.push(message);
    if (message.type === 'authenticate') sendMessage({ type: 'authenticated' });
    if (message.type === 'ping') sendMessage({ type: 'pong' });
  }

  function openSocket(client: SocketListeners): SocketConnection {
    clients.add(client);
    void Promise.resolve().then(() => {
      if (!isReachable()) closeSockets();
      if (clients.has(client)) client.onOpen();
    });
    return { send: (text) => receiveMessage(JSON.parse(text)), close: () => clients.delete(client) };
  }

  return { openSocket, sendMessage, closeSockets, sentMessages, getOpenSocketCount: () => clients.size };
}
