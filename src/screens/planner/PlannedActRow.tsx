import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { isOverdue } from '@/models/planner/plannedAct';
import { formatHorseNames } from '@/selectors/plannedActText';
import type { Occurrence } from '@/selectors/plannerSections';

import { getActIcon, getActTone, STATUS_BADGES } from './actAppearance';

const PROJECTED_BADGE = { label: 'Repeat', icon: 'repeat' } as const;

type Props = {
  readonly act: Occurrence;
  readonly subtitle: string;
  readonly now: Date;
  readonly onPress: () => void;
  readonly onComplete: () => void;
};

export function PlannedActRow({ act, subtitle, now, onPress, onComplete }: Props): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const hasIcon = !isNarrow && !hasLargeText;
  const canComplete = act.status === 'planned' && !act.isProjected;
  const badge = !canComplete && (
    <Badge {...(act.isProjected ? PROJECTED_BADGE : STATUS_BADGES[act.status])} />
  );
  return (
    <ListRow
      title={act.title}
      subtitle={subtitle}
      subtitleTone={isOverdue(act, now) ? 'danger' : 'neutral'}
      leading={hasIcon && <IconTile icon={getActIcon(act).icon} tone={getActTone(act, now)} />}
      trailing={!hasLargeText && badge}
      action={
        canComplete && (
          <Button
            label="Done"
            aria-label={`Mark ${act.title} done for ${formatHorseNames(act)}`}
            icon="check"
            variant="tonal"
            size="small"
            onPress={onComplete}
          />
        )
      }
      onPress={onPress}
    >
      {hasLargeText && badge}
    </ListRow>
  );
}
