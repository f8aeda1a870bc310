import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

type Props = {
  readonly suggestions: readonly string[];
  readonly onSelect: (suggestion: string) => void;
};

/** Recently used values, offered under a text field. */
export function SuggestionChips({ suggestions, onSelect }: Props): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow isScrollable>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} icon="history" label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}
