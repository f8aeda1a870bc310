import { millisecondsInMinute } from 'date-fns/constants';

import type { Timestamp } from '@/utils/dates';

import type { Movement, MovementType } from '../records';
import type { MovementDraft } from './history';

/** A move is stored as an exit and an entry that share a `transferId`. */
export type MovementMode = MovementType | 'move';

/** What the keeper enters. For a move, `placeId` is the destination and `reason` is `transfer`. */
export type MovementDetails = Pick<Movement, 'placeId' | 'at' | 'reason' | 'counterpart' | 'note'>;

export interface NewMovement extends MovementDetails {
  readonly mode: MovementMode;
}

/** date-fns' startOfMinute works in local time, which is ambiguous in the hour when clocks go back. */
export function truncateToMinute(at: Timestamp | Date): Timestamp {
  const minuteCount = Math.floor(new Date(at).getTime() / millisecondsInMinute);
  return new Date(minuteCount * millisecondsInMinute).toISOString();
}

/** Returns the records of one horse's movement after `previous`: two for a move, otherwise one. */
export function createMovementDrafts(
  horseId: string,
  { mode, ...details }: NewMovement,
  previous: MovementDraft | undefined,
  createId: () => string,
): MovementDraft[] {
  const sequenceNumber = (previous?.sequenceNumber ?? 0) + 1;
  const fields = { ...details, horseId, sequenceNumber, deleted: false };
  if (mode !== 'move') return [{ ...fields, id: createId(), type: mode, transferId: null }];

  if (!previous) throw new Error(`A move requires a previous movement, but horse ${horseId} has none`);
  const transfer = { ...fields, transferId: createId(), counterpart: null };
  return [
    { ...transfer, id: createId(), type: 'exit', placeId: previous.placeId },
    { ...transfer, id: createId(), type: 'entry', sequenceNumber: sequenceNumber + 1 },
  ];
}
