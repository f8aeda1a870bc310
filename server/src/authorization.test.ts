import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildChange } from '../dev/buildChange.js';
import { describeError } from '../test/apiClient.js';
import { buildJpeg, buildRecord, EARLIER, LATER } from '../test/builders.js';
import { OPERATIONS } from '../test/openApi.js';
import { registerDevice } from '../test/pushSocket.js';
import { startTestServer } from '../test/testServer.js';
import { pullPage, pullRecords, pushChanges, signInUser, uploadImage } from '../test/testUser.js';
import { getSessionId } from './modules/auth/sessions.js';
import { findDeviceUserId } from './modules/push/devices.js';

const server = await startTestServer();
const mediaKey = randomUUID();

async function signInTwoUsers() {
  return { owner: await signInUser(server), otherUser: await signInUser(server) };
}

const authenticatedOperations = OPERATIONS.filter(({ security }) => security === undefined);

describe.each(authenticatedOperations)('$method $path', ({ method, path }) => {
  const url = path.replace('{key}', mediaKey);

  it('rejects a missing token', async () => {
    const response = await server.api[method](url);

    expect(describeError(response)).toBe('401 unauthorized');
  });

  it('rejects a revoked token', async () => {
    const user = await signInUser(server);
    await user.api.post('/auth/sign-out');

    const response = await user.api[method](url);

    expect(describeError(response)).toBe('401 unauthorized');
  });
});

describe('another account', () => {
  it('pulls only its own records', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    const ownHorse = buildRecord('horse');
    await pushChanges(owner, [buildChange('horse', buildRecord('horse'))]);
    await pushChanges(otherUser, [buildChange('horse', ownHorse)]);

    const { records } = await pullPage(otherUser);

    expect(records.map(({ record }) => record.id)).toEqual([ownHorse.id, otherUser.id]);
  });

  it('cannot change a record by pushing its id and userId', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    const horse = buildRecord('horse');
    await pushChanges(owner, [buildChange('horse', horse)]);
    const otherCopy = { ...horse, userId: owner.id, name: 'Replaced', updatedAt: LATER };

    await pushChanges(otherUser, [buildChange('horse', otherCopy)]);

    expect(await pullRecords(owner, 'horse')).toEqual([horse]);
  });

  it('cannot read a record by pushing an earlier copy', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    const horse = buildRecord('horse', { updatedAt: LATER });
    await pushChanges(owner, [buildChange('horse', horse)]);

    const results = await pushChanges(otherUser, [buildChange('horse', { ...horse, updatedAt: EARLIER })]);

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  it('cannot read an image', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    await uploadImage(owner, mediaKey);

    const response = await otherUser.api.get(`/media/${mediaKey}`);

    expect(describeError(response)).toBe('404 not_found');
  });

  it('cannot replace an image', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    const image = buildJpeg();
    await uploadImage(owner, mediaKey, image);

    await uploadImage(otherUser, mediaKey);

    expect((await owner.api.get(`/media/${mediaKey}`)).body).toEqual(image);
  });

  it('cannot replace a device by registering its pushToken', async () => {
    const { owner, otherUser } = await signInTwoUsers();
    const pushToken = await registerDevice(owner);

    await registerDevice(otherUser, pushToken);

    expect(await findDeviceUserId(server.database, getSessionId(owner.token), pushToken)).toBe(owner.id);
  });
});

it('forbids caching of account data', async () => {
  const user = await signInUser(server);

  const response = await user.api.get('/sync/pull');

  expect(response.get('Cache-Control')).toBe('no-store');
});
