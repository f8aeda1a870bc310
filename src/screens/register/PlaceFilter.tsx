import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { OptionSheet, type SheetOption } from '@/components/feedback/OptionSheet';
import type { Place } from '@/models/records';
import { ALL_PLACES_LABEL } from '@/models/register/text';
import { joinDetails } from '@/utils/text';

import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

type Props = {
  readonly places: readonly Place[];
  /** Undefined when every place is selected. */
  readonly place: Place | undefined;
  readonly onChange: (placeId: string | null) => void;
};

export function PlaceFilter({ places, place, onChange }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = place?.name ?? ALL_PLACES_LABEL;
  const options: SheetOption[] = [
    {
      label: ALL_PLACES_LABEL,
      icon: 'map-marker-multiple',
      isSelected: !place,
      onPress: () => onChange(null),
    },
    ...places.map(({ id, name, type, placeCode, archived }) => ({
      ...PLACE_TYPE_ICONS[type],
      label: name,
      description: joinDetails([archived && 'Archived', placeCode]),
      isSelected: id === place?.id,
      onPress: () => onChange(id),
    })),
  ];

  return (
    <>
      <Chip
        hasDropdown
        label={label}
        aria-label={`Place: ${label}`}
        isSelected={place !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Place"
        options={options}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
