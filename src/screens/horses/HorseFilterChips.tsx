import { memo, useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import type { ChoiceProps } from '@/components/choice';
import type { HorseFilter } from '@/selectors/horseFilters';

type Props = Omit<ChoiceProps<HorseFilter>, 'label'>;

export const HorseFilterChips = memo(function HorseFilterChips({
  value,
  ...choiceProps
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  // The list's empty state selects the first or the last chip, which may be out of view.
  useEffect(() => {
    if (value === 'all') scrollViewRef.current?.scrollTo({ x: 0 });
    if (value === 'deceased') scrollViewRef.current?.scrollToEnd();
  }, [value]);

  return (
    <ChipGroup
      {...choiceProps}
      isScrollable
      label="Filter horses"
      value={value}
      scrollViewRef={scrollViewRef}
    />
  );
});
