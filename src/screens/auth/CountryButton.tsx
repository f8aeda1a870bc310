import type { CountryCode } from 'libphonenumber-js/mobile';
import { useState, type ReactElement } from 'react';

import { SelectButton } from '@/components/form/SelectButton';
import { useFormField } from '@/components/form/useFormField';
import { useCountries } from '@/hooks/account/useCountries';
import { formatCallingCode } from '@/selectors/countries';

import { CountryPickerSheet } from './CountryPickerSheet';

type Props = {
  /** The key of an ISO country code in Formik's values. */
  readonly name: string;
  /** `name` shows "Belgium", and `callingCode` shows "BE +32". */
  readonly variant: 'name' | 'callingCode';
};

export function CountryButton({ name, variant }: Props): ReactElement {
  const countries = useCountries();
  const { value, setValue } = useFormField<CountryCode>(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const countryName = countries.find(({ code }) => code === value)?.name ?? value;

  return (
    <>
      <SelectButton
        hasDropdown
        label="Country"
        text={variant === 'name' ? countryName : `${value} ${formatCallingCode(value)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <CountryPickerSheet
          countries={countries}
          selectedCode={value}
          onSelect={setValue}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
