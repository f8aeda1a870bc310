import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database, Transaction } from '../../db/database.js';

const CHANNEL = 'push_events';
const RECONNECT_DELAY_MS = 1000;

export type PushEvent =
  | { readonly type: 'records_changed'; readonly userId: string; readonly sourceSessionId?: string }
  | { readonly type: 'session_revoked'; readonly sessionId: string };

interface PushEventHandlers {
  readonly onEvent: (event: PushEvent) => void;
  /** Called on each connection. Events sent while there was none are lost. */
  readonly onListening: () => void;
}

/** Every server instance receives `event` when `transaction` commits, and none if it rolls back. */
export async function sendPushEvent(transaction: Transaction, event: PushEvent): Promise<void> {
  await transaction.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`);
}

/** Listens on a dedicated connection, which it reopens when lost. Returns a function that unsubscribes. */
export async function subscribeToPushEvents(
  database: Database,
  logger: Logger,
  { onEvent, onListening }: PushEventHandlers,
): Promise<() => void> {
  let client: pg.Client;
  let reconnectTimeout: NodeJS.Timeout | undefined;

  function scheduleReconnect(): void {
    reconnectTimeout = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
  }

  async function connectListener(): Promise<void> {
    client = new pg.Client(database.$client.options);
    client.on('notification', ({ payload }) => payload && onEvent(JSON.parse(payload) as PushEvent));
    client.on('error', (err) => logger.warn({ err }, 'Push listener lost its database connection'));
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      onListening();
    } catch (err) {
      logger.warn({ err }, 'Push listener could not connect to the database');
      await client.end();
    }
  }

  await connectListener();
  return () => {
    clearTimeout(reconnectTimeout);
    client.off('end', scheduleReconnect);
    void client.end();
  };
}
