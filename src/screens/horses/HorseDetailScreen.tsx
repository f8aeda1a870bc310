import type { ReactElement } from 'react';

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

const TABS = [
  { value: 'movements', label: 'Movements', TabList: MovementsTab },
  { value: 'care', label: 'Care', TabList: CareTab },
  { value: 'plan', label: 'Plan', TabList: PlanTab },
  { value: 'prescriptions', label: 'Prescriptions', TabList: PrescriptionsTab },
] as const;

export function HorseDetailScreen({ navigation, route }: ScreenProps<'HorseDetail'>): ReactElement {
  const { horseId, tab } = route.params;
  const { value: selectedTab, TabList } = TABS.find(({ value }) => value === tab) ?? TABS[0];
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
          summary={<HorseOverview horse={horse} />}
          tabs={{
            label: 'Records',
            options: TABS,
            value: selectedTab,
            onChange: (nextTab) => navigation.setParams({ tab: nextTab }),
          }}
        >
          {(listHeader) => <TabList horse={horse} header={listHeader} />}
        </TabbedDetailScreen>
      )}
    </ScreenQueryBoundary>
  );
}
