import { formatDate, formatDateTime } from '@/utils/dateFormat';
import { formatNameList } from '@/utils/text';

import type { Place } from '../records';
import { ValidationError } from '../validation';
import type { MovementHorse } from './history';
import { describeMovement, getMovementNoun, getPlaceName } from './movementText';
import type { Violation } from './violation';

const MAX_NAME_COUNT = 8;

export interface ViolationText {
  /** The form field that the message belongs under. */
  readonly field: 'horseIds' | 'placeId' | 'reason' | 'at';
  readonly title: string;
  readonly body: string;
}

/** Says what is wrong and what to do. `violation` must be that of the first of `horses`. */
export function describeViolation(
  violation: Violation,
  horses: readonly Pick<MovementHorse, 'name'>[],
  places: readonly Place[],
): ViolationText {
  const horseNames = horses.map(({ name }) => name);
  const names = formatNameList(horseNames, MAX_NAME_COUNT);
  const isGroup = horses.length > 1;
  const subject = `${names} ${isGroup ? 'are' : 'is'}`;
  const placeName = 'placeId' in violation ? getPlaceName(places, violation.placeId) : '';

  switch (violation.code) {
    case 'horse_at_other_place':
      return {
        field: 'placeId',
        title: `Record exit from ${placeName} first.`,
        body: `${subject} there, and a horse can only be at one place at a time.`,
      };
    case 'horse_at_same_place':
      return {
        field: 'placeId',
        title: `${subject} already at ${placeName}.`,
        body: 'Choose another place, or record an exit first.',
      };
    case 'exit_from_other_place':
      return {
        field: 'placeId',
        title: `${subject} at ${placeName}.`,
        body: 'An exit is recorded from the place where the horse is, one place at a time.',
      };
    case 'horse_absent':
      return {
        field: 'horseIds',
        title: `${subject} not at any of your places.`,
        body:
          violation.movement && !isGroup
            ? `The last movement is the ${describeMovement(violation.movement, places)}. Record an entry first. For a sale or a death while away, change the reason of that exit.`
            : 'Record an entry first.',
      };
    case 'horse_deceased':
      return {
        field: 'horseIds',
        title: `${subject} recorded as deceased.`,
        body: `Nothing can follow a death. If it is a mistake, edit or delete ${isGroup ? 'their last exits' : `the ${describeMovement(violation.movement, places)}`}.`,
      };
    case 'archived_place':
      return {
        field: 'placeId',
        title: `${placeName} is archived.`,
        body: 'Choose another place, or restore it in Places.',
      };
    case 'transfer_to_same_place':
      return {
        field: 'placeId',
        title: `${names} would move from ${placeName} to ${placeName}.`,
        body: 'Choose another place, or delete that move.',
      };
    case 'future_time':
      return {
        field: 'at',
        title: 'That time is in the future.',
        body: 'Choose a time at most one hour from now.',
      };
    case 'before_birth_date':
      return {
        field: 'at',
        title: isGroup
          ? `${names} were not born yet.`
          : `${names} was born on ${formatDate(violation.birthDate)}.`,
        body: 'Choose a later date, or correct the birth date.',
      };
    case 'before_latest':
      return {
        field: 'at',
        title: `Choose ${formatDateTime(violation.movement.at)} or later.`,
        body:
          (isGroup ? `${names} have later movements. ` : '') +
          `This must follow ${horseNames[0]}’s ${describeMovement(violation.movement, places)}. ` +
          `If that date is wrong, edit that ${getMovementNoun(violation.movement)} first. ` +
          'To add older history, delete the later movements, then record them all from oldest to newest.',
      };
    case 'before_previous':
      return {
        field: 'at',
        title: `Choose ${formatDateTime(violation.movement.at)} or later.`,
        body: `This must follow the ${describeMovement(violation.movement, places)}. If that date is wrong, edit it first.`,
      };
    case 'after_next':
      return {
        field: 'at',
        title: `Choose ${formatDateTime(violation.movement.at)} or earlier.`,
        body: `This must come before the ${describeMovement(violation.movement, places)}. If that date is wrong, edit it first.`,
      };
    case 'invalid_reason':
      return {
        field: 'reason',
        title: 'That reason does not fit this movement.',
        body: 'Choose another reason.',
      };
    case 'birth_not_first':
      return {
        field: 'reason',
        title: 'Only a first entry can be a birth.',
        body: `${subject} already in the register. Choose another reason.`,
      };
    case 'death_not_last':
      return {
        field: 'reason',
        title: 'Nothing can follow a death.',
        body: `First delete the ${describeMovement(violation.movement, places)} and any later movement.`,
      };
    case 'has_dependent_movement':
      return {
        field: 'horseIds',
        title: 'A later movement depends on this one.',
        body: `First correct or delete ${names}’s ${describeMovement(violation.movement, places)}.`,
      };
  }
}

export function createViolationError(...args: Parameters<typeof describeViolation>): ValidationError {
  const { field, title, body } = describeViolation(...args);
  return new ValidationError(field, `${title} ${body}`);
}
