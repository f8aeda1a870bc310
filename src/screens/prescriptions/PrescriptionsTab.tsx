import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list/ListRow';
import type { HorseWithStatus } from '@/models/horse';
import { useListPrescriptionsQuery } from '@/store/prescriptionsApi';
import { formatCount } from '@/utils/text';

import { getPrescriptionRowProps } from './linkRows';
import { RecordTabList } from '../shared/RecordTabList';

type Props = { readonly horse: HorseWithStatus; readonly header: ReactElement };

export function PrescriptionsTab({ horse, header }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useListPrescriptionsQuery(horse.id);

  return (
    <RecordTabList
      query={query}
      header={header}
      title={formatCount(query.data?.length ?? 0, 'prescription')}
      addAction={{
        label: 'Add a prescription',
        icon: 'camera-outline',
        onPress: () => navigation.navigate('PrescriptionForm', { horseIds: [horse.id] }),
      }}
      emptyState={{
        illustration: 'prescriptions',
        title: 'No prescriptions yet',
        message: 'Photograph them as they come, and have them to hand at an inspection.',
      }}
      renderRow={(prescription) => (
        <ListRow
          {...getPrescriptionRowProps(prescription)}
          hasChevron
          onPress={() => navigation.navigate('PrescriptionDetail', { prescriptionId: prescription.id })}
        />
      )}
    />
  );
}
