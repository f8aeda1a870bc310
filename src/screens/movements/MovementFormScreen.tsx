import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/choice';
import { SegmentedField } from '@/components/form/SegmentedField';
import { useMovementForm } from '@/hooks/movements/useMovementForm';
import type { MovementFormData } from '@/models/movements/defaults';
import type { MovementMode } from '@/models/movements/drafts';
import type { MainStackParamList, ScreenProps } from '@/navigation/routes';
import { useGetLastUsedPlaceIdQuery, useListHorsesWithLatestMovementQuery } from '@/store/movementsApi';
import { useListPlacesQuery } from '@/store/placesApi';
import { combineQueries } from '@/store/queryResult';

import { MovementFormLayout } from './MovementFormLayout';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

const MODE_OPTIONS: readonly ChoiceOption<MovementMode>[] = [
  { value: 'entry', label: 'Entry' },
  { value: 'exit', label: 'Exit' },
  { value: 'move', label: 'Move' },
];

export function MovementFormScreen({ route }: ScreenProps<'MovementForm'>): ReactElement {
  const query = combineQueries({
    horses: useListHorsesWithLatestMovementQuery(route.params.horseIds),
    places: useListPlacesQuery(),
    lastUsedPlaceId: useGetLastUsedPlaceIdQuery(),
  });
  return (
    <ScreenQueryBoundary query={query}>
      {(data) => (
        <NewMovementForm params={route.params} data={{ ...data, requestedPlaceId: route.params.placeId }} />
      )}
    </ScreenQueryBoundary>
  );
}

type Props = { readonly params: MainStackParamList['MovementForm']; readonly data: MovementFormData };

function NewMovementForm({ params, data }: Props): ReactElement {
  const form = useMovementForm(params, data);
  return (
    <MovementFormLayout
      form={form}
      title={`Record ${form.formProps.formik.values.mode}`}
      modeField={
        !params.isPrerequisite && (
          <SegmentedField
            name="mode"
            label="Type"
            isLabelHidden
            options={MODE_OPTIONS}
            onChange={form.changeMode}
          />
        )
      }
    />
  );
}
