import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ChipsField } from '@/components/form/ChipsField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Disclosure } from '@/components/form/Disclosure';
import { FormErrorBanner } from '@/components/form/FormErrorBanner';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import type { MovementForm } from '@/hooks/movements/movementForm';
import { useNow } from '@/hooks/useNow';
import type { MovementMode } from '@/models/movements/drafts';
import { getMaxMovementTime } from '@/models/movements/rules';
import type { ViolationText } from '@/models/movements/violationText';

import { CounterpartField } from './CounterpartField';
import { createPlaceOption, createReasonOption } from './movementOptions';
import { HorsePickerField } from '../shared/HorsePickerField';

type Props = {
  readonly form: MovementForm;
  readonly title: string;
  /** Without it, neither the mode nor the horses can be changed. */
  readonly modeField?: ReactNode;
  /** Content after the fields. */
  readonly children?: ReactNode;
};

/** The fields shared by the screens that record, edit and repair a movement. */
export function MovementFormLayout({ form, title, modeField, children }: Props): ReactElement {
  const now = useNow();
  const { formProps, selectablePlaces, reasons, ruleError } = form;
  const { mode } = formProps.formik.values;
  const isMove = mode === 'move';

  function renderRuleError(field: ViolationText['field']): ReactNode {
    return ruleError?.field === field && <FormErrorBanner {...ruleError} />;
  }

  return (
    <FormScreen {...formProps} title={title} submitLabel={`Save ${mode}`}>
      <HorsePickerField name="horseIds" isReadOnly={!modeField} />
      {modeField}
      {renderRuleError('horseIds')}
      {selectablePlaces.length > 0 ? (
        <ChipsField
          name="placeId"
          label={form.placeLabel ?? (isMove ? 'Move to' : 'Place')}
          hint={form.placeHint}
          options={selectablePlaces.map(createPlaceOption)}
        />
      ) : (
        <AddPlaceBanner mode={mode} />
      )}
      {renderRuleError('placeId')}
      {!isMove && <ChipsField name="reason" label="Reason" options={reasons.map(createReasonOption)} />}
      {renderRuleError('reason')}
      <DateTimeField
        name="at"
        label="Date and time"
        hint={form.timeHint}
        maximumDate={getMaxMovementTime(now)}
      />
      {renderRuleError('at')}
      {!isMove && <CounterpartField type={mode} />}
      <Disclosure label="Add a note" fieldNames={['note']}>
        <TextField name="note" label="Note" isOptional multiline />
      </Disclosure>
      {children}
    </FormScreen>
  );
}

function AddPlaceBanner({ mode }: { readonly mode: MovementMode }): ReactElement | null {
  const navigation = useNavigation();
  const { error } = useFormField('placeId');
  // Without a place no horse is present, and that error already leads to an entry.
  if (mode === 'exit') return null;
  return (
    <Banner
      tone={error ? 'danger' : 'info'}
      icon="map-marker-plus-outline"
      title={mode === 'move' ? 'Add a place to move to' : 'Add a place first'}
      body="A movement is recorded at one of your stables or pastures."
      actions={[{ label: 'Add a place', icon: 'plus', onPress: () => navigation.navigate('PlaceForm') }]}
    />
  );
}
