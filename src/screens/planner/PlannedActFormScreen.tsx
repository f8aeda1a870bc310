import type { ReactElement } from 'react';

import { getDefaultDueAt } from '@/models/planner/plannedActForm';
import type { ScreenProps } from '@/navigation/routes';
import { useGetNotificationPrefsQuery } from '@/store/notificationsApi';

import { PlannedActForm } from './PlannedActForm';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function PlannedActFormScreen({ route }: ScreenProps<'PlannedActForm'>): ReactElement {
  const { horseIds = [], day } = route.params ?? {};
  const query = useGetNotificationPrefsQuery();
  return (
    <ScreenQueryBoundary query={query}>
      {({ defaultRemindMinutes }) => (
        <PlannedActForm
          initialAct={{
            horseIds,
            dueAt: getDefaultDueAt(day, new Date()),
            remindMinutes: defaultRemindMinutes,
          }}
        />
      )}
    </ScreenQueryBoundary>
  );
}
