import { randomBytes, randomUUID } from 'node:crypto';

import { buildChange } from '../dev/buildChange.js';
import type { PushableEntity, SyncRecord } from '../src/modules/sync/recordSchemas.js';

export const EARLIER = '2026-03-01T08:00:00.000Z';
export const LATER = '2026-03-01T08:00:00.001Z';

const FIELDS_BY_ENTITY: { [Name in PushableEntity]: Omit<SyncRecord<Name>, 'id' | 'updatedAt' | 'deleted'> } =
  {
    profile: { displayName: 'Haras du Bocq', keeperNumber: 'BE-12 3456', country: 'BE' },
    notificationPrefs: { reminders: true, sync: false, referral: true, defaultRemindMinutes: 1440 },
    place: {
      name: 'Main Barn',
      address: '3 Rue Haute',
      placeCode: 'BE-100',
      type: 'stable',
      archived: false,
    },
    horse: {
      name: 'Éclair',
      idNumber: '25000117482930K',
      microchip: '040098100111917',
      sex: 'gelding',
      birthDate: '2017-04-30',
      breed: 'Selle Français',
      colour: 'Chestnut',
      photoKey: randomUUID(),
      ownerDetails: 'Claire Lambert, Dinant',
    },
    movement: {
      horseId: randomUUID(),
      placeId: randomUUID(),
      type: 'entry',
      at: '2026-02-28T17:30:00.000Z',
      sequenceNumber: 3,
      transferId: randomUUID(),
      counterpart: 'Oakfield Stud',
      reason: 'transfer',
      note: 'Travelled well',
    },
    careAct: {
      horseId: randomUUID(),
      kind: 'vaccination',
      date: '2026-02-27',
      product: 'ProteqFlu-Te',
      batch: 'L48217',
      dose: '1 ml',
      practitioner: 'Dr Marchal',
      notes: 'No reaction',
      prescriptionIds: [randomUUID(), randomUUID()],
      administrationRoute: 'Intramuscular',
      treatmentEndDate: '2026-02-28',
      withdrawalDays: 0,
    },
    prescription: {
      date: '2026-02-27',
      horseIds: [randomUUID()],
      careActId: randomUUID(),
      pages: [{ remoteKey: randomUUID() }, { remoteKey: randomUUID() }],
    },
    plannedAct: {
      horseIds: [randomUUID(), randomUUID()],
      category: 'health',
      careKind: 'deworming',
      title: 'Deworming',
      dueAt: '2026-06-01T06:00:00.000Z',
      remindMinutes: 0,
      repeatUnit: 'months',
      repeatEvery: 3,
      status: 'done',
      doneCareActId: randomUUID(),
    },
  };

/** Returns a record with every field set. `overrides` may be invalid. */
export function buildRecord(entity: PushableEntity, overrides: object = {}) {
  return { id: randomUUID(), updatedAt: EARLIER, deleted: false, ...FIELDS_BY_ENTITY[entity], ...overrides };
}

/** Returns upserts of `changeCount` new records. */
export function buildChanges(entity: PushableEntity, changeCount = 1) {
  return Array.from({ length: changeCount }, () => buildChange(entity, buildRecord(entity)));
}

export function buildJpeg(byteCount = 64) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}
