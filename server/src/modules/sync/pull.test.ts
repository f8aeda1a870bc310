import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { buildChange } from '../../../dev/buildChange.js';
import { describeError } from '../../../test/apiClient.js';
import { buildChanges, buildRecord, LATER } from '../../../test/builders.js';
import { startTestServer } from '../../../test/testServer.js';
import { pullPage, pushChanges, signInUser } from '../../../test/testUser.js';
import { users } from '../../db/tables/accounts.js';
import { rotateEpoch } from './epoch.js';

const server = await startTestServer();

describe('cursor', () => {
  it('returns only the records written after it', async () => {
    const user = await signInUser(server);
    const horse = buildRecord('horse');
    const editedHorse = { ...horse, updatedAt: LATER };
    await pushChanges(user, [buildChange('horse', horse), ...buildChanges('place')]);
    const { cursor } = await pullPage(user);
    await pushChanges(user, [buildChange('horse', editedHorse)]);

    const { records } = await pullPage(user, cursor);

    expect(records).toEqual([{ entity: 'horse', record: editedHorse }]);
  });

  it('does not skip a record that was edited long before it was pushed', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);
    await pushChanges(user, [
      buildChange('horse', buildRecord('horse', { updatedAt: '2001-01-01T00:00:00.000Z' })),
    ]);

    const { records } = await pullPage(user, cursor);

    expect(records).toHaveLength(1);
  });

  it('stays the same when nothing was written', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);

    const page = await pullPage(user, cursor);

    expect(page).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it('is rejected when malformed', async () => {
    const user = await signInUser(server);

    const response = await user.api.get('/sync/pull').query({ since: LATER });

    expect(describeError(response)).toBe('400 invalid_cursor');
  });
});

describe('paging', () => {
  it('splits the records of several entities into pages of 1,000', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);
    await pushChanges(user, [...buildChanges('movement', 400), ...buildChanges('horse', 400)]);
    await pushChanges(user, [...buildChanges('movement', 400), ...buildChanges('place', 100)]);

    const firstPage = await pullPage(user, cursor);
    const secondPage = await pullPage(user, firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([300, false]);
    expect(new Set([...firstPage.records, ...secondPage.records].map(({ record }) => record.id)).size).toBe(
      1300,
    );
  });

  it('reports no further page after exactly 1,000 records', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);
    await pushChanges(user, buildChanges('place', 1000));

    const page = await pullPage(user, cursor);

    expect([page.records.length, page.hasMore]).toEqual([1000, false]);
  });
});

describe('epoch', () => {
  it('invalidates earlier cursors when rotated', async () => {
    const user = await signInUser(server);
    const { cursor } = await pullPage(user);
    await rotateEpoch(server.database);

    const response = await user.api.get('/sync/pull').query({ since: cursor });

    expect(describeError(response)).toBe('409 epoch_changed');
  });

  it('is the same in every sign-in and pull', async () => {
    const existingUser = await signInUser(server);

    const epoch = await rotateEpoch(server.database);

    expect(await signInUser(server)).toMatchObject({ epoch });
    expect(await pullPage(existingUser)).toMatchObject({ epoch });
  });

  it('counts as changed for a cursor that is ahead of the account', async () => {
    const user = await signInUser(server);
    await pushChanges(user, buildChanges('horse'));
    const { cursor } = await pullPage(user);
    await server.database.update(users).set({ syncVersion: 1 }).where(eq(users.id, user.id));

    const response = await user.api.get('/sync/pull').query({ since: cursor });

    expect(describeError(response)).toBe('409 epoch_changed');
  });
});
