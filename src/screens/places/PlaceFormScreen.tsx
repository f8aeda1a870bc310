import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChipsField } from '@/components/form/ChipsField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { usePlaceForm } from '@/hooks/places/usePlaceForm';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { PLACE_TYPE_LABELS } from '@/models/labels';
import { PLACE_TYPES, type Place } from '@/models/records';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { useGetPlaceQuery } from '@/store/placesApi';

import { PlaceRemovalActions } from './PlaceRemovalActions';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';
import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

const TYPE_OPTIONS = PLACE_TYPES.map((value) => ({
  value,
  label: PLACE_TYPE_LABELS[value],
  icon: PLACE_TYPE_ICONS[value].icon,
}));

export function PlaceFormScreen({ route }: ScreenProps<'PlaceForm'>): ReactElement {
  const placeId = route.params?.placeId;
  return placeId ? <EditPlaceScreen placeId={placeId} /> : <PlaceForm />;
}

function EditPlaceScreen({ placeId }: { readonly placeId: string }): ReactElement {
  const query = useFreshQuery(useGetPlaceQuery(placeId));
  return (
    <ScreenQueryBoundary query={query} recordName="place">
      {(place) => <PlaceForm place={place} />}
    </ScreenQueryBoundary>
  );
}

function PlaceForm({ place }: { readonly place?: Place }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { formProps, skipDiscardPrompt } = usePlaceForm(place, () => navigation.goBack());

  function leaveDeletedPlace(): void {
    skipDiscardPrompt();
    navigation.popToTop();
  }

  return (
    <FormScreen {...formProps} title={place ? 'Edit place' : 'New place'} submitLabel="Save place">
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!place} />
      <ChipsField name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        name="address"
        label="Address"
        isOptional
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField
        name="placeCode"
        label="Place identifier"
        isOptional
        hint="The holding number given by your national database."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {place && <PlaceRemovalActions place={place} onDeleted={leaveDeletedPlace} />}
    </FormScreen>
  );
}
