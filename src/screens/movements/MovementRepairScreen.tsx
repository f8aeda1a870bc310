import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useMovementQuery, type MovementData } from '@/hooks/movements/useMovementQuery';
import { useMovementRepairForm } from '@/hooks/movements/useMovementRepairForm';
import { findMissingMovement, type MissingMovement } from '@/models/movements/repair';
import type { ScreenProps } from '@/navigation/routes';

import { MovementFormLayout } from './MovementFormLayout';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function MovementRepairScreen({ route, navigation }: ScreenProps<'MovementRepair'>): ReactElement {
  const query = useMovementQuery(route.params.nextMovementId);

  function renderContent(data: MovementData): ReactElement {
    const missing = findMissingMovement(data.horse.history, data.movement.id);
    // Sync can change or resolve the conflict while this screen is open.
    if (missing)
      return <MovementRepairForm key={`${missing.mode}:${missing.placeId}`} {...data} missing={missing} />;
    return (
      <Screen header={<StackHeader onBack={navigation.goBack} />}>
        <EmptyState
          illustration="register"
          title="Nothing is missing"
          message="This part of the history has been corrected."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <ScreenQueryBoundary query={query} recordName="movement">
      {renderContent}
    </ScreenQueryBoundary>
  );
}

type Props = MovementData & { readonly missing: MissingMovement };

function MovementRepairForm({ horse, missing, places }: Props): ReactElement {
  const form = useMovementRepairForm(horse, missing, places);
  return <MovementFormLayout form={form} title={`Add missing ${missing.mode}`} />;
}
