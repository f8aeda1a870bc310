import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';

import { CountryButton } from './CountryButton';

export function ProfileFields(): ReactElement {
  return (
    <>
      <TextField
        name="displayName"
        label="Name"
        hint="Your own name, or your yard’s."
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        name="keeperNumber"
        label="Keeper number"
        isOptional
        hint="Your registration number. It is printed on exports."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
      <Field label="Country">
        <CountryButton name="country" variant="name" />
      </Field>
    </>
  );
}
