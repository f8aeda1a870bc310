import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { useScrollProps } from '@/components/layout/useScrollProps';
import { CheckboxRow } from '@/components/list/CheckboxRow';
import { GroupedRow } from '@/components/list/GroupedRow';
import type { ListRowContentProps } from '@/components/list/ListRow';
import { setMembership } from '@/utils/collections';

type Props<Item> = {
  readonly title: string;
  readonly items: readonly Item[];
  readonly initialIds: readonly string[];
  readonly getRowProps: (item: Item) => ListRowContentProps;
  readonly emptyState?: ReactElement;
  /** Receives the selection however the sheet is closed. */
  readonly onClose: (ids: string[]) => void;
};

/** Chooses the care records of a prescription, or the prescriptions of a care record. */
export function LinkPickerSheet<Item extends { readonly id: string }>({
  title,
  items,
  initialIds,
  getRowProps,
  emptyState,
  onClose,
}: Props<Item>): ReactElement {
  const scrollProps = useScrollProps();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(initialIds));
  const closeSheet = (): void => onClose([...selectedIds]);

  return (
    <BottomSheet
      isVisible
      isFullHeight
      title={title}
      onDismiss={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <FlatList
        {...scrollProps}
        data={items}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <CheckboxRow
              {...getRowProps(item)}
              isChecked={selectedIds.has(item.id)}
              onChange={(isChecked) => setSelectedIds((ids) => setMembership(ids, [item.id], isChecked))}
            />
          </GroupedRow>
        )}
      />
    </BottomSheet>
  );
}
