import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/navigation/routes';
import { useGetHorseQuery } from '@/store/horsesApi';

import { HorseOverview } from './HorseOverview';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';
import { TabbedDetailScreen } from '../shared/TabbedDetailScreen';

const TAB_OPTIONS = [
  { value: 'movements', label: 'Movements' },
  { value: 'care', label: 'Care' },
  { value: 'plan', label: 'Plan' },
  { value: 'prescriptions', label: 'Prescriptions' },
] as const;

export function HorseDetailScreen({ navigation, route }: ScreenProps<'HorseDetail'>): ReactElement {
  const { horseId, tab = 'movements' } = route.params;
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
            options: TAB_OPTIONS,
            value: tab,
            onChange: (nextTab) => navigation.setParams({ tab: nextTab }),
          }}
        >
          {(listHeader) => listHeader}
        </TabbedDetailScreen>
      )}
    </ScreenQueryBoundary>
  );
}
