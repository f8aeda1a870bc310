import {
  bigint,
  boolean,
  date,
  type ExtraConfigColumn,
  index,
  integer,
  jsonb,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../instantColumn.js';
import { ownerColumns } from './accounts.js';

// These tables have no foreign keys to each other: offline devices send records in any order.
const recordColumns = {
  ...ownerColumns,
  id: uuid('id').notNull(),
  /** Unique per user across all tables, and increasing in commit order. */
  version: bigint('version', { mode: 'number' }).notNull(),
  updatedAt: instant('updated_at').notNull(),
  deleted: boolean('deleted').notNull(),
};

function defineRecordIndexes(
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.version)];
}

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns,
    displayName: text('display_name').notNull(),
    keeperNumber: text('keeper_number'),
    country: text('country').notNull(),
  },
  defineRecordIndexes,
);

export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    ...recordColumns,
    reminders: boolean('reminders').notNull(),
    sync: boolean('sync').notNull(),
    referral: boolean('referral').notNull(),
    defaultRemindMinutes: integer('default_remind_minutes').notNull(),
  },
  defineRecordIndexes,
);

export const places = pgTable(
  'places',
  {
    ...recordColumns,
    name: text('name').notNull(),
    address: text('address'),
    placeCode: text('place_code'),
    type: text('type').notNull(),
    archived: boolean('archived').notNull(),
  },
  defineRecordIndexes,
);

export const horses = pgTable(
  'horses',
  {
    ...recordColumns,
    name: text('name').notNull(),
    idNumber: text('id_number'),
    microchip: text('microchip'),
    sex: text('sex').notNull(),
    birthDate: date('birth_date'),
    breed: text('breed'),
    colour: text('colour'),
    photoKey: uuid('photo_key'),
    ownerDetails: text('owner_details'),
  },
  defineRecordIndexes,
);

export const movements = pgTable(
  'movements',
  {
    ...recordColumns,
    horseId: uuid('horse_id').notNull(),
    placeId: uuid('place_id').notNull(),
    type: text('type').notNull(),
    at: instant('at').notNull(),
    sequenceNumber: integer('sequence_number').notNull(),
    transferId: uuid('transfer_id'),
    counterpart: text('counterpart'),
    reason: text('reason').notNull(),
    note: text('note'),
  },
  defineRecordIndexes,
);

export const careActs = pgTable(
  'care_acts',
  {
    ...recordColumns,
    horseId: uuid('horse_id').notNull(),
    kind: text('kind').notNull(),
    date: date('date').notNull(),
    product: text('product'),
    batch: text('batch'),
    dose: text('dose'),
    practitioner: text('practitioner'),
    notes: text('notes'),
    prescriptionIds: uuid('prescription_ids').array().notNull(),
    administrationRoute: text('administration_route'),
    treatmentEndDate: date('treatment_end_date'),
    withdrawalDays: integer('withdrawal_days'),
  },
  defineRecordIndexes,
);

export const prescriptions = pgTable(
  'prescriptions',
  {
    ...recordColumns,
    date: date('date').notNull(),
    horseIds: uuid('horse_ids').array().notNull(),
    careActId: uuid('care_act_id'),
    pages: jsonb('pages').notNull(),
  },
  defineRecordIndexes,
);

export const plannedActs = pgTable(
  'planned_acts',
  {
    ...recordColumns,
    horseIds: uuid('horse_ids').array().notNull(),
    category: text('category').notNull(),
    careKind: text('care_kind'),
    title: text('title').notNull(),
    dueAt: instant('due_at').notNull(),
    remindMinutes: integer('remind_minutes').notNull(),
    repeatUnit: text('repeat_unit'),
    repeatEvery: integer('repeat_every'),
    status: text('status').notNull(),
    doneCareActId: uuid('done_care_act_id'),
  },
  defineRecordIndexes,
);

export const REFERRAL_PHONE_CONSTRAINT = 'referrals_phone_unique';

export const referrals = pgTable(
  'referrals',
  {
    ...recordColumns,
    code: text('code').notNull().unique(),
    active: boolean('active').notNull(),
    activatedAt: instant('activated_at'),
    referredCount: integer('referred_count').notNull(),
    /** The number that activated the referral. It is null while inactive, and is not synced. */
    phone: text('phone').unique(REFERRAL_PHONE_CONSTRAINT),
  },
  defineRecordIndexes,
);

/** Holds one row, which a migration inserts. */
export const syncState = pgTable('sync_state', {
  epoch: uuid('epoch').primaryKey().defaultRandom(),
  /** Identifies the database on which the server last started. */
  databaseFingerprint: text('database_fingerprint'),
});
