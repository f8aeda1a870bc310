import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HorseWithStatus } from '@/models/horse';
import { useListCareActsQuery } from '@/store/careApi';

import { CareActRow } from './CareActRow';
import { CareSummary } from './CareSummary';
import { RecordTabList } from '../shared/RecordTabList';

type Props = { readonly horse: HorseWithStatus; readonly header: ReactElement };

export function CareTab({ horse, header }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useListCareActsQuery(horse.id);

  return (
    <RecordTabList
      query={query}
      header={header}
      summary={<CareSummary acts={query.data ?? []} />}
      title="History"
      addAction={{
        label: 'Record care',
        icon: 'plus',
        onPress: () => navigation.navigate('CareForm', { horseIds: [horse.id] }),
      }}
      emptyState={{
        illustration: 'care',
        title: 'No care recorded yet',
        message: 'Keep every vaccination, deworming and vet’s visit in one log.',
      }}
      renderRow={(act) => (
        <CareActRow act={act} onPress={() => navigation.navigate('CareEdit', { careActId: act.id })} />
      )}
    />
  );
}
