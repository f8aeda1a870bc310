import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { useNow } from '@/hooks/useNow';
import { CARE_KIND_LABELS, PLANNED_ACT_CATEGORY_LABELS } from '@/models/labels';
import { isOverdue } from '@/models/planner/plannedAct';
import { formatRepeat, getNextDueAt } from '@/models/planner/recurrence';
import { formatReminderOffset } from '@/models/planner/reminderOffset';
import type { PlannedAct } from '@/models/records';
import { formatOverdue } from '@/selectors/plannedActText';
import { useTheme } from '@/theme';
import { formatDayHeading, formatRelativeDayInSentence, formatTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { getActIcon, getActTone, STATUS_BADGES } from './actAppearance';

/** The title, status and schedule at the top of an act's screen. */
export function PlannedActSummary({ act }: { readonly act: PlannedAct }): ReactElement {
  const navigation = useNavigation();
  const { sizes } = useTheme();
  const now = useNow();
  const { careKind, doneCareActId } = act;
  const kindLabels = [PLANNED_ACT_CATEGORY_LABELS[act.category], careKind && CARE_KIND_LABELS[careKind]];
  const nextDueAt = act.status === 'planned' ? getNextDueAt(act.dueAt, act) : null;

  return (
    <>
      <DetailHeader
        leading={
          <IconTile
            icon={getActIcon(act).icon}
            tone={getActTone(act, now)}
            shape="squircle"
            size={sizes.tileHero}
          />
        }
        title={act.title}
        subtitle={joinDetails(kindLabels.filter((label) => label !== act.title))}
      >
        {isOverdue(act, now) ? (
          <Badge label={formatOverdue(act, now)} icon="alert-circle" tone="danger" />
        ) : (
          <Badge {...STATUS_BADGES[act.status]} />
        )}
      </DetailHeader>
      <SectionHeader title="Details" />
      <ListGroup>
        <ListRow
          overline="Due"
          title={`${formatDayHeading(act.dueAt, now)} at ${formatTime(act.dueAt)}`}
          leading={<IconTile icon="calendar-blank-outline" />}
        />
        <ListRow
          overline="Repeat"
          title={formatRepeat(act) ?? 'Never'}
          subtitle={nextDueAt && `Next: ${formatRelativeDayInSentence(nextDueAt, now)}`}
          leading={<IconTile icon="repeat" />}
        />
        {act.status === 'planned' && (
          <ListRow
            overline="Reminder"
            title={formatReminderOffset(act.remindMinutes)}
            leading={<IconTile icon="bell-outline" />}
          />
        )}
        {doneCareActId && (
          <ListRow
            title="Care record"
            leading={<IconTile {...getActIcon(act)} />}
            hasChevron
            onPress={() => navigation.navigate('CareEdit', { careActId: doneCareActId })}
          />
        )}
      </ListGroup>
    </>
  );
}
