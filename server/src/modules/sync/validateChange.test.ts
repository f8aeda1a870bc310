import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildChange } from '../../../dev/buildChange.js';
import { describeError } from '../../../test/apiClient.js';
import { buildChanges, buildRecord, LATER } from '../../../test/builders.js';
import { startTestServer } from '../../../test/testServer.js';
import { pullRecords, pushChanges, signInUser } from '../../../test/testUser.js';
import { pushableEntitySchema } from './recordSchemas.js';

const server = await startTestServer();
const user = await signInUser(server);

function buildExpectedRejection(field: string) {
  return { status: 'rejected', error: { code: 'invalid_change', message: expect.stringContaining(field) } };
}

describe('an invalid change', () => {
  it.each([
    ['NUL', 'horse', 'name', 'Bi\0jou'],
    ['a lone surrogate', 'horse', 'breed', 'Cob \uD83D'],
    ['a date in the year 0000', 'horse', 'birthDate', '0000-01-01'],
    ['an instant in the year 0000', 'horse', 'updatedAt', '0000-01-01T00:00:00.000Z'],
    ['29 February of a common year', 'careAct', 'date', '2027-02-29'],
    ['an instant with an offset', 'movement', 'at', '2026-03-01T08:00:00.000+01:00'],
    ['an instant with microseconds', 'horse', 'updatedAt', '2026-03-01T08:00:00.000001Z'],
    ['an empty name', 'horse', 'name', ''],
    ['a name of 61 characters', 'horse', 'name', 'a'.repeat(61)],
    ['text of 201 characters', 'place', 'address', 'a'.repeat(201)],
    ['a note of 2,001 characters', 'movement', 'note', 'a'.repeat(2001)],
    ['a microchip of 14 digits', 'horse', 'microchip', '25025980611437'],
    ['a numeric microchip', 'horse', 'microchip', 250259806114372],
    ['an integer above 32 bits', 'movement', 'sequenceNumber', 2 ** 31],
    ['an unknown reason', 'movement', 'reason', 'theft'],
    ['a missing required field', 'movement', 'horseId', undefined],
    ['11 pages', 'prescription', 'pages', Array.from({ length: 11 }, () => ({ remoteKey: randomUUID() }))],
    ['a reminder above one week', 'plannedAct', 'remindMinutes', 10_081],
  ] as const)('is rejected for %s, with the name of the field', async (_label, entity, field, value) => {
    const results = await pushChanges(user, [buildChange(entity, buildRecord(entity, { [field]: value }))]);

    expect(results).toMatchObject([buildExpectedRejection(field)]);
  });

  it.each([
    ['recordId', randomUUID()],
    ['updatedAt', LATER],
  ])('is rejected when its %s differs from the payload', async (field, value) => {
    const change = { ...buildChange('horse', buildRecord('horse')), [field]: value };

    const results = await pushChanges(user, [change]);

    expect(results).toMatchObject([buildExpectedRejection(field)]);
  });

  it.each(['profile', 'notificationPrefs'] as const)(
    'is rejected when a %s lacks the id of the user',
    async (entity) => {
      const results = await pushChanges(user, buildChanges(entity));

      expect(results).toMatchObject([buildExpectedRejection('recordId')]);
    },
  );

  it('names only the first invalid id of a list', async () => {
    const plannedAct = buildRecord('plannedAct', { horseIds: [randomUUID(), 'a', 'b'] });

    const results = await pushChanges(user, [buildChange('plannedAct', plannedAct)]);

    expect(results).toMatchObject([{ error: { message: 'payload.horseIds.1: Invalid GUID' } }]);
  });

  it('does not block the other changes of its batch', async () => {
    const owner = await signInUser(server);
    const horses = ['Bijou', '\0', 'Eden'].map((name) => buildRecord('horse', { name }));

    const results = await pushChanges(
      owner,
      horses.map((horse) => buildChange('horse', horse)),
    );

    expect(results.map(({ status }) => status)).toEqual(['accepted', 'rejected', 'accepted']);
    expect(await pullRecords(owner, 'horse')).toHaveLength(2);
  });

  it('gets a result whatever value a field holds', async () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((value) => String.fromCharCode(value));
    const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
    const fieldValue = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: codeUnit }),
      fc.maxSafeInteger(),
      instant,
    );
    const entityFields = pushableEntitySchema.options.flatMap((entity) =>
      Object.keys(buildRecord(entity)).map((field) => ({ entity, field })),
    );
    const changes = fc
      .sample(fc.tuple(fc.constantFrom(...entityFields), fieldValue), { seed: 1, numRuns: 1000 })
      .map(([{ entity, field }, value]) => buildChange(entity, buildRecord(entity, { [field]: value })));

    const results = await pushChanges(user, changes);

    expect(results.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
  });
});

describe('an invalid batch', () => {
  const change = buildChange('horse', buildRecord('horse'));

  it.each([
    ['changes that are not an array', 'none'],
    ['a change that is not an object', [null]],
    ['a change without an id', [{ ...change, id: undefined }]],
    ['an unknown entity', [{ ...change, entity: 'constructor' }]],
    ['the pull-only entity referral', [{ ...change, entity: 'referral' }]],
    ['1,001 changes', buildChanges('place', 1001)],
  ])('fails the request for %s', async (_label, changes) => {
    const response = await user.api.post('/sync/push').send({ changes });

    expect(describeError(response)).toBe('400 invalid_request');
  });
});
