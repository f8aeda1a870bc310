import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Field } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { ListRow, type ListRowContentProps } from '@/components/list/ListRow';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import { describeHorseStatus } from '@/selectors/horseStatusText';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { formatCount, formatNameList } from '@/utils/text';

import { HorseAvatar, HorseAvatarStack } from './HorseAvatar';
import { HorsePickerSheet } from './HorsePickerSheet';

const MAX_CIRCLE_COUNT = 3;

type Props = {
  /** The key of the array of horse ids in Formik's values. */
  readonly name: string;
  /** Names the horses without offering to change them. */
  readonly isReadOnly?: boolean;
};

/** The card at the top of a form that names its horses and opens the searchable picker. */
export function HorsePickerField({ name, isReadOnly = false }: Props): ReactElement {
  const { value: horseIds, error, setValue } = useFormField<string[]>(name);
  const { data: horses = [] } = useListHorsesQuery();
  const { data: places = [] } = useListPlacesQuery();
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = new Set(horseIds);
  const row = getRowProps(
    horses.filter((horse) => selectedIds.has(horse.id)),
    places,
  );

  function closePicker(nextHorseIds: string[]): void {
    setIsPicking(false);
    const isUnchanged =
      nextHorseIds.length === selectedIds.size && nextHorseIds.every((id) => selectedIds.has(id));
    if (!isUnchanged) setValue(nextHorseIds);
  }

  return (
    <Field error={error}>
      <Card>
        <ListRow
          titleVariant="name"
          {...row}
          aria-label={`Horses: ${row.title}, ${row.subtitle}`}
          hasChevron={!isReadOnly}
          onPress={isReadOnly ? undefined : () => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <HorsePickerSheet
          horses={horses.filter((horse) => !horse.isDeceased || selectedIds.has(horse.id))}
          places={places}
          initialHorseIds={horseIds}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

function getRowProps(horses: readonly HorseSummary[], places: readonly Place[]): ListRowContentProps {
  const [firstHorse] = horses;
  if (!firstHorse) {
    return {
      title: 'Choose horses',
      subtitle: 'One or several',
      leading: <IconTile icon="horse-variant" tone="primary" />,
    };
  }
  if (horses.length === 1) {
    return {
      title: firstHorse.name,
      subtitle: describeHorseStatus(firstHorse, places),
      leading: <HorseAvatar horse={firstHorse} />,
    };
  }
  // The "+N" circle replaces the last portrait, and "N more" must give the same count.
  const nameCount = horses.length > MAX_CIRCLE_COUNT ? MAX_CIRCLE_COUNT - 1 : horses.length;
  const names = horses.map((horse) => horse.name);
  return {
    title: formatCount(horses.length, 'horse'),
    subtitle: formatNameList(names, nameCount),
    leading: <HorseAvatarStack horses={horses} maxCount={MAX_CIRCLE_COUNT} />,
  };
}
