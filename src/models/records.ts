import type { DateString, Timestamp } from '@/utils/dates';

export const PLACE_TYPES = ['stable', 'pasture', 'other'] as const;
export const HORSE_SEXES = ['female', 'gelding', 'male'] as const;
export const CARE_KINDS = ['vaccination', 'deworming', 'veterinary'] as const;
export const PLANNED_ACT_CATEGORIES = ['health', 'farrier', 'training', 'other'] as const;
export const REPEAT_UNITS = ['days', 'weeks', 'months'] as const;
export const MOVEMENT_REASONS = [
  'purchase',
  'sale',
  'loan',
  'boarding',
  'birth',
  'death',
  'transfer',
  'other',
] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];
export type HorseSex = (typeof HORSE_SEXES)[number];
export type MovementType = 'entry' | 'exit';
export type MovementReason = (typeof MOVEMENT_REASONS)[number];
export type CareKind = (typeof CARE_KINDS)[number];
export type PlannedActCategory = (typeof PLANNED_ACT_CATEGORIES)[number];
export type PlannedActStatus = 'planned' | 'done' | 'skipped';
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export interface SyncedRecord {
  readonly id: string;
  readonly updatedAt: Timestamp;
  readonly deleted: boolean;
}

/** `id` is the user's id. */
export interface Profile extends SyncedRecord {
  readonly displayName: string;
  readonly keeperNumber: string | null;
  /** ISO 3166-1 alpha-2. */
  readonly country: string;
}

/** `id` is the user's id. */
export interface NotificationPrefs extends SyncedRecord {
  readonly reminders: boolean;
  readonly sync: boolean;
  readonly referral: boolean;
  readonly defaultRemindMinutes: number;
}

/** `id` is the user's id. Only the server writes this record. */
export interface Referral extends SyncedRecord {
  readonly code: string;
  readonly active: boolean;
  readonly activatedAt: Timestamp | null;
  readonly referredCount: number;
}

export interface Place extends SyncedRecord {
  readonly name: string;
  readonly address: string | null;
  readonly placeCode: string | null;
  readonly type: PlaceType;
  readonly archived: boolean;
}

export interface Horse extends SyncedRecord {
  readonly name: string;
  readonly idNumber: string | null;
  readonly microchip: string | null;
  readonly sex: HorseSex;
  readonly birthDate: DateString | null;
  readonly breed: string | null;
  readonly colour: string | null;
  readonly photoKey: string | null;
  readonly ownerDetails: string | null;
}

export interface Movement extends SyncedRecord {
  readonly horseId: string;
  readonly placeId: string;
  readonly type: MovementType;
  readonly at: Timestamp;
  /** A horse's movements are ordered by `(at, sequenceNumber, id)`. */
  readonly sequenceNumber: number;
  /** Shared by the exit and the entry of one move between the keeper's own places. */
  readonly transferId: string | null;
  /** The origin of an entry or the destination of an exit. */
  readonly counterpart: string | null;
  readonly reason: MovementReason;
  readonly note: string | null;
}

export interface CareAct extends SyncedRecord {
  readonly horseId: string;
  readonly kind: CareKind;
  readonly date: DateString;
  readonly product: string | null;
  readonly batch: string | null;
  readonly dose: string | null;
  readonly practitioner: string | null;
  readonly notes: string | null;
  readonly prescriptionIds: string[];
  readonly administrationRoute: string | null;
  readonly treatmentEndDate: DateString | null;
  /** 0 means no withdrawal period; null means not recorded. */
  readonly withdrawalDays: number | null;
}

export interface Prescription extends SyncedRecord {
  readonly date: DateString;
  readonly horseIds: string[];
  readonly careActId: string | null;
  readonly pages: { readonly remoteKey: string }[];
}

export interface PlannedAct extends SyncedRecord {
  readonly horseIds: string[];
  readonly category: PlannedActCategory;
  readonly careKind: CareKind | null;
  readonly title: string;
  readonly dueAt: Timestamp;
  readonly remindMinutes: number;
  readonly repeatUnit: RepeatUnit | null;
  readonly repeatEvery: number | null;
  readonly status: PlannedActStatus;
  readonly doneCareActId: string | null;
}

export interface RecordByEntity {
  profile: Profile;
  notificationPrefs: NotificationPrefs;
  referral: Referral;
  place: Place;
  horse: Horse;
  movement: Movement;
  careAct: CareAct;
  prescription: Prescription;
  plannedAct: PlannedAct;
}

export type Entity = keyof RecordByEntity;

export const WRITABLE_ENTITIES = [
  'profile',
  'notificationPrefs',
  'place',
  'horse',
  'movement',
  'careAct',
  'prescription',
  'plannedAct',
] as const satisfies readonly Entity[];

export type WritableEntity = (typeof WRITABLE_ENTITIES)[number];

export const ENTITIES: readonly Entity[] = [...WRITABLE_ENTITIES, 'referral'];

/** A record tagged with its entity, as a discriminated union. */
export type EntityRecord = {
  [E in Entity]: { readonly entity: E; readonly record: RecordByEntity[E] };
}[Entity];

/** The fields of a record that the keeper enters. */
export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;
