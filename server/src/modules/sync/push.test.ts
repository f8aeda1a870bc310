import { describe, expect, it } from 'vitest';

import { buildChange } from '../../../dev/buildChange.js';
import { buildRecord, EARLIER, LATER } from '../../../test/builders.js';
import { startTestServer } from '../../../test/testServer.js';
import { pullPage, pullRecords, pushChanges, signInUser } from '../../../test/testUser.js';
import { pushableEntitySchema } from './recordSchemas.js';

const server = await startTestServer();

describe('round trip', () => {
  it.each(pushableEntitySchema.options)('returns every field of a %s as pushed', async (entity) => {
    const user = await signInUser(server);
    const record = buildRecord(entity, { id: user.id });

    await pushChanges(user, [buildChange(entity, record)]);

    expect(await pullRecords(user, entity)).toEqual([record]);
  });

  it.each([
    ['an updatedAt in 1970', 'horse', { updatedAt: '1970-01-01T00:00:00.001Z' }],
    ['an updatedAt in 9999', 'horse', { updatedAt: '9999-12-31T23:59:59.999Z' }],
    ['an instant in the year 26', 'movement', { at: '0026-05-01T10:00:00.000Z' }],
    ['a date in the year 1', 'horse', { birthDate: '0001-01-01' }],
    ['a UUID of no known version', 'horse', { id: '01234567-89ab-cdef-0123-456789abcdef' }],
    ['SQL and markup', 'horse', { name: `<b>"Star"</b>'); DROP TABLE horses;-- $1 \\u0000` }],
    ['emoji, line breaks and outer spaces', 'movement', { note: ' 🐴\r\n\tCœur ' }],
    ['a note of 2,000 characters', 'movement', { note: 'é'.repeat(2000) }],
    ['an empty list', 'careAct', { prescriptionIds: [] }],
  ] as const)('preserves %s', async (_label, entity, overrides) => {
    const user = await signInUser(server);
    const record = buildRecord(entity, overrides);

    await pushChanges(user, [buildChange(entity, record)]);

    expect(await pullRecords(user, entity)).toEqual([record]);
  });

  it('returns null for an absent optional field', async () => {
    const user = await signInUser(server);

    await pushChanges(user, [buildChange('horse', buildRecord('horse', { breed: undefined }))]);

    expect(await pullRecords(user, 'horse')).toMatchObject([{ breed: null }]);
  });

  it('keeps a deleted record with its fields', async () => {
    const user = await signInUser(server);
    const horse = buildRecord('horse');

    await pushChanges(user, [{ ...buildChange('horse', horse), op: 'delete' }]);

    expect(await pullRecords(user, 'horse')).toEqual([{ ...horse, deleted: true }]);
  });
});

describe('conflicts', () => {
  const earlierCopy = buildRecord('horse', { name: 'Earlier', updatedAt: EARLIER });
  const laterCopy = { ...earlierCopy, name: 'Later', breed: null, updatedAt: LATER };
  const earlierChange = buildChange('horse', earlierCopy);
  const laterChange = buildChange('horse', laterCopy);

  it('replaces the stored copy with a later one', async () => {
    const user = await signInUser(server);
    await pushChanges(user, [earlierChange]);

    const results = await pushChanges(user, [laterChange]);

    expect(results).toEqual([{ id: laterChange.id, status: 'accepted' }]);
    expect(await pullRecords(user, 'horse')).toEqual([laterCopy]);
  });

  it('answers an earlier change with the stored copy', async () => {
    const user = await signInUser(server);
    await pushChanges(user, [laterChange]);

    const results = await pushChanges(user, [earlierChange]);

    expect(results).toEqual([{ id: earlierChange.id, status: 'superseded', record: laterCopy }]);
    expect(await pullRecords(user, 'horse')).toEqual([laterCopy]);
  });

  it('keeps the stored copy on a tie', async () => {
    const user = await signInUser(server);
    await pushChanges(user, [laterChange]);

    const results = await pushChanges(user, [buildChange('horse', { ...earlierCopy, updatedAt: LATER })]);

    expect(results).toMatchObject([{ status: 'superseded', record: laterCopy }]);
  });

  it('gives other devices nothing to pull after a replay', async () => {
    const user = await signInUser(server);
    await pushChanges(user, [laterChange]);
    const { cursor } = await pullPage(user);

    await pushChanges(user, [laterChange]);

    expect(await pullPage(user, cursor)).toMatchObject({ records: [], hasMore: false });
  });

  it('accepts two successive edits of one record in a batch', async () => {
    const user = await signInUser(server);

    const results = await pushChanges(user, [earlierChange, laterChange]);

    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
    expect(await pullRecords(user, 'horse')).toEqual([laterCopy]);
  });

  it('keeps the later edit when a batch lists it first', async () => {
    const user = await signInUser(server);

    const results = await pushChanges(user, [laterChange, earlierChange]);

    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'superseded', record: laterCopy }]);
    expect(await pullRecords(user, 'horse')).toEqual([laterCopy]);
  });

  it('treats ids that differ in case as one record', async () => {
    const user = await signInUser(server);
    const upperCaseChange = buildChange('horse', { ...laterCopy, id: laterCopy.id.toUpperCase() });

    await pushChanges(user, [earlierChange, upperCaseChange]);

    expect(await pullRecords(user, 'horse')).toEqual([laterCopy]);
  });
});

describe('rules across records', () => {
  it('stores two horses with the same microchip', async () => {
    const user = await signInUser(server);
    const horses = ['Bijou', 'Eden'].map((name) =>
      buildRecord('horse', { name, microchip: '250259806114372' }),
    );

    await pushChanges(
      user,
      horses.map((horse) => buildChange('horse', horse)),
    );

    expect(await pullRecords(user, 'horse')).toHaveLength(2);
  });

  it('keeps the movements of a deleted horse', async () => {
    const user = await signInUser(server);
    const horse = buildRecord('horse');
    const movement = buildRecord('movement', { horseId: horse.id });
    await pushChanges(user, [buildChange('movement', movement), buildChange('horse', horse)]);

    await pushChanges(user, [{ ...buildChange('horse', { ...horse, updatedAt: LATER }), op: 'delete' }]);

    expect(await pullRecords(user, 'movement')).toEqual([movement]);
  });
});
