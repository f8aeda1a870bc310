import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/feedback/OptionSheet';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { usePageEditor } from '@/hooks/prescriptions/usePageEditor';
import { useNow } from '@/hooks/useNow';
import type { CareFormValues } from '@/models/care/careForm';
import { getPageKeys, type PrescriptionWithLinks } from '@/models/prescription';
import { useListPrescriptionOptionsQuery } from '@/store/prescriptionsApi';
import { formatLongDate } from '@/utils/dateFormat';

import { getPhotoSourceOptions } from '../photos/photoSourceOptions';
import { LinkPickerSheet } from '../prescriptions/LinkPickerSheet';
import { PageCamera } from '../prescriptions/PageCamera';
import { PagesField } from '../prescriptions/PagesField';
import { getPrescriptionRowProps } from '../prescriptions/linkRows';

/** Attaches saved prescriptions, and collects the pages of a new one that is saved with the care. */
export function AttachmentsField(): ReactElement {
  const navigation = useNavigation();
  const { horseIds } = useFormikContext<CareFormValues>().values;
  const { value: selectedIds, error, setValue } = useFormField<string[]>('prescriptionIds');
  const { data: prescriptions = [] } = useListPrescriptionOptionsQuery({ horseIds, selectedIds });
  const editor = usePageEditor();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const now = useNow();
  const [sheet, setSheet] = useState<'sources' | 'saved' | null>(null);
  const hasNewPages = editor.pageKeys.length > 0;

  // Once there are new pages, their own field adds further ones.
  const options = hasNewPages ? [] : getPhotoSourceOptions(editor.input, editor.remainingCount);
  if (prescriptions.length > 0) {
    options.push({
      label: 'Use a saved prescription',
      icon: 'file-document-outline',
      tone: 'primary',
      onPress: () => setSheet('saved'),
    });
  }

  function detachPrescription(prescriptionId: string): void {
    runUnlessDoubleTap(() => setValue(selectedIds.filter((id) => id !== prescriptionId)));
  }

  function renderAttachment(prescription: PrescriptionWithLinks): ReactElement {
    return (
      <ListRow
        key={prescription.id}
        {...getPrescriptionRowProps(prescription)}
        onPress={() => navigation.navigate('PageViewer', { pageKeys: getPageKeys(prescription) })}
        action={
          <IconButton
            icon="close"
            label={`Detach the prescription of ${formatLongDate(prescription.date)}`}
            color="textMuted"
            onPress={() => detachPrescription(prescription.id)}
          />
        }
      />
    );
  }

  return (
    <>
      {options.length > 0 && (
        <Field error={error ?? (hasNewPages ? undefined : editor.error)}>
          <ListGroup>
            {prescriptions.filter(({ id }) => selectedIds.includes(id)).map(renderAttachment)}
            <ListRow
              title="Attach a prescription"
              leading={<IconTile icon="camera-outline" tone="primary" />}
              hasChevron
              isDisabled={editor.input.isBusy}
              onPress={() => setSheet('sources')}
            />
          </ListGroup>
        </Field>
      )}
      <OptionSheet
        isVisible={sheet === 'sources'}
        title="Attach a prescription"
        options={options}
        onDismiss={() => setSheet(null)}
      />
      {sheet === 'saved' && (
        <LinkPickerSheet
          title="Saved prescriptions"
          items={prescriptions}
          initialIds={selectedIds}
          getRowProps={getPrescriptionRowProps}
          onClose={(ids) => {
            setSheet(null);
            setValue(ids);
          }}
        />
      )}
      <PageCamera editor={editor} />
      {hasNewPages && (
        <>
          <PagesField label="New prescription" editor={editor} />
          <DateField
            name="prescriptionDate"
            label="Prescription date"
            placeholder="Same day as the care"
            maximumDate={now}
          />
        </>
      )}
    </>
  );
}
