import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { DeleteRow } from '@/components/list/DeleteRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import { ListRow, type ListRowContentProps } from '@/components/list/ListRow';
import { usePrescriptionActions } from '@/hooks/prescriptions/usePrescriptionActions';
import type { PrescriptionWithLinks } from '@/models/prescription';
import type { ScreenProps } from '@/navigation/routes';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useGetPrescriptionQuery } from '@/store/prescriptionsApi';
import { createThemedStyles } from '@/theme';
import { formatLongDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

import { PrescriptionPages } from './PrescriptionPages';
import { getCareActRowProps } from './linkRows';
import { HorseAvatar } from '../shared/HorseAvatar';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

type DetailRow = ListRowContentProps & { readonly id: string; readonly onPress?: () => void };

export function PrescriptionDetailScreen({ route }: ScreenProps<'PrescriptionDetail'>): ReactElement {
  const query = useGetPrescriptionQuery(route.params.prescriptionId);
  return (
    <ScreenQueryBoundary query={query} recordName="prescription">
      {(prescription) => <PrescriptionDetail prescription={prescription} />}
    </ScreenQueryBoundary>
  );
}

function PrescriptionDetail({
  prescription,
}: {
  readonly prescription: PrescriptionWithLinks;
}): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const { data: allHorses = [] } = useListHorsesQuery();
  const horseIds = new Set(prescription.horseIds);
  const horses = allHorses.filter((horse) => horseIds.has(horse.id));
  const { retryUploads, requestDeletion } = usePrescriptionActions(
    prescription,
    horses.map((horse) => horse.name),
  );

  const detailRows: DetailRow[] = [
    {
      id: 'date',
      overline: 'Date',
      title: formatLongDate(prescription.date),
      leading: <IconTile icon="calendar-blank-outline" />,
    },
    ...prescription.careActs.map((act) => ({
      ...getCareActRowProps(act),
      id: act.id,
      overline: 'Care record',
      onPress: () => navigation.navigate('CareEdit', { careActId: act.id }),
    })),
  ];
  const horseRows: DetailRow[] = horses.map((horse) => ({
    id: horse.id,
    title: horse.name,
    titleVariant: 'name',
    leading: <HorseAvatar horse={horse} />,
    onPress: () => navigation.navigate('HorseDetail', { horseId: horse.id, tab: 'care' }),
  }));
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label="Edit prescription"
      onPress={() => navigation.navigate('PrescriptionEdit', { prescriptionId: prescription.id })}
    />
  );

  return (
    <Screen header={<StackHeader title="Prescription" onBack={navigation.goBack} actions={editButton} />}>
      <SectionList
        {...scrollProps}
        sections={[
          { title: 'Details', data: detailRows },
          { title: formatCount(horses.length, 'horse'), data: horseRows },
        ]}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<PrescriptionPages pages={prescription.pages} onRetry={retryUploads} />}
        ListFooterComponent={
          <Card style={styles.deletion}>
            <DeleteRow label="Delete prescription" onPress={requestDeletion} />
          </Card>
        }
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item, index, section }) => (
          <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow {...item} hasChevron={Boolean(item.onPress)} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  deletion: { marginTop: spacing.lg },
}));
