import type { WebSocket } from 'ws';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Terminates `socket` when it misses a ping: a phone that loses its network sends no close frame. */
export function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const interval = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
    } else {
      isPongPending = true;
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.on('close', () => clearInterval(interval));
}
