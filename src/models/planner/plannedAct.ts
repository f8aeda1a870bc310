import type { CareKind, Horse, PlannedAct, RecordFields } from '../records';

export const MAX_TITLE_LENGTH = 100;
export const DEFAULT_DUE_HOUR = 9;

/** The fields of a planned act that the keeper enters. */
export type PlannedActDetails = Omit<RecordFields<PlannedAct>, 'status' | 'doneCareActId'>;

export type PlannedActHorse = Pick<Horse, 'id' | 'name' | 'colour' | 'photoKey'>;

export interface PlannedActWithHorses extends PlannedAct {
  /** Sorted by name. Unlike `horseIds`, it omits deleted horses and, while the act is planned, deceased ones. */
  readonly horses: readonly PlannedActHorse[];
  /** Set for the calendar: a reopened act whose next occurrence is stored must not project repeats. */
  readonly hasSuccessor?: boolean;
}

/** What a row of the horse list shows of the horse's earliest planned act. */
export type NextAct = Pick<PlannedAct, 'title' | 'dueAt'>;

/** The suggested title of a health act. */
export const CARE_KIND_TITLES: Readonly<Record<CareKind, string>> = {
  vaccination: 'Vaccination',
  deworming: 'Deworming',
  veterinary: 'Vet visit',
};

export function isOverdue({ status, dueAt }: Pick<PlannedAct, 'status' | 'dueAt'>, now: Date): boolean {
  return status === 'planned' && Date.parse(dueAt) < now.getTime();
}
