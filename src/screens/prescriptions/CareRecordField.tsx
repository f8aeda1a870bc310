import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Field } from '@/components/form/Field';
import { SelectButton } from '@/components/form/SelectButton';
import { useFormField } from '@/components/form/useFormField';
import type { LinkedCareAct } from '@/models/prescription';
import { formatCareTitle } from '@/selectors/careText';
import { useListCareActOptionsQuery } from '@/store/prescriptionsApi';
import { formatShortDate } from '@/utils/dateFormat';

import { LinkPickerSheet } from './LinkPickerSheet';
import { getCareActRowProps } from './linkRows';

function describeSelection([firstAct, ...otherActs]: readonly LinkedCareAct[]): string | null {
  if (!firstAct) return null;
  if (otherActs.length > 0) return `${otherActs.length + 1} care records`;
  return `${formatCareTitle(firstAct)} · ${formatShortDate(firstAct.date)}`;
}

export function CareRecordField({ horseIds }: { readonly horseIds: readonly string[] }): ReactElement {
  const { value: selectedIds, setValue } = useFormField<string[]>('careActIds');
  const { data: acts = [] } = useListCareActOptionsQuery({ horseIds, selectedIds });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field label="Care record" isOptional>
      <SelectButton
        label="Care record"
        icon="medical-bag"
        text={describeSelection(acts.filter((act) => selectedIds.includes(act.id)))}
        placeholder="Not linked"
        onPress={() => setIsPicking(true)}
        onClear={() => setValue([])}
      />
      {isPicking && (
        <LinkPickerSheet
          title="Link a care record"
          items={acts}
          initialIds={selectedIds}
          getRowProps={getCareActRowProps}
          emptyState={
            <EmptyState
              isCompact
              illustration="care"
              title="No care recorded yet"
              message="You can attach this prescription when you record the care."
            />
          }
          onClose={(ids) => {
            setIsPicking(false);
            setValue(ids);
          }}
        />
      )}
    </Field>
  );
}
