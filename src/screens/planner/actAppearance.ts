import { isOverdue } from '@/models/planner/plannedAct';
import type { PlannedAct } from '@/models/records';
import type { Tone } from '@/theme';

import { CARE_KIND_ICONS, PLANNED_ACT_CATEGORY_ICONS, type RecordIcon } from '../shared/recordIcons';

export const STATUS_BADGES = {
  planned: { label: 'Planned', icon: 'calendar-blank-outline', tone: 'info' },
  done: { label: 'Completed', icon: 'check-circle', tone: 'neutral' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'neutral' },
} as const;

export function getActIcon({ category, careKind }: PlannedAct): RecordIcon {
  return category === 'health' && careKind ? CARE_KIND_ICONS[careKind] : PLANNED_ACT_CATEGORY_ICONS[category];
}

/** The category's tone, unless the act is overdue or finished. */
export function getActTone(act: PlannedAct, now: Date): Tone {
  if (act.status !== 'planned') return 'neutral';
  return isOverdue(act, now) ? 'danger' : getActIcon(act).tone;
}
