import { CARE_KIND_LABELS, MOVEMENT_REASON_LABELS, MOVEMENT_TYPE_LABELS } from '@/models/labels';
import type { HorseIdentity, RegisterCareAct, RegisterMovement, RegisterStay } from '@/models/register/rows';
import { formatDate, formatDateTime } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import type { TextStyleName } from './stylesheet';
import type { Column, Field, TableDefinition } from './table';

function defineField<Row>(
  label: string,
  getText: Field<Row>['getText'],
  style: TextStyleName = 'body',
): Field<Row> {
  return { label, getText, getStyle: () => style };
}

const HORSE_NAME_FIELD = defineField<HorseIdentity>('Horse', (horse) => horse.horseName, 'strong');
const ID_NUMBER_FIELD = defineField<HorseIdentity>('ID number', (horse) => horse.idNumber);
const MICROCHIP_FIELD = defineField<HorseIdentity>('Microchip', (horse) => horse.microchip);
const OWNER_FIELD = defineField<HorseIdentity>('Owner', (horse) => horse.ownerDetails);

const MOVEMENT_TYPE_FIELD: Field<RegisterMovement> = {
  label: 'Movement',
  getText: ({ type }) => MOVEMENT_TYPE_LABELS[type],
  getStyle: ({ type }) => type,
};

function defineHorseColumn(flaggedHorseIds: ReadonlySet<string>): Column<HorseIdentity> {
  const reviewField = defineField<HorseIdentity>(
    'Status',
    ({ horseId }) => (flaggedHorseIds.has(horseId) ? 'Needs review' : null),
    'warning',
  );
  return { width: 210, fields: [HORSE_NAME_FIELD, reviewField] };
}

export function defineOpeningStayTable(flaggedHorseIds: ReadonlySet<string>): TableDefinition<RegisterStay> {
  return {
    columns: [
      { width: 150, fields: [defineField('Entered', (stay) => formatDateTime(stay.enteredAt))] },
      defineHorseColumn(flaggedHorseIds),
      { width: 140, fields: [ID_NUMBER_FIELD] },
      { width: 124, fields: [MICROCHIP_FIELD] },
      { width: 418, fields: [OWNER_FIELD] },
    ],
  };
}

export function defineMovementTable(flaggedHorseIds: ReadonlySet<string>): TableDefinition<RegisterMovement> {
  return {
    columns: [
      { width: 150, fields: [defineField('Date', ({ at }) => formatDateTime(at))] },
      defineHorseColumn(flaggedHorseIds),
      { width: 140, fields: [ID_NUMBER_FIELD] },
      { width: 124, fields: [MICROCHIP_FIELD] },
      { width: 78, fields: [MOVEMENT_TYPE_FIELD] },
      { width: 80, fields: [defineField('Reason', ({ reason }) => MOVEMENT_REASON_LABELS[reason])] },
      { width: 260, fields: [defineField('Origin or destination', ({ counterpart }) => counterpart)] },
    ],
    getNote: ({ note }) => note,
  };
}

function formatWithdrawal({ withdrawalDays }: RegisterCareAct): string | null {
  return withdrawalDays === null ? null : formatCount(withdrawalDays, 'day');
}

function formatTreatmentEnd({ treatmentEndDate }: RegisterCareAct): string | null {
  return treatmentEndDate && formatDate(treatmentEndDate);
}

function formatPrescriptionDates({ prescriptionDates }: RegisterCareAct): string {
  return prescriptionDates.map(formatDate).join('\n');
}

export const CARE_LOG_TABLE: TableDefinition<RegisterCareAct> = {
  columns: [
    { width: 88, fields: [defineField('Date', (act) => formatDate(act.date))] },
    {
      width: 142,
      fields: [
        HORSE_NAME_FIELD,
        defineField('ID number', ({ idNumber }) => idNumber && `ID ${idNumber}`),
        defineField('Microchip', ({ microchip }) => microchip && `Chip ${microchip}`),
      ],
    },
    { width: 140, fields: [OWNER_FIELD] },
    {
      width: 128,
      header: 'Product and kind',
      fields: [
        defineField('Product', (act) => act.product, 'strong'),
        defineField('Kind', (act) => CARE_KIND_LABELS[act.kind], 'muted'),
      ],
    },
    { width: 84, fields: [defineField('Batch number', (act) => act.batch)] },
    {
      width: 96,
      header: 'Dose and route',
      fields: [
        defineField('Dose', (act) => act.dose),
        defineField('Administration route', (act) => act.administrationRoute, 'muted'),
      ],
    },
    { width: 88, fields: [defineField('Treatment end', formatTreatmentEnd)] },
    { width: 76, fields: [defineField('Withdrawal period', formatWithdrawal)] },
    { width: 112, fields: [defineField('Practitioner', (act) => act.practitioner)] },
    { width: 88, fields: [defineField('Prescription date', formatPrescriptionDates)] },
  ],
  getNote: (act) => act.notes,
};
