import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { SearchBar } from '@/components/SearchBar';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { CheckboxRow } from '@/components/list/CheckboxRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import { SelectionHeader } from '@/components/list/SelectionHeader';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import { searchHorses } from '@/selectors/horseSearch';
import { describeHorseStatus } from '@/selectors/horseStatusText';
import { createThemedStyles } from '@/theme';
import { setMembership } from '@/utils/collections';

import { HorseAvatar } from './HorseAvatar';

type Props = {
  readonly horses: readonly HorseSummary[];
  readonly places: readonly Place[];
  readonly initialHorseIds: readonly string[];
  /** Receives the selection however the sheet is closed, so that a stray tap loses none of it. */
  readonly onClose: (horseIds: string[]) => void;
};

export function HorsePickerSheet({ horses, places, initialHorseIds, onClose }: Props): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(initialHorseIds));
  const [query, setQuery] = useState('');
  const matches = searchHorses(horses, query);
  const orderedIds = horses.map((horse) => horse.id).filter((id) => selectedIds.has(id));

  const closeSheet = (): void => onClose(orderedIds);
  const setSelected = (horseIds: readonly string[], isSelected: boolean): void =>
    setSelectedIds((ids) => setMembership(ids, horseIds, isSelected));

  return (
    <BottomSheet
      isVisible
      isFullHeight
      title="Choose horses"
      onDismiss={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <View style={styles.controls}>
        <SearchBar
          label="Search horses"
          placeholder="Name, ID number or microchip"
          value={query}
          onChangeText={setQuery}
        />
        <SelectionHeader
          selectedIds={orderedIds}
          listedIds={matches.map((horse) => horse.id)}
          onChange={setSelected}
        />
      </View>
      <FlatList
        {...scrollProps}
        data={matches}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration={query ? 'search' : 'horses'}
            title="No horses found"
            message={
              query
                ? 'Try another name, or part of an ID number or a microchip.'
                : 'Add one in the Horses tab first.'
            }
          />
        }
        renderItem={({ item: horse, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <CheckboxRow
              title={horse.name}
              titleVariant="name"
              subtitle={describeHorseStatus(horse, places)}
              leading={<HorseAvatar horse={horse} />}
              isChecked={selectedIds.has(horse.id)}
              onChange={(isChecked) => setSelected([horse.id], isChecked)}
            />
          </GroupedRow>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.screen },
}));
