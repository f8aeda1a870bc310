import type { Entity, RecordByEntity, RecordFields } from '@/models/records';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
export type ColumnType = 'scalar' | 'boolean' | 'json';

interface RecordTable<E extends Entity> {
  readonly name: string;
  readonly columns: Readonly<Record<keyof RecordFields<RecordByEntity[E]>, ColumnType>>;
}

/** Columns are named after the record's fields, so that rows need no renaming. */
export const RECORD_TABLES: { readonly [E in Entity]: RecordTable<E> } = {
  profile: {
    name: 'profiles',
    columns: { displayName: 'scalar', keeperNumber: 'scalar', country: 'scalar' },
  },
  notificationPrefs: {
    name: 'notification_prefs',
    columns: { reminders: 'boolean', sync: 'boolean', referral: 'boolean', defaultRemindMinutes: 'scalar' },
  },
  referral: {
    name: 'referrals',
    columns: { code: 'scalar', active: 'boolean', activatedAt: 'scalar', referredCount: 'scalar' },
  },
  place: {
    name: 'places',
    columns: { name: 'scalar', address: 'scalar', placeCode: 'scalar', type: 'scalar', archived: 'boolean' },
  },
  horse: {
    name: 'horses',
    columns: {
      name: 'scalar',
      idNumber: 'scalar',
      microchip: 'scalar',
      sex: 'scalar',
      birthDate: 'scalar',
      breed: 'scalar',
      colour: 'scalar',
      photoKey: 'scalar',
      ownerDetails: 'scalar',
    },
  },
  movement: {
    name: 'movements',
    columns: {
      horseId: 'scalar',
      placeId: 'scalar',
      type: 'scalar',
      at: 'scalar',
      sequenceNumber: 'scalar',
      transferId: 'scalar',
      counterpart: 'scalar',
      reason: 'scalar',
      note: 'scalar',
    },
  },
  careAct: {
    name: 'care_acts',
    columns: {
      horseId: 'scalar',
      kind: 'scalar',
      date: 'scalar',
      product: 'scalar',
      batch: 'scalar',
      dose: 'scalar',
      practitioner: 'scalar',
      notes: 'scalar',
      prescriptionIds: 'json',
      administrationRoute: 'scalar',
      treatmentEndDate: 'scalar',
      withdrawalDays: 'scalar',
    },
  },
  prescription: {
    name: 'prescriptions',
    columns: { date: 'scalar', horseIds: 'json', careActId: 'scalar', pages: 'json' },
  },
  plannedAct: {
    name: 'planned_acts',
    columns: {
      horseIds: 'json',
      category: 'scalar',
      careKind: 'scalar',
      title: 'scalar',
      dueAt: 'scalar',
      remindMinutes: 'scalar',
      repeatUnit: 'scalar',
      repeatEvery: 'scalar',
      status: 'scalar',
      doneCareActId: 'scalar',
    },
  },
};

export function getColumnTypes(entity: Entity): Readonly<Record<string, ColumnType>> {
  return { id: 'scalar', ...RECORD_TABLES[entity].columns, updatedAt: 'scalar', deleted: 'boolean' };
}
