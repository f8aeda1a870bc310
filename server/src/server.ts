import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';
import type { Logger } from 'pino';

import type { Database } from './db/database.js';
import { startPushServer } from './modules/push/pushServer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ServerOptions {
  readonly database: Database;
  readonly logger: Logger;
  readonly port: number;
  /** Every interface when undefined. */
  readonly host: string | undefined;
}

interface RunningServer {
  readonly port: number;
  /** Refuses new connections, and resolves when the requests in flight have been answered. */
  readonly stopServer: () => Promise<void>;
}

/** Serves `app` and the push WebSocket on one port. */
export async function startServer(
  app: Express,
  { database, logger, port, host }: ServerOptions,
): Promise<RunningServer> {
  const httpServer = createServer(app).listen(port, host);
  await once(httpServer, 'listening');
  const stopPushServer = await startPushServer(httpServer, database, logger);

  async function stopServer(): Promise<void> {
    stopPushServer();
    httpServer.close();
    // `close` leaves a keep-alive connection open if it becomes idle afterwards.
    const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer, 'close');
    clearInterval(idleCheck);
    clearTimeout(shutdownTimeout);
  }

  return { port: (httpServer.address() as AddressInfo).port, stopServer };
}

/** The listeners stay registered, so a repeated signal does not interrupt the shutdown. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
