import { createElement, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/navigation/routes';
import { useGetHorseQuery } from '@/store/horsesApi';

import { HorseOverview } from './HorseOverview';
import { CareTab } from '../care/CareTab';
import { MovementsTab } from '../movements/MovementsTab';
import { PlanTab } from '../planner/PlanTab';
import { PrescriptionsTab } from '../prescriptions/PrescriptionsTab';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';
import { TabbedDetailScreen } from '../shared/TabbedDetailScreen';

const TAB_OPTIONS = [
  { value: 'movements', label: 'Movements' },
  { value: 'care', label: 'Care' },
  { value: 'plan', label: 'Plan' },
  { value: 'prescriptions', label: 'Prescriptions' },
] as const;

const TAB_LISTS = { movements: MovementsTab, care: CareTab, plan: PlanTab, prescriptions: PrescriptionsTab };

export function HorseDetailScreen({ navigation, route }: ScreenProps<'HorseDetail'>): ReactElement {
  const { horseId, tab: selectedTab = 'movements' } = route.params;
  const [areDetailsExpanded, setAreDetailsExpanded] = useState(false);
  const query = useGetHorseQuery(horseId);

  return (
    <ScreenQueryBoundary query={query} recordName="horse">
      {(horse) => (
        <TabbedDetailScreen
          key={horse.id}
          title={horse.name}
          headerActions={
            <IconButton
              icon="pencil-outline"
              label="Edit horse"
              onPress={() => navigation.navigate('HorseForm', { horseId })}
            />
          }
          summary={
            <HorseOverview
              horse={horse}
              isExpanded={areDetailsExpanded}
              onChangeExpanded={setAreDetailsExpanded}
            />
          }
          tabs={{
            label: 'Records',
            options: TAB_OPTIONS,
            value: selectedTab,
            onChange: (tab) => navigation.setParams({ tab }),
          }}
          renderList={(tab, header) => createElement(TAB_LISTS[tab], { horse, header })}
        />
      )}
    </ScreenQueryBoundary>
  );
}
