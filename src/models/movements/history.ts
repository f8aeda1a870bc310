import { compareStrings } from '@/utils/text';

import type { Horse, Movement } from '../records';

/** A movement that may not be stored yet. */
export type MovementDraft = Omit<Movement, 'updatedAt'>;

/** The movements of one horse in `compareMovements` order, oldest first. */
export type History = readonly MovementDraft[];

export type MovementHorse = Pick<Horse, 'id' | 'name' | 'birthDate'>;

export interface HorseWithLatestMovement extends MovementHorse {
  readonly latestMovement: MovementDraft | undefined;
}

export interface HorseWithHistory extends MovementHorse {
  readonly history: History;
}

export interface AdjacentMovements {
  readonly previous?: MovementDraft;
  readonly next?: MovementDraft;
}

export function compareMovements(left: MovementDraft, right: MovementDraft): number {
  return (
    compareStrings(left.at, right.at) ||
    left.sequenceNumber - right.sequenceNumber ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the other half of a transfer. Sync can deliver one half without the other. */
export function findPairedMovement(history: History, movement: MovementDraft): MovementDraft | undefined {
  if (!movement.transferId) return undefined;
  return history.find(({ id, transferId }) => transferId === movement.transferId && id !== movement.id);
}

/** Returns `movement` alone, or both halves of its transfer, which are edited and deleted together. */
export function expandTransfer(history: History, movement: MovementDraft): MovementDraft[] {
  const pairedMovement = findPairedMovement(history, movement);
  return history.filter(({ id }) => id === movement.id || id === pairedMovement?.id);
}

/** Returns the nearest movements before and after `movement` that are not part of its transfer. */
export function findAdjacentMovements(history: History, movement: MovementDraft): AdjacentMovements {
  const indexes = expandTransfer(history, movement).map((half) => history.indexOf(half));
  return {
    previous: history.findLast((_, index) => index < Math.max(...indexes) && !indexes.includes(index)),
    next: history.find((_, index) => index > Math.min(...indexes) && !indexes.includes(index)),
  };
}

/**
 * Returns the records to store so that `history` becomes `nextHistory`. Where equal timestamps
 * would sort differently from `nextHistory`, the later movement's sequenceNumber is raised.
 */
export function diffHistories(history: History, nextHistory: History): MovementDraft[] {
  const orderedHistory: MovementDraft[] = [];
  for (const movement of nextHistory) {
    const previous = orderedHistory.at(-1);
    const isOutOfOrder = previous && compareMovements(previous, movement) > 0;
    orderedHistory.push(
      isOutOfOrder ? { ...movement, sequenceNumber: previous.sequenceNumber + 1 } : movement,
    );
  }
  const storedMovements = new Set(history);
  return orderedHistory.filter((movement) => !storedMovements.has(movement));
}

/** Whether two consecutive movements are the entry and the exit of one stay. */
export function isStay(entry: MovementDraft | undefined, exit: MovementDraft | undefined): boolean {
  return entry?.type === 'entry' && exit?.type === 'exit' && entry.placeId === exit.placeId;
}
