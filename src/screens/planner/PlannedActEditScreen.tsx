import type { ReactElement } from 'react';

import { useFreshQuery } from '@/hooks/useFreshQuery';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPlannedActQuery } from '@/store/plannedActsApi';

import { MissingActState } from './MissingActState';
import { PlannedActForm } from './PlannedActForm';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function PlannedActEditScreen({ route }: ScreenProps<'PlannedActEdit'>): ReactElement {
  const { plannedActId } = route.params;
  const query = useFreshQuery(useGetPlannedActQuery(plannedActId));
  return (
    <ScreenQueryBoundary query={query} missingState={<MissingActState plannedActId={plannedActId} />}>
      {(act) => <PlannedActForm initialAct={{ ...act, horseIds: act.horses.map((horse) => horse.id) }} />}
    </ScreenQueryBoundary>
  );
}
