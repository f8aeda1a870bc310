import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SectionHeader } from '../SectionHeader';

type Props = {
  readonly selectedIds: readonly string[];
  /** The ids of the rows under the header. A search may hide some selected ones. */
  readonly listedIds: readonly string[];
  readonly onChange: (ids: readonly string[], isSelected: boolean) => void;
  readonly style?: StyleProp<ViewStyle>;
};

/** Counts the selection above a list of checkboxes, and selects all of them or none. */
export function SelectionHeader({ selectedIds, listedIds, onChange, style }: Props): ReactElement {
  const selectedIdSet = new Set(selectedIds);
  const areAllSelected = listedIds.every((id) => selectedIdSet.has(id));
  const action = {
    label: areAllSelected ? 'Select none' : 'Select all',
    onPress: () => onChange(listedIds, !areAllSelected),
  };
  return (
    <SectionHeader
      title={`${selectedIds.length} selected`}
      action={listedIds.length > 0 ? action : undefined}
      style={style}
    />
  );
}
