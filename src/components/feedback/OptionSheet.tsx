import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import type { ButtonAction } from '../Button';
import { IconTile } from '../IconTile';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { CheckboxRow } from '../list/CheckboxRow';
import { ListGroup } from '../list/ListGroup';
import { ListRow, type ListRowContentProps } from '../list/ListRow';

export type SheetOption = ButtonAction & {
  readonly description?: string;
  readonly tone?: Tone;
  /** Set it on every option to make the sheet a single choice instead of a list of actions. */
  readonly isSelected?: boolean;
};

type Props = SheetProps & { readonly options: readonly SheetOption[] };

/** Pressing an option calls `onDismiss`, then the option's `onPress`. */
export function OptionSheet({ options, ...sheetProps }: Props): ReactElement {
  function renderOption(
    { label, description, icon, tone, isSelected, onPress }: SheetOption,
    index: number,
  ): ReactElement {
    const rowProps: ListRowContentProps = {
      title: label,
      titleTone: tone === 'danger' ? tone : undefined,
      subtitle: description,
      leading: icon && <IconTile icon={icon} tone={tone} />,
    };
    const handlePress = (): void => {
      sheetProps.onDismiss();
      onPress();
    };
    return isSelected === undefined ? (
      <ListRow key={index} {...rowProps} onPress={handlePress} />
    ) : (
      <CheckboxRow key={index} {...rowProps} role="radio" isChecked={isSelected} onChange={handlePress} />
    );
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>{options.map(renderOption)}</ListGroup>
    </BottomSheet>
  );
}
