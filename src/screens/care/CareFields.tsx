import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { SuggestionChips } from '@/components/SuggestionChips';
import { DateField } from '@/components/form/DateField';
import { Disclosure } from '@/components/form/Disclosure';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { useRecentProducts } from '@/hooks/care/useRecentProducts';
import { useNow } from '@/hooks/useNow';
import { isProductRequired, type CareFormValues } from '@/models/care/careForm';
import type { PlannedActMatch } from '@/models/care/completionOffers';
import { CARE_KIND_LABELS } from '@/models/labels';
import { CARE_KINDS, type CareKind } from '@/models/records';
import { parseDateString } from '@/utils/dates';

import { AttachmentsField } from './AttachmentsField';
import { ScheduleNextField } from './ScheduleNextField';

const KIND_OPTIONS = CARE_KINDS.map((value) => ({ value, label: CARE_KIND_LABELS[value] }));

export function CareKindField({ onChange }: { readonly onChange?: (kind: CareKind) => void }): ReactElement {
  return (
    <SegmentedField
      name="kind"
      label="Kind of care"
      isLabelHidden
      options={KIND_OPTIONS}
      onChange={onChange}
    />
  );
}

type Props = { readonly acceptedMatches?: readonly PlannedActMatch[] };

/** The fields after the kind, which recording and editing share. */
export function CareFields({ acceptedMatches = [] }: Props): ReactElement {
  const { values } = useFormikContext<CareFormValues>();
  const { products, selectProduct } = useRecentProducts();
  const now = useNow();
  const isProductOptional = !isProductRequired(values.kind);

  return (
    <>
      <DateField name="date" label="Date" maximumDate={now} />
      <Column gap="sm">
        <TextField
          name="product"
          label={isProductOptional ? 'Product or procedure' : 'Product'}
          isOptional={isProductOptional}
          autoCorrect={false}
        />
        <SuggestionChips suggestions={products} onSelect={selectProduct} />
      </Column>
      <FieldRow>
        <TextField name="batch" label="Batch number" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="dose" label="Dose" autoCapitalize="none" autoCorrect={false} />
      </FieldRow>
      <TextField name="practitioner" label="Practitioner" autoCapitalize="words" autoCorrect={false} />
      <AttachmentsField />
      <ScheduleNextField acceptedMatches={acceptedMatches} />
      <TextField name="notes" label="Notes" multiline />
      <Disclosure
        label="More details"
        fieldNames={['administrationRoute', 'treatmentEndDate', 'withdrawalDays']}
      >
        <TextField
          name="administrationRoute"
          label="Administration route"
          isOptional
          placeholder="Oral, intramuscular…"
        />
        <DateField
          name="treatmentEndDate"
          label="Treatment end date"
          isOptional
          minimumDate={parseDateString(values.date)}
        />
        <TextField
          name="withdrawalDays"
          label="Withdrawal period"
          isOptional
          hint="Enter 0 if the product has none."
          suffix="days"
          keyboardType="number-pad"
          returnKeyType="done"
        />
      </Disclosure>
    </>
  );
}
