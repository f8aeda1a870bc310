import type { ReactElement } from 'react';

import { SuggestionChips } from '@/components/SuggestionChips';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { Column } from '@/components/layout/Column';
import type { MovementType } from '@/models/records';
import { useListRecentCounterpartsQuery } from '@/store/movementsApi';
import { foldText } from '@/utils/text';

/** The origin of an entry or the destination of an exit, with the recent ones that match as chips. */
export function CounterpartField({ type }: { readonly type: MovementType }): ReactElement {
  const { value, setValue } = useFormField<string>('counterpart');
  const { data: recentCounterparts = [] } = useListRecentCounterpartsQuery();
  const suggestions = recentCounterparts.filter(
    (text) => text !== value && foldText(text).includes(foldText(value)),
  );

  return (
    <Column gap="sm">
      <TextField
        name="counterpart"
        label={type === 'entry' ? 'Origin' : 'Destination'}
        isOptional
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SuggestionChips suggestions={suggestions} onSelect={setValue} />
    </Column>
  );
}
