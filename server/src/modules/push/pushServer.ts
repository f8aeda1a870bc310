import type { Server } from 'node:http';

import type { Logger } from 'pino';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Database } from '../../db/database.js';
import { getSessionId } from '../auth/sessions.js';
import { findDeviceUserId } from './devices.js';
import { type PushEvent, subscribeToPushEvents } from './events.js';
import { startHeartbeat } from './heartbeat.js';
import { type SocketCredentials, socketCredentialsSchema } from './schemas.js';

export const CREDENTIALS_TIMEOUT_MS = 10_000;
export const CLOSE_TIMEOUT_MS = 1000;
export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012 } as const;

const MAX_MESSAGE_BYTES = 1024;
// With the default `closeTimeout`, one phone that has lost its network delays a shutdown by 30 seconds.
const SOCKET_OPTIONS = { path: '/push', maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
const RECORDS_CHANGED_MESSAGE = JSON.stringify({ type: 'records_changed' });

interface Subscription {
  readonly sessionId: string;
  /** Undefined while the credentials are being checked. */
  userId?: string;
}

function parseCredentials(message: Buffer): SocketCredentials | undefined {
  try {
    return socketCredentialsSchema.parse(JSON.parse(message.toString()));
  } catch {
    return undefined;
  }
}

/** Serves the WebSocket at `/push`. Returns a function that stops it. */
export async function startPushServer(
  httpServer: Server,
  database: Database,
  logger: Logger,
): Promise<() => void> {
  const socketServer = new WebSocketServer({ server: httpServer, ...SOCKET_OPTIONS });
  const subscriptions = new Map<WebSocket, Subscription>();

  async function subscribeSocket(socket: WebSocket, message: Buffer): Promise<void> {
    const credentials = parseCredentials(message);
    if (!credentials) {
      socket.close(CLOSE_CODES.policyViolation, 'Expected {token, pushToken}');
      return;
    }
    // Registered before the query, so that a revocation during the query closes the socket.
    const subscription: Subscription = { sessionId: getSessionId(credentials.token) };
    subscriptions.set(socket, subscription);
    subscription.userId = await findDeviceUserId(database, subscription.sessionId, credentials.pushToken);
    if (subscription.userId) {
      // Covers the writes between the device's last pull and this subscription.
      socket.send(RECORDS_CHANGED_MESSAGE);
    } else {
      socket.close(CLOSE_CODES.policyViolation, 'Unknown token or pushToken');
    }
  }

  function dispatchEvent(event: PushEvent): void {
    for (const [socket, { sessionId, userId }] of subscriptions) {
      if (event.type === 'session_revoked' && event.sessionId === sessionId) {
        socket.close(CLOSE_CODES.policyViolation, 'Token revoked');
      } else if (
        event.type === 'records_changed' &&
        event.userId === userId &&
        event.sourceSessionId !== sessionId
      ) {
        socket.send(RECORDS_CHANGED_MESSAGE);
      }
    }
  }

  /** A device that reconnects is authenticated again and pulls, which makes up for any missed event. */
  function requestReconnects(): void {
    socketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.serviceRestart));
  }

  socketServer.on('connection', (socket) => {
    startHeartbeat(socket);
    const credentialsTimeout = setTimeout(
      () => socket.close(CLOSE_CODES.policyViolation, 'Credentials timed out'),
      CREDENTIALS_TIMEOUT_MS,
    );
    socket.once('message', (message: Buffer) => {
      clearTimeout(credentialsTimeout);
      subscribeSocket(socket, message).catch((err: unknown) => {
        logger.error({ err }, 'Push subscription failed');
        socket.close(CLOSE_CODES.serviceRestart);
      });
    });
    socket.on('error', (err) => logger.debug({ err }, 'Push socket failed'));
    socket.on('close', () => {
      clearTimeout(credentialsTimeout);
      subscriptions.delete(socket);
    });
  });

  const unsubscribeFromEvents = await subscribeToPushEvents(database, logger, {
    onEvent: dispatchEvent,
    onListening: requestReconnects,
  });
  return () => {
    unsubscribeFromEvents();
    socketServer.close();
    requestReconnects();
  };
}
