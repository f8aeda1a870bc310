import { randomUUID } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { buildChange } from '../../../dev/buildChange.js';
import { describeError } from '../../../test/apiClient.js';
import { buildChanges, buildJpeg, buildRecord } from '../../../test/builders.js';
import { sendPartialRequest } from '../../../test/partialRequest.js';
import { registerDevice } from '../../../test/pushSocket.js';
import { listMediaPaths, startTestServer } from '../../../test/testServer.js';
import {
  activateReferral,
  deleteAccount,
  generatePhone,
  getWrongCode,
  pullPage,
  pushChanges,
  requestCode,
  signInUser,
  type TestUser,
  uploadImage,
} from '../../../test/testUser.js';
import { pushableEntitySchema } from '../sync/recordSchemas.js';

const server = await startTestServer();

/** Creates an account with an image and a row in every table that can hold one of its rows. */
async function createFilledAccount() {
  const user = await signInUser(server);
  const changes = pushableEntitySchema.options.map((entity) =>
    buildChange(entity, buildRecord(entity, { id: user.id })),
  );
  await pushChanges(user, changes);
  await uploadImage(user, randomUUID());
  await registerDevice(user);
  await activateReferral(user);
  const { body: otherReferral } = await activateReferral(await signInUser(server));
  await user.api.post('/referral/redeem').send({ code: otherReferral.code });
  await requestCode(server, user.phone);
  return user;
}

/** Searches every table for the user's id or number. */
async function findUserRows({ id, phone }: TestUser) {
  const pool = server.database.$client;
  const tables = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const rows: unknown[] = [];
  for (const { tablename } of tables.rows) {
    const query = `SELECT * FROM ${tablename} AS t WHERE t::text LIKE ANY ($1)`;
    rows.push(...(await pool.query(query, [[`%${id}%`, `%${phone}%`]])).rows);
  }
  return rows;
}

it('removes every row of the user', async () => {
  const user = await createFilledAccount();

  await deleteAccount(user);

  expect(await findUserRows(user)).toEqual([]);
});

it('removes every file of the user', async () => {
  const user = await createFilledAccount();

  await deleteAccount(user);

  expect(await listMediaPaths(server, user.id)).toEqual([]);
});

it('leaves another account as it was', async () => {
  const otherUser = await createFilledAccount();
  const expectedRows = await findUserRows(otherUser);

  await deleteAccount(await createFilledAccount());

  expect(expectedRows).not.toEqual([]);
  expect(await findUserRows(otherUser)).toEqual(expectedRows);
  expect(await listMediaPaths(server, otherUser.id)).toHaveLength(2);
});

it('rejects the queue of another device, also after the number signs up again', async () => {
  const deviceA = await signInUser(server);
  const deviceB = await signInUser(server, deviceA.phone);
  await deleteAccount(deviceA);
  await signInUser(server, deviceA.phone);

  const response = await deviceB.api.post('/sync/push').send({ changes: buildChanges('horse') });

  expect(describeError(response)).toBe('401 unauthorized');
});

it('reports the account as deleted', async () => {
  const user = await signInUser(server);
  await deleteAccount(user);

  const response = await server.api.get('/account/status').query({ userId: user.id });

  expect(response.body).toEqual({ isDeleted: true });
});

it.each([
  ['an existing', async () => (await signInUser(server)).id],
  ['an unknown', () => randomUUID()],
])('does not report %s account as deleted', async (_label, getUserId) => {
  const userId = await getUserId();

  const response = await server.api.get('/account/status').query({ userId });

  expect(response.body).toEqual({ isDeleted: false });
});

it('stores nothing from an upload that was in progress', async () => {
  const user = await signInUser(server);
  const { completeRequest } = await sendPartialRequest(user, {
    method: 'PUT',
    path: `/media/${randomUUID()}`,
    contentType: 'image/jpeg',
    body: buildJpeg(),
  });
  await deleteAccount(user);

  const response = await completeRequest();

  expect(response.status).toBe(401);
  expect(await listMediaPaths(server, user.id)).toEqual([]);
});

it.each([
  ['PUT', '/devices', () => ({ pushToken: randomUUID(), platform: 'ios' })],
  ['POST', '/referral/redeem', async () => (await activateReferral(await signInUser(server))).body],
])('answers 401 to a %s %s that was in progress', async (method, path, buildBody) => {
  const user = await signInUser(server);
  const body = Buffer.from(JSON.stringify(await buildBody()));
  const request = { method, path, contentType: 'application/json', body };
  const { completeRequest } = await sendPartialRequest(user, request);
  await deleteAccount(user);

  const response = await completeRequest();

  expect(response.status).toBe(401);
});

it('lets the number sign up as a new, empty account', async () => {
  const user = await createFilledAccount();
  await deleteAccount(user);

  const newUser = await signInUser(server, user.phone);

  expect(newUser.isNew).toBe(true);
  expect((await pullPage(newUser)).records).toMatchObject([
    { entity: 'referral', record: { active: false } },
  ]);
});

it('can be repeated after the files could not be deleted', async () => {
  const user = await createFilledAccount();
  vi.spyOn(server.mediaStore, 'deleteUserImages').mockRejectedValueOnce(new Error('EIO'));

  const responses = [await deleteAccount(user), await deleteAccount(user)];

  expect(responses.map(({ status }) => status)).toEqual([500, 204]);
});

it('keeps the account after a wrong code', async () => {
  const user = await signInUser(server);
  const code = await requestCode(server, user.phone, 'account_deletion', user.api);

  const response = await user.api.post('/account/delete').send({ code: getWrongCode(code) });

  expect(describeError(response)).toBe('400 wrong_code');
  expect((await user.api.get('/sync/pull')).status).toBe(200);
});

it('rejects a sign-in code', async () => {
  const user = await signInUser(server);
  const code = await requestCode(server, user.phone);

  const response = await user.api.post('/account/delete').send({ code });

  expect(describeError(response)).toBe('400 code_expired');
});

it('sends the deletion code only to the number of the account', async () => {
  const user = await signInUser(server);

  const response = await user.api
    .post('/auth/code')
    .send({ phone: generatePhone(), purpose: 'account_deletion' });

  expect(describeError(response)).toBe('403 phone_mismatch');
});
