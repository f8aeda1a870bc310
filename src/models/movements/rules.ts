import { addHours } from 'date-fns';

import { toDateString, type DateString, type Timestamp } from '@/utils/dates';
import { compareStrings } from '@/utils/text';

import type { MovementReason, Place } from '../records';
import type { MovementMode } from './drafts';
import type { AdjacentMovements, HorseWithLatestMovement, MovementDraft } from './history';
import { validateReason } from './reasons';
import type { Violation } from './violation';

const MAX_HOURS_AHEAD = 1;

export interface RuleContext {
  readonly places: readonly Place[];
  readonly now: Date;
}

/** A form validates while it is being filled in, so the rules skip a field that is still null. */
export interface MovementCandidate {
  readonly mode: MovementMode;
  readonly placeId: string | null;
  readonly reason: MovementReason | null;
  readonly at: Timestamp;
}

export interface GroupViolation {
  readonly violation: Violation;
  /** The horses that break the same rule. `violation` is that of the first. */
  readonly horses: readonly HorseWithLatestMovement[];
}

export function getMaxMovementTime(now: Date): Date {
  return addHours(now, MAX_HOURS_AHEAD);
}

export function validateTime(
  at: Timestamp,
  { previous, next }: AdjacentMovements,
  birthDate: DateString | null,
  now: Date,
): Violation | null {
  const date = new Date(at);
  if (date > getMaxMovementTime(now)) return { code: 'future_time' };
  if (birthDate && toDateString(date) < birthDate) return { code: 'before_birth_date', birthDate };
  if (previous && at < previous.at) return { code: 'before_previous', movement: previous };
  if (next && at > next.at) return { code: 'after_next', movement: next };
  return null;
}

export function validateEntryPlace(placeId: string | null, places: readonly Place[]): Violation | null {
  const place = places.find(({ id }) => id === placeId);
  return place?.archived ? { code: 'archived_place', placeId: place.id } : null;
}

function validateOrder({ at }: MovementCandidate, latest: MovementDraft | undefined): Violation | null {
  return latest && at < latest.at ? { code: 'before_latest', movement: latest } : null;
}

function validatePresence(
  { mode, placeId }: MovementCandidate,
  previous: MovementDraft | undefined,
): Violation | null {
  if (previous?.type !== 'entry') {
    return mode === 'entry' ? null : { code: 'horse_absent', movement: previous };
  }
  if (!placeId) return null;
  if (placeId === previous.placeId) return mode === 'exit' ? null : { code: 'horse_at_same_place', placeId };
  if (mode === 'move') return null;
  return {
    code: mode === 'entry' ? 'horse_at_other_place' : 'exit_from_other_place',
    placeId: previous.placeId,
  };
}

/** Only the latest movement matters, so an older conflict never blocks a new movement. */
export function validateMovement(
  candidate: MovementCandidate,
  { latestMovement: previous, birthDate }: HorseWithLatestMovement,
  { places, now }: RuleContext,
): Violation | null {
  if (previous?.reason === 'death') return { code: 'horse_deceased', movement: previous };
  // Order is checked before presence: where the horse is now says nothing about a back-dated movement.
  return (
    validateTime(candidate.at, {}, birthDate, now) ??
    validateOrder(candidate, previous) ??
    validatePresence(candidate, previous) ??
    (candidate.mode === 'exit' ? null : validateEntryPlace(candidate.placeId, places)) ??
    validateReason(candidate.mode, candidate.reason, { previous })
  );
}

function getViolationKey(violation: Violation): string {
  return 'placeId' in violation ? `${violation.code}:${violation.placeId}` : violation.code;
}

/** Returns the first violation among `horses`, with every horse that shares it. */
export function validateGroupMovement(
  candidate: MovementCandidate,
  horses: readonly HorseWithLatestMovement[],
  context: RuleContext,
): GroupViolation | null {
  // Most recently moved first, so that a reported lower bound for `at` holds for the whole group.
  const failures = [...horses]
    .sort((left, right) => compareStrings(right.latestMovement?.at ?? '', left.latestMovement?.at ?? ''))
    .flatMap((horse) => {
      const violation = validateMovement(candidate, horse, context);
      return violation ? [{ horse, violation, key: getViolationKey(violation) }] : [];
    });
  const [firstFailure] = failures;
  if (!firstFailure) return null;
  return {
    violation: firstFailure.violation,
    horses: failures.filter(({ key }) => key === firstFailure.key).map(({ horse }) => horse),
  };
}
