import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { DEV_CONFIG } from './config.js';

export interface Storage {
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
}

export interface TemporaryStorage extends Storage {
  readonly databaseName: string;
  readonly removeStorage: () => Promise<void>;
}

/** Its message is one line that says what to set. */
export class DatabaseConnectionError extends Error {}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_CONFIG.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `text` in the `postgres` maintenance database, on the server of DATABASE_URL. */
export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? 'refused the login' : 'is unreachable';
    throw new DatabaseConnectionError(
      `PostgreSQL at ${client.host}:${client.port} ${reason}. ` +
        'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/equistre to a running server.',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database of DATABASE_URL if it is missing. */
export async function openPersistentStorage(): Promise<Storage> {
  const databaseName = decodeURI(new URL(DEV_CONFIG.DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
  return { databaseUrl: DEV_CONFIG.DATABASE_URL, mediaDirectory: DEV_CONFIG.MEDIA_DIRECTORY };
}

/** Creates an empty media directory, and a database that is empty or a copy of `templateName`. */
export async function createTemporaryStorage(templateName = 'template1'): Promise<TemporaryStorage> {
  const databaseName = `equistre_temporary_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'equistre-media-'));

  async function removeStorage(): Promise<void> {
    await runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { databaseName, databaseUrl: getDatabaseUrl(databaseName), mediaDirectory, removeStorage };
}
