import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { IconTile } from '@/components/IconTile';
import { DateTimeField } from '@/components/form/DateTimeField';
import { useFormField } from '@/components/form/useFormField';
import { Column } from '@/components/layout/Column';
import { SwitchRow } from '@/components/list/SwitchRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import type { CareFormValues } from '@/models/care/careForm';
import type { PlannedActMatch } from '@/models/care/completionOffers';
import { listNextDuePresets, suggestNextDueAt } from '@/models/care/nextCare';
import { formatReminderOffset } from '@/models/planner/reminderOffset';
import { describeNextOccurrence } from '@/selectors/careText';
import { useGetNotificationPrefsQuery } from '@/store/notificationsApi';
import type { Timestamp } from '@/utils/dates';

import { ReminderPermissionBanner } from '../planner/ReminderPermissionBanner';

type Props = { readonly acceptedMatches: readonly PlannedActMatch[] };

export function ScheduleNextField({ acceptedMatches }: Props): ReactElement {
  const { values } = useFormikContext<CareFormValues>();
  const { value: dueAt, setValue } = useFormField<Timestamp | null>('nextDueAt');
  const { data: prefs } = useGetNotificationPrefsQuery();
  const { status, requestPermission } = useReminderPermission();
  const now = useNow();
  const hasLargeText = useHasLargeText();

  function handleToggle(isScheduled: boolean): void {
    setValue(isScheduled ? suggestNextDueAt(values, now) : null);
    if (isScheduled) void requestPermission();
  }

  return (
    <Column>
      <Card>
        <SwitchRow
          title="Schedule next"
          titleVariant="bodyStrong"
          subtitle={describeNextOccurrence(acceptedMatches, now) ?? 'Adds it to the planner'}
          leading={<IconTile icon="calendar-plus" tone="primary" />}
          isChecked={dueAt !== null}
          onChange={handleToggle}
        />
      </Card>
      {dueAt !== null && (
        <>
          <ChipGroup
            label="Time until the next one"
            isScrollable={!hasLargeText}
            options={listNextDuePresets(values.date, now)}
            value={dueAt}
            onChange={setValue}
          />
          <DateTimeField
            name="nextDueAt"
            label="Next due"
            minimumDate={now}
            hint={
              prefs?.reminders
                ? `Reminder: ${formatReminderOffset(prefs.defaultRemindMinutes).toLowerCase()}.`
                : undefined
            }
          />
          {/* The key makes the banner read the permission again once the request is answered. */}
          <ReminderPermissionBanner key={status} />
        </>
      )}
    </Column>
  );
}
