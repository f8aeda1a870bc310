import type { ButtonAction } from '@/components/Button';
import type { MovementFormValues } from '@/models/movements/form';
import type { ViolationText } from '@/models/movements/violationText';
import type { MovementReason, Place } from '@/models/records';

import type { ScreenForm } from '../useScreenForm';

/** What the hooks that record, edit and repair a movement supply to the shared form layout. */
export interface MovementForm {
  readonly formProps: ScreenForm<MovementFormValues>['formProps'];
  readonly selectablePlaces: readonly Place[];
  readonly reasons: readonly MovementReason[];
  /** The rule that the current values break, with its quick fixes. */
  readonly ruleError: (ViolationText & { readonly actions?: readonly ButtonAction[] }) | null;
  readonly placeLabel?: string;
  readonly placeHint?: string;
  readonly timeHint?: string;
}
