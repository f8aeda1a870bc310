import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useHorseSelection } from '@/hooks/places/useHorseSelection';
import type { HorseSummary } from '@/models/horse';
import type { Place } from '@/models/records';
import type { ScreenProps } from '@/navigation/routes';
import { useListHorsesQuery } from '@/store/horsesApi';
import { useGetPlaceQuery } from '@/store/placesApi';

import { PlaceOverview } from './PlaceOverview';
import { PresentHorseList } from './PresentHorseList';
import { SelectionActionBar } from './SelectionActionBar';
import { PlaceMovementList } from '../register/PlaceMovementList';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';
import { TabbedDetailScreen } from '../shared/TabbedDetailScreen';
import { MOVEMENT_ICONS } from '../shared/recordIcons';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const placeQuery = useGetPlaceQuery(route.params.placeId);
  const horsesQuery = useListHorsesQuery();

  return (
    <ScreenQueryBoundary query={placeQuery} recordName="place">
      {(place) => (
        <ScreenQueryBoundary query={horsesQuery}>
          {(horses) => (
            <PlaceDetail
              place={place}
              presentHorses={horses.filter((horse) => horse.currentPlaceId === place.id)}
            />
          )}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  );
}

type PlaceDetailProps = { readonly place: Place; readonly presentHorses: readonly HorseSummary[] };

function PlaceDetail({ place, presentHorses }: PlaceDetailProps): ReactElement {
  const navigation = useNavigation();
  const [selectedTab, setSelectedTab] = useState<'present' | 'movements'>(
    place.archived ? 'movements' : 'present',
  );
  const selection = useHorseSelection(presentHorses.map(({ id }) => id));
  const tabOptions = [
    { value: 'present', label: `Present ${presentHorses.length}` },
    { value: 'movements', label: 'Movements' },
  ] as const;
  const openEntryForm = (): void =>
    navigation.navigate('MovementForm', { horseIds: [], mode: 'entry', placeId: place.id });

  const headerActions = (
    <>
      {!place.archived && (
        <Button
          {...MOVEMENT_ICONS.entry}
          label="Entry"
          aria-label={`Record entry at ${place.name}`}
          variant="text"
          size="small"
          onPress={openEntryForm}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label="Edit place"
        onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
      />
    </>
  );

  return (
    <TabbedDetailScreen
      title={place.name}
      headerActions={headerActions}
      summary={<PlaceOverview place={place} />}
      tabs={{ label: 'Records', options: tabOptions, value: selectedTab, onChange: setSelectedTab }}
      footer={
        selectedTab === 'present' &&
        presentHorses.length > 0 && <SelectionActionBar horseIds={selection.selectedIds} />
      }
      renderList={(tab, header) =>
        tab === 'present' ? (
          <PresentHorseList
            place={place}
            horses={presentHorses}
            selection={selection}
            header={header}
            onRecordEntry={openEntryForm}
          />
        ) : (
          <PlaceMovementList placeId={place.id} header={header} />
        )
      }
    />
  );
}
