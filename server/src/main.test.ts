import { expect, it } from 'vitest';

import { createApiClient } from '../test/apiClient.js';
import { buildChanges } from '../test/builders.js';
import { lockTable } from '../test/databaseFaults.js';
import { spawnEntry } from '../test/entryProcess.js';
import { startTestServer } from '../test/testServer.js';
import { signInUser } from '../test/testUser.js';
import { syncState } from './db/tables/records.js';
import { getEpoch } from './modules/sync/epoch.js';

const server = await startTestServer();

const SETTINGS = {
  DATABASE_URL: server.storage.databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  MEDIA_DIRECTORY: server.storage.mediaDirectory,
  SMS_GATEWAY_URL: `${server.url}/unused`,
};

it('exits with the name of a missing setting', async () => {
  const { exitCode, getOutput } = spawnEntry(['src/main.ts'], { ...SETTINGS, MEDIA_DIRECTORY: undefined });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('MEDIA_DIRECTORY: Setting is required');
});

it('answers a request in flight before it exits on SIGTERM', async () => {
  const { token } = await signInUser(server);
  const { child, exitCode, waitForOutput } = spawnEntry(['src/main.ts'], SETTINGS);
  const api = createApiClient(`http://127.0.0.1:${await waitForOutput(/"port":(\d+)/)}`, token);
  const { waitForBlockedQuery, releaseLock } = await lockTable(server.storage, 'horses');
  const response = Promise.resolve(api.post('/sync/push').send({ changes: buildChanges('horse') }));
  await waitForBlockedQuery();

  child.kill('SIGTERM');
  await waitForOutput(/Server stopping/);
  await releaseLock();

  expect((await response).body.results).toMatchObject([{ status: 'accepted' }]);
  expect(await exitCode).toBe(0);
});

it('rotates the epoch of a restored database before it listens', async () => {
  await server.database.update(syncState).set({ databaseFingerprint: 'another database' });
  const previousEpoch = await getEpoch(server.database);

  await spawnEntry(['src/main.ts'], SETTINGS).waitForOutput(/Server listening/);

  expect(await getEpoch(server.database)).not.toBe(previousEpoch);
});

it('rotates the epoch on demand with DATABASE_URL as the only setting', async () => {
  const previousEpoch = await getEpoch(server.database);

  const { exitCode } = spawnEntry(['src/rotateEpoch.ts'], { DATABASE_URL: SETTINGS.DATABASE_URL });

  expect(await exitCode).toBe(0);
  expect(await getEpoch(server.database)).not.toBe(previousEpoch);
});
