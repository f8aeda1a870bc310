import { useEffect, useState } from 'react';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';

import { listCountries, type Country } from '@/selectors/countries';

// Missing or out of date in the library's data.
const NAME_CORRECTIONS = { AC: 'Ascension Island', MK: 'North Macedonia', TA: 'Tristan da Cunha' };

async function loadCountries(): Promise<Country[]> {
  // Only the EMOJI list is bundled; the other is downloaded. The last argument, `preferredCountries`,
  // skips the library's localeCompare sort, which is slow on Android.
  const entries = await getAllCountries(FlagType.EMOJI, 'common', undefined, undefined, [], [], []);
  const nameByCode = Object.fromEntries(entries.map(({ cca2, name }) => [cca2, String(name)]));
  return listCountries({ ...nameByCode, ...NAME_CORRECTIONS });
}

/** Empty during the first render. */
export function useCountries(): readonly Country[] {
  const [countries, setCountries] = useState<readonly Country[]>([]);
  useEffect(() => {
    void loadCountries().then(setCountries);
  }, []);
  return countries;
}
