import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { DeleteRow } from '@/components/list/DeleteRow';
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
    <MovementFormLayout form={form} title={`Edit ${mode}`}>
      <Card>
        <DeleteRow label={`Delete ${mode}`} onPress={form.requestDeletion} />
      </Card>
    </MovementFormLayout>
  );
}
