import { randomUUID } from 'node:crypto';

import type {
  CareAct,
  Horse,
  Movement,
  Place,
  PlannedAct,
  Prescription,
  SyncedRecord,
} from '@/models/records';

function buildSyncedRecord(): SyncedRecord {
  return { id: randomUUID(), updatedAt: '2026-01-01T00:00:00.000Z', deleted: false };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...buildSyncedRecord(),
    name: 'Main Barn',
    address: null,
    placeCode: null,
    type: 'stable',
    archived: false,
    ...overrides,
  };
}

export function buildHorse(overrides: Partial<Horse> = {}): Horse {
  return {
    ...buildSyncedRecord(),
    name: 'Éclair',
    idNumber: null,
    microchip: null,
    sex: 'gelding',
    birthDate: null,
    breed: null,
    colour: null,
    photoKey: null,
    ownerDetails: null,
    ...overrides,
  };
}

export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    ...buildSyncedRecord(),
    horseId: randomUUID(),
    placeId: randomUUID(),
    type: 'entry',
    at: '2026-01-01T09:00:00.000Z',
    sequenceNumber: 1,
    transferId: null,
    counterpart: null,
    reason: 'other',
    note: null,
    ...overrides,
  };
}

export function buildCareAct(overrides: Partial<CareAct> = {}): CareAct {
  return {
    ...buildSyncedRecord(),
    horseId: randomUUID(),
    kind: 'vaccination',
    date: '2026-01-01',
    product: 'ProteqFlu-Te',
    batch: null,
    dose: null,
    practitioner: null,
    notes: null,
    prescriptionIds: [],
    administrationRoute: null,
    treatmentEndDate: null,
    withdrawalDays: null,
    ...overrides,
  };
}

export function buildPrescription(overrides: Partial<Prescription> = {}): Prescription {
  return {
    ...buildSyncedRecord(),
    date: '2026-01-01',
    horseIds: [randomUUID()],
    careActId: null,
    pages: [{ remoteKey: randomUUID() }],
    ...overrides,
  };
}

export function buildPlannedAct(overrides: Partial<PlannedAct> = {}): PlannedAct {
  return {
    ...buildSyncedRecord(),
    horseIds: [randomUUID()],
    category: 'farrier',
    careKind: null,
    title: 'Farrier',
    dueAt: '2027-01-10T07:30:00.000Z',
    remindMinutes: 60,
    repeatUnit: null,
    repeatEvery: null,
    status: 'planned',
    doneCareActId: null,
    ...overrides,
  };
}
