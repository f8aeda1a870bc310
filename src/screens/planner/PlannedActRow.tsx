import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { isOverdue } from '@/models/planner/plannedAct';
import { formatHorseNames } from '@/selectors/plannedActText';
import type { Occurrence } from '@/selectors/plannerSections';

import { getActIcon, getActTone, STATUS_BADGES } from './actAppearance';

// In a narrower window the icon would leave the title a word per line.
const MIN_WIDTH_FOR_ICON = 350;
const PROJECTED_BADGE = { label: 'Repeat', icon: 'repeat' } as const;

type Props = {
  readonly act: Occurrence;
  readonly subtitle: string;
  readonly now: Date;
  readonly onPress: () => void;
  readonly onComplete: () => void;
};

export function PlannedActRow({ act, subtitle, now, onPress, onComplete }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const canComplete = act.status === 'planned' && !act.isProjected;
  return (
    <ListRow
      title={act.title}
      subtitle={subtitle}
      subtitleTone={isOverdue(act, now) ? 'danger' : 'neutral'}
      leading={hasIcon && <IconTile icon={getActIcon(act).icon} tone={getActTone(act, now)} />}
      trailing={
        !canComplete && <Badge {...(act.isProjected ? PROJECTED_BADGE : STATUS_BADGES[act.status])} />
      }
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
    />
  );
}
