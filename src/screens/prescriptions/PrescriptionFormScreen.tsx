import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { usePageEditor } from '@/hooks/prescriptions/usePageEditor';
import { usePrescriptionForm, type PrescriptionFormOptions } from '@/hooks/prescriptions/usePrescriptionForm';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { useNow } from '@/hooks/useNow';
import { toPrescriptionDetails } from '@/models/prescription';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPrescriptionQuery } from '@/store/prescriptionsApi';
import { toDateString } from '@/utils/dates';

import { CareRecordField } from './CareRecordField';
import { PageCamera } from './PageCamera';
import { PagesField } from './PagesField';
import { HorsePickerField } from '../shared/HorsePickerField';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function PrescriptionFormScreen({ navigation, route }: ScreenProps<'PrescriptionForm'>): ReactElement {
  const { horseIds } = route.params;
  return (
    <PrescriptionForm
      initialValues={{ horseIds, pageKeys: [], date: toDateString(new Date()), careActIds: [] }}
      onSaved={(prescriptionId) => navigation.replace('PrescriptionDetail', { prescriptionId })}
    />
  );
}

export function PrescriptionEditScreen({ navigation, route }: ScreenProps<'PrescriptionEdit'>): ReactElement {
  const query = useFreshQuery(useGetPrescriptionQuery(route.params.prescriptionId));
  return (
    <ScreenQueryBoundary query={query} recordName="prescription">
      {(prescription) => (
        <PrescriptionForm
          prescriptionId={prescription.id}
          initialValues={toPrescriptionDetails(prescription)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </ScreenQueryBoundary>
  );
}

function PrescriptionForm(options: PrescriptionFormOptions): ReactElement {
  const { formProps } = usePrescriptionForm(options);
  const now = useNow();
  const isNew = !options.prescriptionId;

  return (
    <FormScreen
      {...formProps}
      title={isNew ? 'New prescription' : 'Edit prescription'}
      submitLabel="Save prescription"
    >
      <HorsePickerField name="horseIds" />
      <PageSection startsWithCamera={isNew} />
      <DateField name="date" label="Date" maximumDate={now} />
      <CareRecordField horseIds={formProps.formik.values.horseIds} />
    </FormScreen>
  );
}

function PageSection({ startsWithCamera }: { readonly startsWithCamera: boolean }): ReactElement {
  const editor = usePageEditor({ startsWithCamera });
  return (
    <>
      <PagesField label="Pages" editor={editor} />
      <PageCamera editor={editor} />
    </>
  );
}
