import type { ReactElement } from 'react';

import { IconText } from '@/components/IconText';
import { isOverdue, type NextAct } from '@/models/planner/plannedAct';
import { formatRelativeDay } from '@/utils/dateFormat';

type Props = { readonly act: NextAct | undefined; readonly now: Date };

/** The line of a horse's row that names its next planned act. */
export function NextActLine({ act, now }: Props): ReactElement {
  if (!act) return <IconText icon="calendar-blank-outline">Nothing planned</IconText>;
  if (isOverdue({ ...act, status: 'planned' }, now)) {
    return <IconText icon="alert-circle" tone="danger">{`${act.title} · Overdue`}</IconText>;
  }
  return (
    <IconText icon="calendar-blank-outline">{`${act.title} · ${formatRelativeDay(act.dueAt, now)}`}</IconText>
  );
}
