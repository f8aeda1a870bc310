import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ChipRow } from '@/components/ChipRow';
import { IconTile } from '@/components/IconTile';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import type { ExportFormat } from '@/export/exportRegister';
import { useListFlaggedHorseIdsQuery } from '@/store/horsesApi';
import { useGetProfileQuery } from '@/store/profileApi';
import { formatCount } from '@/utils/text';

const FORMAT_OPTIONS = [
  {
    format: 'pdf',
    title: 'PDF document',
    subtitle: 'A4 pages to sign and hand over',
    icon: 'file-document-outline',
  },
  {
    format: 'csv',
    title: 'CSV spreadsheet',
    subtitle: 'The same records, to sort and filter',
    icon: 'file-table-outline',
  },
] as const;

type Props = {
  readonly placeLabel: string;
  readonly periodLabel: string;
  readonly onExport: (format: ExportFormat) => void;
  readonly onDismiss: () => void;
};

export function ExportSheet({ placeLabel, periodLabel, onExport, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();
  const { data: flaggedHorseIds = [] } = useListFlaggedHorseIdsQuery();
  const [flaggedHorseId] = flaggedHorseIds;

  function handleExport(format: ExportFormat): void {
    onDismiss();
    onExport(format);
  }

  function openAccountDetails(): void {
    onDismiss();
    navigation.navigate('AccountDetails');
  }

  function openHorse(horseId: string): void {
    onDismiss();
    navigation.navigate('HorseDetail', { horseId });
  }

  return (
    <BottomSheet isVisible title="Export the register" onDismiss={onDismiss}>
      <ChipRow>
        <Badge icon="map-marker" label={placeLabel} />
        <Badge icon="calendar-range-outline" label={periodLabel} />
        <Badge icon="needle" label="With care log" />
      </ChipRow>
      <ListGroup>
        {FORMAT_OPTIONS.map(({ format, icon, ...text }) => (
          <ListRow
            key={format}
            {...text}
            hasChevron
            leading={<IconTile icon={icon} tone="primary" shape="squircle" />}
            onPress={() => handleExport(format)}
          />
        ))}
      </ListGroup>
      {flaggedHorseId && (
        <Banner
          tone="danger"
          icon="alert"
          title={`${formatCount(flaggedHorseIds.length, 'horse needs', 'horses need')} review`}
          body="Exports mark a horse until its records are corrected."
          actions={[{ label: 'Review records', onPress: () => openHorse(flaggedHorseId) }]}
        />
      )}
      {profile?.keeperNumber === null && (
        <Banner
          title="No keeper number"
          body="If you have one, it is printed on every export."
          actions={[{ label: 'Add keeper number', onPress: openAccountDetails }]}
        />
      )}
    </BottomSheet>
  );
}
