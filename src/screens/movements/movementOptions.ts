import type { ChoiceOption } from '@/components/choice';
import { MOVEMENT_REASON_LABELS } from '@/models/labels';
import type { MovementReason, Place } from '@/models/records';

import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

export function createPlaceOption({ id, name, type }: Place): ChoiceOption<string> {
  return { value: id, label: name, icon: PLACE_TYPE_ICONS[type].icon };
}

export function createReasonOption(reason: MovementReason): ChoiceOption<MovementReason> {
  return { value: reason, label: MOVEMENT_REASON_LABELS[reason] };
}
