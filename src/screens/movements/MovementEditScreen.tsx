import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useMovementEditForm } from '@/hooks/movements/useMovementEditForm';
import { useMovementQuery, type MovementData } from '@/hooks/movements/useMovementQuery';
import type { ScreenProps } from '@/navigation/routes';

import { MovementFormLayout } from './MovementFormLayout';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function MovementEditScreen({ route }: ScreenProps<'MovementEdit'>): ReactElement {
  const query = useMovementQuery(route.params.movementId);
  return (
    <ScreenQueryBoundary query={query} recordName="movement">
      {(data) => <MovementEditForm key={data.movement.id} {...data} />}
    </ScreenQueryBoundary>
  );
}

function MovementEditForm({ horse, movement, places }: MovementData): ReactElement {
  const form = useMovementEditForm(horse, movement, places);
  const { mode } = form.formProps.formik.values;
  return (
    <MovementFormLayout
      form={form}
      title={`Edit ${mode}`}
      headerActions={
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${mode}`}
          color="danger"
          onPress={form.requestDeletion}
        />
      }
    />
  );
}
