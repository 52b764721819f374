import type { WebSocket } from 'ws';

import { SECOND_MS } from '@/domain/time';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const PING_INTERVAL_MS = 30 * SECOND_MS;

/** Messages are UTF-8 buffers, so that all clients share one copy of each. */
interface FeedClients {
  addClient: (socket: WebSocket, initialMessages: Buffer[]) => void;
  broadcastMessage: (message: Buffer) => void;
  disconnectAll: () => void;
}

function sendMessage(socket: WebSocket, message: Buffer): void {
  // The client has stopped reading. It loads what it missed from the history when it reconnects.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(message, { binary: false });
}

/** At the usual strike rate, a client that stops reading would take hours to reach MAX_BUFFERED_BYTES. */
function disconnectWhenUnresponsive(socket: WebSocket): void {
  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(pingTimer));
}

export function createFeedClients(): FeedClients {
  const sockets = new Set<WebSocket>();
  return {
    addClient: (socket, initialMessages) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      disconnectWhenUnresponsive(socket);
      initialMessages.forEach((message) => sendMessage(socket, message));
    },
    broadcastMessage: (message) => sockets.forEach((socket) => sendMessage(socket, message)),
    disconnectAll: () => sockets.forEach((socket) => socket.terminate()),
  };
}
