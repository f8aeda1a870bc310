import { combineDayAndTime, parseDateString, type Timestamp } from '@/utils/dates';

import type { MovementReason, Place } from '../records';
import { truncateToMinute, type MovementMode } from './drafts';
import type { MovementFormValues } from './form';
import type { HorseWithLatestMovement } from './history';

const RETURN_REASONS: readonly MovementReason[] = ['loan', 'boarding'];

type Horses = readonly HorseWithLatestMovement[];

export interface MovementFormData {
  readonly horses: Horses;
  readonly places: readonly Place[];
  readonly lastUsedPlaceId: string | null;
  /** The place that the form was opened for. */
  readonly requestedPlaceId?: string;
}

export interface MovementDefaults extends Pick<MovementFormValues, 'reason' | 'counterpart' | 'at'> {
  /** Undefined when nothing suggests a place. */
  readonly placeId: string | undefined;
}

function getCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function listCurrentPlaceIds(horses: Horses): string[] {
  return horses.flatMap(({ latestMovement }) =>
    latestMovement?.type === 'entry' ? latestMovement.placeId : [],
  );
}

/** A move omits the place that the horses share. An exit includes an archived place that holds one of them. */
export function listSelectablePlaces(mode: MovementMode, { horses, places }: MovementFormData): Place[] {
  const currentPlaceIds = listCurrentPlaceIds(horses);
  if (mode === 'exit') return places.filter(({ id, archived }) => !archived || currentPlaceIds.includes(id));
  const originId = mode === 'move' ? getCommonValue(currentPlaceIds) : undefined;
  return places.filter(({ id, archived }) => !archived && id !== originId);
}

/** Returns the candidates for the default place, best first. */
function listPreferredPlaceIds(
  mode: MovementMode,
  { horses, requestedPlaceId, lastUsedPlaceId }: MovementFormData,
): (string | null | undefined)[] {
  if (mode === 'move') return [requestedPlaceId];
  const lastPlaceIds = new Set(horses.flatMap(({ latestMovement }) => latestMovement?.placeId ?? []));
  if (mode === 'exit')
    return [...listCurrentPlaceIds(horses), requestedPlaceId, ...lastPlaceIds, lastUsedPlaceId];
  return lastPlaceIds.size > 1 ? [requestedPlaceId] : [requestedPlaceId, ...lastPlaceIds, lastUsedPlaceId];
}

function getDefaultPlaceId(mode: MovementMode, data: MovementFormData): string | undefined {
  const selectableIds = listSelectablePlaces(mode, data).map(({ id }) => id);
  const preferredId = listPreferredPlaceIds(mode, data).find((id) => id && selectableIds.includes(id));
  return preferredId ?? getCommonValue(selectableIds);
}

function getDefaultTime(horses: Horses, now: Date, reason: MovementReason | null): Timestamp {
  const birthDate = reason === 'birth' && getCommonValue(horses.map((horse) => horse.birthDate));
  if (birthDate) return combineDayAndTime(parseDateString(birthDate), now);
  return horses.reduce(
    (at, { latestMovement }) => (latestMovement && latestMovement.at > at ? latestMovement.at : at),
    truncateToMinute(now),
  );
}

/** The history gives a reason and an origin only when every horse is away on loan, or every one at boarding. */
function getReturnDetails(horses: Horses): Partial<MovementDefaults> {
  const exits = horses.map(({ latestMovement }) => (latestMovement?.type === 'exit' ? latestMovement : null));
  const reason = getCommonValue(exits.map((exit) => exit?.reason));
  if (!reason || !RETURN_REASONS.includes(reason)) return {};
  return { reason, counterpart: getCommonValue(exits.map((exit) => exit?.counterpart)) ?? '' };
}

export function getMovementDefaults(
  mode: MovementMode,
  data: MovementFormData,
  now: Date,
  selectedReason: MovementReason | null = null,
): MovementDefaults {
  return {
    placeId: getDefaultPlaceId(mode, data),
    at: getDefaultTime(data.horses, now, selectedReason),
    reason: mode === 'move' ? 'transfer' : null,
    counterpart: '',
    ...(mode === 'entry' && getReturnDetails(data.horses)),
  };
}
