import { lightFormat } from 'date-fns';

import { CARE_KIND_LABELS, MOVEMENT_REASON_LABELS, MOVEMENT_TYPE_LABELS } from '@/models/labels';
import type { Place } from '@/models/records';
import type { HorseIdentity } from '@/models/register/rows';
import { ALL_PLACES_LABEL, formatDateRange } from '@/models/register/text';
import { type Timestamp, toDateString } from '@/utils/dates';
import { collapseWhitespace } from '@/utils/text';

import { type CsvRow, formatCsv } from './csv';
import { DOCUMENT_TITLE, type RegisterDocument } from './registerDocument';

const PLACE_HEADERS = ['Place', 'Place identifier', 'Address'];
const HORSE_HEADERS = ['Horse', 'ID number', 'Microchip', 'Owner'];

function getPlaceFields({ name, placeCode, address }: Place): CsvRow {
  return [name, { identifier: placeCode }, address];
}

function getHorseFields({ horseName, idNumber, microchip, ownerDetails }: HorseIdentity): CsvRow {
  return [horseName, { identifier: idNumber }, { identifier: microchip }, ownerDetails];
}

function getDateAndTimeFields(instant: Timestamp | Date): CsvRow {
  const date = new Date(instant);
  return [toDateString(date), lightFormat(date, 'HH:mm')];
}

function buildSummaryRows(register: RegisterDocument): CsvRow[] {
  return [
    [DOCUMENT_TITLE],
    ['Keeper', register.keeperName],
    ['Keeper number', { identifier: register.keeperNumber }],
    ['Country', register.keeperCountry],
    ['Export date', ...getDateAndTimeFields(register.exportedAt)],
    // A formatted date has no-break spaces, which a spreadsheet's search does not match.
    ['Period', collapseWhitespace(formatDateRange(register.period))],
    ['Places', register.selectedPlaceName ?? ALL_PLACES_LABEL],
  ];
}

function buildTableRows(title: string, headers: CsvRow, rows: readonly CsvRow[]): CsvRow[] {
  return [[], [title], headers, ...rows];
}

function buildOpeningStayRows({ period, placeRegisters, flaggedHorseIds }: RegisterDocument): CsvRow[] {
  if (!period.startDate) return [];
  return buildTableRows(
    'Present at the start of the period',
    [...PLACE_HEADERS, 'Entry date', 'Entry time', ...HORSE_HEADERS, 'Needs review'],
    placeRegisters.flatMap(({ place, openingStays }) =>
      openingStays.map((stay) => [
        ...getPlaceFields(place),
        ...getDateAndTimeFields(stay.enteredAt),
        ...getHorseFields(stay),
        flaggedHorseIds.has(stay.horseId) ? 'Yes' : null,
      ]),
    ),
  );
}

function buildMovementRows({ placeRegisters, flaggedHorseIds }: RegisterDocument): CsvRow[] {
  return buildTableRows(
    'Movements',
    [
      ...PLACE_HEADERS,
      'Date',
      'Time',
      ...HORSE_HEADERS,
      'Movement',
      'Reason',
      'Origin or destination',
      'Note',
      'Needs review',
    ],
    placeRegisters.flatMap(({ place, movements }) =>
      movements.map((movement) => [
        ...getPlaceFields(place),
        ...getDateAndTimeFields(movement.at),
        ...getHorseFields(movement),
        MOVEMENT_TYPE_LABELS[movement.type],
        MOVEMENT_REASON_LABELS[movement.reason],
        movement.counterpart,
        movement.note,
        flaggedHorseIds.has(movement.horseId) ? 'Yes' : null,
      ]),
    ),
  );
}

function buildCareLogRows({ careActs }: RegisterDocument): CsvRow[] {
  return buildTableRows(
    'Care log',
    [
      'Date',
      ...HORSE_HEADERS,
      'Kind',
      'Product',
      'Batch number',
      'Dose',
      'Administration route',
      'Treatment end date',
      'Withdrawal days',
      'Practitioner',
      'Prescription date',
      'Notes',
    ],
    careActs.map((act) => [
      act.date,
      ...getHorseFields(act),
      CARE_KIND_LABELS[act.kind],
      act.product,
      { identifier: act.batch },
      act.dose,
      act.administrationRoute,
      act.treatmentEndDate,
      act.withdrawalDays,
      act.practitioner,
      act.prescriptionDates.join(', '),
      act.notes,
    ]),
  );
}

export function renderRegisterCsv(register: RegisterDocument): string {
  return formatCsv([
    ...buildSummaryRows(register),
    ...buildOpeningStayRows(register),
    ...buildMovementRows(register),
    ...buildCareLogRows(register),
  ]);
}
