import type { ReactElement } from 'react';

import { useFreshQuery } from '@/hooks/useFreshQuery';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPlannedActQuery } from '@/store/plannedActsApi';

import { PlannedActForm } from './PlannedActForm';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function PlannedActEditScreen({ route }: ScreenProps<'PlannedActEdit'>): ReactElement {
  const query = useFreshQuery(useGetPlannedActQuery(route.params.plannedActId));
  return (
    <ScreenQueryBoundary query={query} recordName="planned act">
      {(act) => <PlannedActForm initialAct={{ ...act, horseIds: act.horses.map((horse) => horse.id) }} />}
    </ScreenQueryBoundary>
  );
}
