import { z } from 'zod';

import { dateSchema, instantSchema, textSchema, uuidSchema } from '../../validation.js';

/** Null or absent in a request; always present in a response. */
function makeOptional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Zod reports every invalid element, which would take seconds for a push that holds millions. */
function truncateAfterInvalidId(ids: unknown): unknown {
  if (!Array.isArray(ids)) {
    return ids;
  }
  const invalidIndex = ids.findIndex((id) => !z.validate(uuidSchema, id));
  return invalidIndex === -1 ? ids : ids.slice(0, invalidIndex + 1);
}

const optionalText = makeOptional(textSchema.max(200));
const optionalNote = makeOptional(textSchema.max(2000));
const optionalUuid = makeOptional(uuidSchema);
const optionalDate = makeOptional(dateSchema);
const horseIds = z.preprocess(truncateAfterInvalidId, z.array(uuidSchema).max(5000));
const prescriptionIds = z.preprocess(truncateAfterInvalidId, z.array(uuidSchema).max(100));
const remindMinutes = z.int().min(0).max(10_080);
const careKind = z.enum(['vaccination', 'deworming', 'veterinary']);

const baseRecordSchema = z.object({ id: uuidSchema, updatedAt: instantSchema, deleted: z.boolean() });

const profileSchema = baseRecordSchema
  .extend({
    displayName: textSchema.min(1).max(200),
    keeperNumber: optionalText,
    country: z.string().regex(/^[A-Z]{2}$/),
  })
  .meta({ id: 'ProfileInput', outputId: 'Profile' });

const notificationPrefsSchema = baseRecordSchema
  .extend({
    reminders: z.boolean(),
    sync: z.boolean(),
    referral: z.boolean(),
    defaultRemindMinutes: remindMinutes,
  })
  .meta({ id: 'NotificationPrefsInput', outputId: 'NotificationPrefs' });

const placeSchema = baseRecordSchema
  .extend({
    name: textSchema.min(1).max(80),
    address: optionalText,
    placeCode: optionalText,
    type: z.enum(['stable', 'pasture', 'other']),
    archived: z.boolean(),
  })
  .meta({ id: 'PlaceInput', outputId: 'Place' });

const horseSchema = baseRecordSchema
  .extend({
    name: textSchema.min(1).max(60),
    idNumber: optionalText,
    microchip: makeOptional(z.string().regex(/^\d{15}$/)),
    sex: z.enum(['male', 'female', 'gelding']),
    birthDate: optionalDate,
    breed: optionalText,
    colour: optionalText,
    photoKey: optionalUuid,
    ownerDetails: optionalText,
  })
  .meta({ id: 'HorseInput', outputId: 'Horse' });

const movementSchema = baseRecordSchema
  .extend({
    horseId: uuidSchema,
    placeId: uuidSchema,
    type: z.enum(['entry', 'exit']),
    at: instantSchema,
    sequenceNumber: z.int32(),
    transferId: optionalUuid,
    counterpart: optionalText,
    reason: z.enum(['purchase', 'sale', 'loan', 'boarding', 'death', 'other', 'transfer', 'birth']),
    note: optionalNote,
  })
  .meta({ id: 'MovementInput', outputId: 'Movement' });

const careActSchema = baseRecordSchema
  .extend({
    horseId: uuidSchema,
    kind: careKind,
    date: dateSchema,
    product: optionalText,
    batch: optionalText,
    dose: optionalText,
    practitioner: optionalText,
    notes: optionalNote,
    prescriptionIds,
    administrationRoute: optionalText,
    treatmentEndDate: optionalDate,
    withdrawalDays: makeOptional(z.int().min(0).max(9999)),
  })
  .meta({ id: 'CareActInput', outputId: 'CareAct' });

const prescriptionSchema = baseRecordSchema
  .extend({
    date: dateSchema,
    horseIds,
    careActId: optionalUuid,
    pages: z.array(z.object({ remoteKey: uuidSchema })).max(10),
  })
  .meta({ id: 'PrescriptionInput', outputId: 'Prescription' });

const plannedActSchema = baseRecordSchema
  .extend({
    horseIds,
    category: z.enum(['health', 'training', 'farrier', 'other']),
    careKind: makeOptional(careKind),
    title: textSchema.min(1).max(100),
    dueAt: instantSchema,
    remindMinutes,
    repeatUnit: makeOptional(z.enum(['days', 'weeks', 'months'])),
    repeatEvery: makeOptional(z.int().min(1).max(99)),
    status: z.enum(['planned', 'done', 'skipped']),
    doneCareActId: optionalUuid,
  })
  .meta({ id: 'PlannedActInput', outputId: 'PlannedAct' });

const referralSchema = baseRecordSchema
  .extend({
    code: z.string().length(8),
    active: z.boolean(),
    activatedAt: instantSchema.nullable(),
    referredCount: z.int32().min(0),
  })
  .meta({ id: 'Referral' });

/** The wire format of each entity. Field names equal the property names of its table. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  notificationPrefs: notificationPrefsSchema,
  place: placeSchema,
  horse: horseSchema,
  movement: movementSchema,
  careAct: careActSchema,
  prescription: prescriptionSchema,
  plannedAct: plannedActSchema,
  referral: referralSchema,
};

export const entitySchema = z.object(RECORD_SCHEMAS).keyof();

/** Only the server writes referrals. */
export const pushableEntitySchema = entitySchema.exclude(['referral']);

export type Entity = z.infer<typeof entitySchema>;
export type PushableEntity = z.infer<typeof pushableEntitySchema>;
export type SyncRecord<Name extends Entity = Entity> = z.output<(typeof RECORD_SCHEMAS)[Name]>;
export type SyncRecordInput<Name extends Entity> = z.input<(typeof RECORD_SCHEMAS)[Name]>;
