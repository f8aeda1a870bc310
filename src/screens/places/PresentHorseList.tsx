import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { CheckboxRow } from '@/components/list/CheckboxRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import { SelectionHeader } from '@/components/list/SelectionHeader';
import type { HorseSelection } from '@/hooks/places/useHorseSelection';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import { createThemedStyles } from '@/theme';
import { formatRelativeDayInSentence } from '@/utils/dateFormat';

import { HorseAvatar } from '../shared/HorseAvatar';

type Props = {
  readonly place: Place;
  readonly horses: readonly HorseSummary[];
  readonly selection: HorseSelection;
  readonly header: ReactElement;
  readonly onRecordEntry: () => void;
};

export function PresentHorseList({ place, horses, selection, header, onRecordEntry }: Props): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const { selectedIds, isSelected, setSelected } = selection;

  return (
    <FlatList
      {...scrollProps}
      data={horses}
      ListHeaderComponent={
        <>
          {header}
          {horses.length > 0 && (
            <SelectionHeader
              selectedIds={selectedIds}
              listedIds={horses.map(({ id }) => id)}
              onChange={setSelected}
              style={styles.selectionHeader}
            />
          )}
        </>
      }
      ListEmptyComponent={<EmptyPlaceState place={place} onRecordEntry={onRecordEntry} />}
      renderItem={({ item: horse, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === horses.length - 1}>
          <CheckboxRow
            title={horse.name}
            titleVariant="name"
            subtitle={horse.lastMovementAt && `Since ${formatRelativeDayInSentence(horse.lastMovementAt)}`}
            leading={<HorseAvatar horse={horse} />}
            isChecked={isSelected(horse.id)}
            onChange={(isChecked) => setSelected([horse.id], isChecked)}
          />
        </GroupedRow>
      )}
    />
  );
}

function EmptyPlaceState({ place, onRecordEntry }: Pick<Props, 'place' | 'onRecordEntry'>): ReactElement {
  const navigation = useNavigation();
  const stateProps = { isCompact: true, illustration: 'places', title: 'No horses present' } as const;

  if (place.archived) return <EmptyState {...stateProps} message="Restore this place to record entries." />;
  return (
    <EmptyState
      {...stateProps}
      message="Record an entry when horses arrive."
      action={{ label: 'Record entry', icon: 'login', onPress: onRecordEntry }}
    >
      <Button
        label="Add a new horse here"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('HorseForm', { placeId: place.id })}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  selectionHeader: { marginTop: -spacing.md },
}));
