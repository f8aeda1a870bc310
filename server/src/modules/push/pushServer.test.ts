import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { buildChanges } from '../../../test/builders.js';
import { openSocket, registerDevice, subscribeDevice } from '../../../test/pushSocket.js';
import { startExtraInstance, startTestServer } from '../../../test/testServer.js';
import {
  activateReferral,
  deleteAccount,
  pushChanges,
  signInUser,
  type TestUser,
} from '../../../test/testUser.js';
import { devices } from '../../db/tables/accounts.js';
import { HEARTBEAT_INTERVAL_MS } from './heartbeat.js';
import { CLOSE_CODES, CREDENTIALS_TIMEOUT_MS } from './pushServer.js';

const RECORDS_CHANGED = { type: 'records_changed' };
const ABNORMAL_CLOSURE_CODE = 1006;
const MESSAGE_TOO_BIG_CODE = 1009;

const server = await startTestServer();

/** Events arrive in commit order, so each message that `action` causes precedes the close on sign-out. */
async function collectMessages(device: TestUser, action: () => Promise<unknown>) {
  const { messages, closeCode } = await subscribeDevice(device);
  await action();
  await device.api.post('/auth/sign-out');
  await closeCode;
  return messages;
}

describe('records_changed', () => {
  it('is sent on subscription', async () => {
    const user = await signInUser(server);
    const pushToken = await registerDevice(user);
    const { socket } = await openSocket(server);

    socket.send(JSON.stringify({ token: user.token, pushToken }));

    const [message] = await once(socket, 'message');
    expect(JSON.parse(message)).toEqual(RECORDS_CHANGED);
  });

  it('reaches a device on another instance', async () => {
    const deviceA = await signInUser(server);
    const deviceB = await signInUser(await startExtraInstance(server), deviceA.phone);

    const messages = await collectMessages(deviceB, () =>
      pushChanges(deviceA, buildChanges('plannedAct', 3)),
    );

    expect(messages).toEqual([RECORDS_CHANGED]);
  });

  it('reaches a referrer when its code is redeemed', async () => {
    const referrer = await signInUser(server);
    const { code } = (await activateReferral(referrer)).body;
    const user = await signInUser(server);

    const messages = await collectMessages(referrer, () => user.api.post('/referral/redeem').send({ code }));

    expect(messages).toEqual([RECORDS_CHANGED]);
  });

  it('is not sent to the session that pushed', async () => {
    const user = await signInUser(server);

    const messages = await collectMessages(user, () => pushChanges(user, buildChanges('horse')));

    expect(messages).toEqual([]);
  });

  it('is not sent to another account', async () => {
    const [user, otherUser] = [await signInUser(server), await signInUser(server)];

    const messages = await collectMessages(otherUser, () => pushChanges(user, buildChanges('horse')));

    expect(messages).toEqual([]);
  });

  it('is not sent for a replay', async () => {
    const deviceA = await signInUser(server);
    const deviceB = await signInUser(server, deviceA.phone);
    const changes = buildChanges('horse');
    await pushChanges(deviceA, changes);

    const messages = await collectMessages(deviceB, () => pushChanges(deviceA, changes));

    expect(messages).toEqual([]);
  });
});

describe('credentials', () => {
  it.each([
    ['malformed JSON', '{"token":', CLOSE_CODES.policyViolation],
    ['wrong types', '{"token":1,"pushToken":[]}', CLOSE_CODES.policyViolation],
    [
      'an unknown token',
      JSON.stringify({ token: 'unknown', pushToken: randomUUID() }),
      CLOSE_CODES.policyViolation,
    ],
    ['an oversized message', 'a'.repeat(2000), MESSAGE_TOO_BIG_CODE],
  ])('close the socket on %s', async (_label, message, expectedCloseCode) => {
    const { socket, closeCode } = await openSocket(server);

    socket.send(message);

    expect(await closeCode).toBe(expectedCloseCode);
  });

  it('close the socket on the pushToken of another account', async () => {
    const user = await signInUser(server);
    await registerDevice(user);
    const pushToken = await registerDevice(await signInUser(server));
    const { socket, closeCode } = await openSocket(server);

    socket.send(JSON.stringify({ token: user.token, pushToken }));

    expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  });

  it('close the socket when late', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { closeCode } = await openSocket(server);

    vi.advanceTimersByTime(CREDENTIALS_TIMEOUT_MS);

    expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  });
});

describe('revocation', () => {
  it('closes the socket on sign-out through another instance', async () => {
    const user = await signInUser(server);
    const { closeCode } = await subscribeDevice({ ...user, server: await startExtraInstance(server) });

    await user.api.post('/auth/sign-out');

    expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  });

  it('closes the socket of another device on account deletion', async () => {
    const deviceA = await signInUser(server);
    const { closeCode } = await subscribeDevice(await signInUser(server, deviceA.phone));

    await deleteAccount(deviceA);

    expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  });

  it('deletes the device on sign-out', async () => {
    const user = await signInUser(server);
    const pushToken = await registerDevice(user);

    await user.api.post('/auth/sign-out');

    expect(await server.database.$count(devices, eq(devices.pushToken, pushToken))).toBe(0);
  });
});

describe('heartbeat', () => {
  it('terminates a socket that misses a ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { closeCode } = await subscribeDevice(await signInUser(server), { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await closeCode).toBe(ABNORMAL_CLOSURE_CODE);
  });

  it('keeps a socket that answers each ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { socket } = await subscribeDevice(await signInUser(server));

    for (let pingCount = 0; pingCount < 3; pingCount += 1) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await once(socket, 'ping');
      // This round trip shows that the server has read the pong.
      socket.ping();
      await once(socket, 'pong');
    }

    expect(socket.readyState).toBe(socket.OPEN);
  });
});
