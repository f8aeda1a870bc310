import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { DeleteRow } from '@/components/list/DeleteRow';
import { useCareEditForm } from '@/hooks/care/useCareEditForm';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import type { CareActWithLinks } from '@/models/care/careAct';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCareActQuery } from '@/store/careApi';

import { CareFields, CareKindField } from './CareFields';
import { HorsePickerField } from '../shared/HorsePickerField';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function CareEditScreen({ route }: ScreenProps<'CareEdit'>): ReactElement {
  const query = useFreshQuery(useGetCareActQuery(route.params.careActId));
  return (
    <ScreenQueryBoundary query={query} recordName="care record">
      {(act) => <CareEditForm act={act} />}
    </ScreenQueryBoundary>
  );
}

function CareEditForm({ act }: { readonly act: CareActWithLinks }): ReactElement {
  const { formProps, requestDeletion } = useCareEditForm(act);
  return (
    <FormScreen {...formProps} title="Care record" submitLabel="Save care">
      <HorsePickerField name="horseIds" isReadOnly />
      <CareKindField />
      <CareFields />
      <Card>
        <DeleteRow label="Delete care record" onPress={requestDeletion} />
      </Card>
    </FormScreen>
  );
}
