import { planDeletion } from '@/models/movements/deletion';
import {
  createMovementDrafts,
  truncateToMinute,
  type MovementDetails,
  type NewMovement,
} from '@/models/movements/drafts';
import { getEditTarget, planEdit } from '@/models/movements/editing';
import type { MovementDraft, MovementHorse } from '@/models/movements/history';
import { findMissingMovement, planRepair } from '@/models/movements/repair';
import { validateGroupMovement } from '@/models/movements/rules';
import type { ChangePlan } from '@/models/movements/violation';
import { createViolationError } from '@/models/movements/violationText';
import type { Place } from '@/models/records';
import { ValidationError } from '@/models/validation';

import type { Transaction } from '../database';
import { saveRecords } from '../records';
import { getMovementWithHorse, listHorsesOfMovements, listHorsesWithLatestMovement } from './movementHistory';
import { findPlaces, listPlaces } from './places';

export interface MovementInput extends NewMovement {
  readonly horseIds: readonly string[];
}

export interface MovementEditInput extends MovementDetails {
  readonly movementId: string;
}

export interface MovementRepairInput extends Omit<MovementDetails, 'placeId'> {
  /** The movement that the missing one precedes. */
  readonly nextMovementId: string;
}

function assertPlaceExists(places: readonly Place[], placeId: string): void {
  if (!places.some(({ id }) => id === placeId)) {
    throw new ValidationError('placeId', 'That place was deleted. Choose another one.');
  }
}

function unwrapPlan(plan: ChangePlan, horse: MovementHorse, places: readonly Place[]): MovementDraft[] {
  if ('violation' in plan) throw createViolationError(plan.violation, [horse], places);
  return plan.drafts;
}

/**
 * Records the same movement for every horse and returns the ids of the new records. A rule violation
 * throws a `ValidationError` for the field `horseIds`, `placeId`, `reason` or `at`.
 */
export async function recordMovements(
  transaction: Transaction,
  { horseIds, mode, placeId, at, reason, counterpart, note }: MovementInput,
): Promise<string[]> {
  const horses = await listHorsesWithLatestMovement(transaction, horseIds);
  const lastPlaceIds = horses.flatMap(({ latestMovement }) => latestMovement?.placeId ?? []);
  const places = await findPlaces(transaction, [placeId, ...lastPlaceIds]);
  assertPlaceExists(places, placeId);
  if (horses.length < new Set(horseIds).size) {
    throw new ValidationError('horseIds', 'A horse you chose was deleted. Choose the horses again.');
  }

  const movement = { mode, placeId, at: truncateToMinute(at), reason, counterpart, note };
  const failure = validateGroupMovement(movement, horses, { places, now: transaction.now });
  if (failure) throw createViolationError(failure.violation, failure.horses, places);

  const drafts = horses.flatMap((horse) =>
    createMovementDrafts(horse.id, movement, horse.latestMovement, transaction.createId),
  );
  await saveRecords(transaction, 'movement', drafts);
  return drafts.map(({ id }) => id);
}

export async function editMovement(
  transaction: Transaction,
  { movementId, ...details }: MovementEditInput,
): Promise<void> {
  const places = await listPlaces(transaction);
  const result = await getMovementWithHorse(transaction, movementId);
  if (!result) throw new ValidationError('movementId', 'This movement was deleted.');
  assertPlaceExists(places, details.placeId);

  const { horse, movement } = result;
  const plan = planEdit(horse, getEditTarget(horse.history, movement), details, {
    places,
    now: transaction.now,
  });
  await saveRecords(transaction, 'movement', unwrapPlan(plan, horse, places));
}

/** Deletes all of `movementIds` or none. Ids that are already deleted are ignored. Undo calls this too. */
export async function deleteMovements(
  transaction: Transaction,
  movementIds: readonly string[],
): Promise<void> {
  const places = await listPlaces(transaction);
  const horses = await listHorsesOfMovements(transaction, movementIds);
  const ids = new Set(movementIds);
  const drafts = horses.flatMap((horse) => {
    const movements = horse.history.filter(({ id }) => ids.has(id));
    return unwrapPlan(planDeletion(horse.history, movements), horse, places);
  });
  await saveRecords(transaction, 'movement', drafts);
}

/** Resolves a conflict by inserting the movement that is missing before `nextMovementId`. */
export async function insertMissingMovement(
  transaction: Transaction,
  { nextMovementId, ...details }: MovementRepairInput,
): Promise<void> {
  const [horse] = await listHorsesOfMovements(transaction, [nextMovementId]);
  const missing = horse && findMissingMovement(horse.history, nextMovementId);
  if (!horse || !missing) throw new ValidationError('nextMovementId', 'This was already corrected.');

  const plan = planRepair(horse, missing, details, transaction);
  await saveRecords(transaction, 'movement', unwrapPlan(plan, horse, await listPlaces(transaction)));
}
