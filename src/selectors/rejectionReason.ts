import { formatNameList } from '@/utils/text';

// The server names each invalid field as `payload.<field>: <problem>`.
const FIELD_PATTERN = /payload\.(\w+)[\w.]*:/g;

/** The fields whose name is not already the keeper's word for them. */
const FIELD_LABELS: Readonly<Partial<Record<string, string>>> = {
  at: 'date and time',
  batch: 'batch number',
  counterpart: 'origin or destination',
  displayName: 'name',
  dueAt: 'due date',
  horseId: 'horse',
  horseIds: 'horses',
  idNumber: 'ID number',
  photoKey: 'photo',
  placeCode: 'place identifier',
  placeId: 'place',
  prescriptionIds: 'prescriptions',
  remindMinutes: 'reminder',
  repeatEvery: 'repeat interval',
};

function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Turns the server's technical message about a rejected change into advice for the keeper. */
export function describeRejection(rejectionMessage: string): string {
  const labels = [...rejectionMessage.matchAll(FIELD_PATTERN)].map(([, field = '']) => getFieldLabel(field));
  return labels.length > 0 ? `Check the ${formatNameList([...new Set(labels)])}` : 'Check its details';
}
