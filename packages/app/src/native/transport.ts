import type { Transport } from '../services/Transport';

export function createTransport(baseUrl: string): Transport {
  return {
    baseUrl,
    sendRequest: (request, signal) => fetch(request, { signal }),
    openSocket({ onOpen, onMessage, onClose }) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`);
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(event.data);
      socket.onclose = (event) => onClose(event.code);
      return {
        send: (text) => socket.send(text),
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
