import type { DateString } from '@/utils/dates';

import type { MovementDraft } from './history';

export interface DeletionViolation {
  readonly code: 'has_dependent_movement';
  readonly movement: MovementDraft;
}

/** A broken rule. `movement` is the existing movement that the change is incompatible with. */
export type Violation =
  | DeletionViolation
  | { readonly code: 'future_time' | 'invalid_reason' }
  | { readonly code: 'before_birth_date'; readonly birthDate: DateString }
  | { readonly code: 'horse_absent'; readonly movement: MovementDraft | undefined }
  | {
      readonly code:
        | 'archived_place'
        | 'horse_at_same_place'
        | 'horse_at_other_place'
        | 'exit_from_other_place'
        | 'transfer_to_same_place';
      readonly placeId: string;
    }
  | {
      readonly code:
        | 'horse_deceased'
        | 'before_latest'
        | 'before_previous'
        | 'after_next'
        | 'birth_not_first'
        | 'death_not_last';
      readonly movement: MovementDraft;
    };

/** The records that a change writes, or the rule that it breaks. */
export type ChangePlan<Cause extends Violation = Violation> =
  { readonly drafts: MovementDraft[] } | { readonly violation: Cause };
