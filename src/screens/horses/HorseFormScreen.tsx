import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { DeleteRow } from '@/components/list/DeleteRow';
import { useDeleteHorse } from '@/hooks/horses/useDeleteHorse';
import { useHorseForm } from '@/hooks/horses/useHorseForm';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import type { HorseWithStatus } from '@/models/horse';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { useGetHorseQuery } from '@/store/horsesApi';

import { FirstEntryFields } from './FirstEntryFields';
import { HorseDetailFields } from './HorseDetailFields';
import { PortraitField } from '../photos/PortraitField';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function HorseFormScreen({ route }: ScreenProps<'HorseForm'>): ReactElement {
  const { horseId, placeId } = route.params ?? {};
  return horseId ? <EditHorseScreen horseId={horseId} /> : <NewHorseForm placeId={placeId} />;
}

function EditHorseScreen({ horseId }: { readonly horseId: string }): ReactElement {
  const query = useFreshQuery(useGetHorseQuery(horseId));
  return (
    <ScreenQueryBoundary query={query} recordName="horse">
      {(horse) => <EditHorseForm horse={horse} />}
    </ScreenQueryBoundary>
  );
}

function NewHorseForm({ placeId }: { readonly placeId?: string }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { formProps, saveAndAddAnother, resetCount } = useHorseForm({
    placeId,
    onSaved: (horseId) => navigation.replace('HorseDetail', { horseId }),
  });
  const { isSubmitting, values } = formProps.formik;

  return (
    <FormScreen
      {...formProps}
      title="New horse"
      submitLabel="Save"
      secondaryButton={
        <Button
          label="Save and add another"
          variant="tonal"
          isDisabled={isSubmitting}
          onPress={saveAndAddAnother}
        />
      }
    >
      <PortraitField name="photoKey" colour={values.colour} />
      {/* Remounting the fields focuses Name again for the next horse. */}
      <HorseDetailFields key={resetCount} shouldFocusName />
      <FirstEntryFields />
    </FormScreen>
  );
}

function EditHorseForm({ horse }: { readonly horse: HorseWithStatus }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { formProps, skipDiscardPrompt } = useHorseForm({ horse, onSaved: () => navigation.goBack() });
  const confirmDeletion = useDeleteHorse(horse, () => {
    skipDiscardPrompt();
    navigation.popToTop();
  });

  return (
    <FormScreen {...formProps} title="Edit horse" submitLabel="Save">
      <PortraitField name="photoKey" colour={formProps.formik.values.colour} />
      <HorseDetailFields />
      <Card>
        <DeleteRow label="Delete horse" onPress={confirmDeletion} />
      </Card>
    </FormScreen>
  );
}
