import type pg from 'pg';
import { describe, expect, it } from 'vitest';

import { describeError } from '../test/apiClient.js';
import { buildChanges } from '../test/builders.js';
import { lockTable, startOutage, terminateConnections } from '../test/databaseFaults.js';
import { sendPartialRequest } from '../test/partialRequest.js';
import { subscribeDevice } from '../test/pushSocket.js';
import { startExtraInstance, startTestServer } from '../test/testServer.js';
import { pullPage, pushChanges, signInUser, type TestUser } from '../test/testUser.js';
import { runTransaction } from './db/database.js';
import { CLOSE_CODES } from './modules/push/pushServer.js';

const server = await startTestServer();

describe('a database outage', () => {
  it('makes /health answer 503', async () => {
    await startOutage(server.storage);

    const response = await server.api.get('/health');

    expect(describeError(response)).toBe('503 database_unavailable');
  });

  it('is not reported as an invalid token', async () => {
    const user = await signInUser(server);
    await startOutage(server.storage);

    const response = await user.api.get('/sync/pull');

    expect(describeError(response)).toBe('500 internal_error');
  });

  it('needs no restart once it ends', async () => {
    const user = await signInUser(server);
    const endOutage = await startOutage(server.storage);

    await endOutage();

    expect(await pushChanges(user, buildChanges('horse'))).toMatchObject([{ status: 'accepted' }]);
  });

  it('makes push sockets reconnect, after which they get messages again', async () => {
    const instance = await startExtraInstance(server);
    const deviceA = await signInUser(instance);
    const deviceB = await signInUser(instance, deviceA.phone);
    const { closeCode } = await subscribeDevice(deviceB);
    const endOutage = await startOutage(server.storage);
    await expect.poll(() => instance.logLines.join()).toContain('Push listener could not connect');

    await endOutage();

    expect(await closeCode).toBe(CLOSE_CODES.serviceRestart);
    const { messages } = await subscribeDevice(deviceB);
    await pushChanges(deviceA, buildChanges('horse'));
    await expect.poll(() => messages).toHaveLength(1);
  });

  it('leaks no client when it starts just before BEGIN', async () => {
    const pool = server.database.$client;
    pool.once('acquire', (client: pg.Client) => client.connection.stream.destroy());

    const transaction = runTransaction(server.database, () => Promise.resolve());

    await expect(transaction).rejects.toThrow('begin');
    expect(pool.totalCount).toBe(pool.idleCount);
  });
});

describe('a push that is cut off', () => {
  const changes = [...buildChanges('horse', 5), ...buildChanges('movement', 5)];

  async function countPushedRecords(user: TestUser) {
    const { records } = await pullPage(user);
    return records.filter(({ entity }) => entity !== 'referral').length;
  }

  /** Starts a push and pauses it after it has written its horses and before its movements. */
  async function startPausedPush(user: TestUser) {
    const { waitForBlockedQuery, releaseLock } = await lockTable(server.storage, 'movements');
    const request = user.api.post('/sync/push').send({ changes });
    const completion = Promise.allSettled([request]);
    await waitForBlockedQuery();
    return { request, completion, releaseLock };
  }

  it('stores nothing when the database connection is lost', async () => {
    const user = await signInUser(server);
    const { completion, releaseLock } = await startPausedPush(user);

    await terminateConnections(server.storage);
    await releaseLock();

    expect(await completion).toMatchObject([{ value: { status: 500 } }]);
    expect(await countPushedRecords(user)).toBe(0);
  });

  it('stores everything when the client disconnects after sending it', async () => {
    const user = await signInUser(server);
    const { request, completion, releaseLock } = await startPausedPush(user);

    request.abort();
    await completion;
    await releaseLock();

    await expect.poll(() => countPushedRecords(user)).toBe(changes.length);
  });

  it('stores nothing when the client disconnects while sending it', async () => {
    const user = await signInUser(server);
    // The missing last byte is white space, so the part that arrives is valid JSON.
    const body = Buffer.from(`${JSON.stringify({ changes })} `);
    const { abortRequest } = await sendPartialRequest(user, {
      method: 'POST',
      path: '/sync/push',
      contentType: 'application/json',
      body,
    });

    await abortRequest();

    expect(await countPushedRecords(user)).toBe(0);
  });
});
