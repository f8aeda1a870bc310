import { randomUUID } from 'node:crypto';

import type { SyncRecordInput } from '../../src/modules/sync/recordSchemas.js';
import { createRecordFields, getRelativeDate } from './recordFields.js';
import { type Horse, HORSES } from './yard.js';

type CareAct = SyncRecordInput<'careAct'>;
type Prescription = SyncRecordInput<'prescription'>;
type Treatment = Pick<CareAct, 'kind'> & Partial<CareAct>;

const { apollo, bijou, caramel, eclair, eden, fleurDeLys, galopin, hermes } = HORSES;
const { isis, jasmine, noisette, olympe, praline, sultan, tornade } = HORSES;

const CLINIC = 'Condroz Equine Clinic';
const VET_VISIT: Treatment = { kind: 'veterinary', practitioner: CLINIC };
const VACCINATION: Treatment = {
  kind: 'vaccination',
  practitioner: CLINIC,
  administrationRoute: 'Intramuscular',
  withdrawalDays: 0,
};
const FLU_VACCINE: Treatment = { ...VACCINATION, product: 'ProteqFlu-Te', dose: '1 ml' };
const HERPES_VACCINE: Treatment = { ...VACCINATION, product: 'Equip EHV 1,4', dose: '1.5 ml' };
const DEWORMING: Treatment = { kind: 'deworming', dose: '1 syringe', administrationRoute: 'Oral' };
const SPRING_WORMER: Treatment = { ...DEWORMING, product: 'Eqvalan Duo', withdrawalDays: 30 };
const AUTUMN_WORMER: Treatment = { ...DEWORMING, product: 'Equest Pramox', withdrawalDays: 64 };

/** The media key of each image in `pages/`, by file name. */
export const PAGE_KEYS = {
  vaccination: randomUUID(),
  abscess: randomUUID(),
  aftercare: randomUUID(),
  deworming: randomUUID(),
};

function buildCareAct(dayOffset: number, horse: Horse, treatment: Treatment): CareAct {
  return {
    ...createRecordFields(),
    horseId: horse.id,
    date: getRelativeDate(dayOffset),
    prescriptionIds: [],
    ...treatment,
  };
}

function buildCareActs(dayOffset: number, horses: readonly Horse[], treatment: Treatment): CareAct[] {
  return horses.map((horse) => buildCareAct(dayOffset, horse, treatment));
}

function buildPrescription(
  dayOffset: number,
  horses: readonly Horse[],
  pageKeys: readonly string[],
): Prescription {
  return {
    ...createRecordFields(),
    date: getRelativeDate(dayOffset),
    horseIds: horses.map(({ id }) => id),
    pages: pageKeys.map((remoteKey) => ({ remoteKey })),
  };
}

const vaccinePrescription = buildPrescription(-6, [bijou, hermes, isis], [PAGE_KEYS.vaccination]);
const abscessPrescription = buildPrescription(-19, [eclair], [PAGE_KEYS.abscess, PAGE_KEYS.aftercare]);
const wormerPrescription = buildPrescription(-72, [apollo, eden, fleurDeLys], [PAGE_KEYS.deworming]);

const abscessTreatment = buildCareAct(-19, eclair, {
  ...VET_VISIT,
  product: 'Meloxicam 15 mg/ml',
  batch: 'M30958',
  dose: '22 ml once a day',
  administrationRoute: 'Oral',
  treatmentEndDate: getRelativeDate(-15),
  withdrawalDays: 3,
  notes: 'Hoof abscess, left fore. Drained and poulticed. Sound at trot after a week.',
  prescriptionIds: [abscessPrescription.id],
});

export const BIJOU_DEWORMING = buildCareAct(-95, bijou, { ...AUTUMN_WORMER, batch: 'P71204' });

export const PRESCRIPTIONS = [
  vaccinePrescription,
  { ...abscessPrescription, careActId: abscessTreatment.id },
  wormerPrescription,
];

const longTermResidents = [apollo, bijou, caramel, eclair, eden, fleurDeLys, hermes, isis, olympe];

export const CARE_ACTS = [
  buildCareActs(-535, [...longTermResidents, sultan], { ...FLU_VACCINE, batch: 'L39044' }),
  buildCareActs(-452, [...longTermResidents, sultan], { ...AUTUMN_WORMER, batch: 'P58831' }),
  buildCareAct(-362, olympe, { ...HERPES_VACCINE, batch: 'E20716' }),
  buildCareAct(-301, olympe, { ...HERPES_VACCINE, batch: 'E21190' }),
  buildCareActs(-258, [...longTermResidents, jasmine, noisette, tornade], {
    ...SPRING_WORMER,
    batch: 'D11562',
  }),
  buildCareAct(-174, fleurDeLys, {
    ...VET_VISIT,
    product: 'Colic treatment',
    notes: 'Impaction colic. Three nights on fluids at the clinic.',
  }),
  buildCareActs(-170, [...longTermResidents, jasmine, noisette, tornade], {
    ...FLU_VACCINE,
    batch: 'L44730',
  }),
  buildCareAct(-148, praline, { ...VET_VISIT, product: 'Microchip and identification' }),
  BIJOU_DEWORMING,
  buildCareActs(-72, [apollo, eden, fleurDeLys], {
    ...AUTUMN_WORMER,
    batch: 'P71204',
    prescriptionIds: [wormerPrescription.id],
  }),
  buildCareActs(-45, [galopin, praline], { ...FLU_VACCINE, batch: 'L47102' }),
  buildCareAct(-45, galopin, { ...HERPES_VACCINE, batch: 'E26483' }),
  abscessTreatment,
  buildCareActs(-6, [bijou, hermes, isis], {
    ...FLU_VACCINE,
    batch: 'L48217',
    prescriptionIds: [vaccinePrescription.id],
  }),
].flat();
