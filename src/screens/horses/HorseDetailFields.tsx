import type { ReactElement } from 'react';

import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useNow } from '@/hooks/useNow';
import { HORSE_SEX_LABELS } from '@/models/labels';
import { HORSE_SEXES } from '@/models/records';

const SEX_OPTIONS = HORSE_SEXES.map((value) => ({ value, label: HORSE_SEX_LABELS[value] }));

type Props = { readonly shouldFocusName?: boolean };

export function HorseDetailFields({ shouldFocusName = false }: Props): ReactElement {
  const now = useNow();
  return (
    <>
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={shouldFocusName}
      />
      <ChipsField name="sex" label="Sex" options={SEX_OPTIONS} />
      <TextField
        name="idNumber"
        label="ID number"
        isOptional
        hint="The UELN or national number in the passport."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField name="microchip" label="Microchip" isOptional placeholder="15 digits" inputMode="numeric" />
      <DateField name="birthDate" label="Birth date" isOptional maximumDate={now} />
      <FieldRow>
        <TextField name="breed" label="Breed" isOptional autoCapitalize="words" />
        <TextField name="colour" label="Colour" isOptional />
      </FieldRow>
      <TextField
        name="ownerDetails"
        label="Owner"
        isOptional
        placeholder="Name and address"
        autoCapitalize="words"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
