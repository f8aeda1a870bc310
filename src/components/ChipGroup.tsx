import type { ReactElement, ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps, ChoiceValue } from './choice';

type Props<Value extends ChoiceValue> = ChoiceProps<Value> & {
  /** See `ChipRow`. */
  readonly isScrollable?: boolean;
  readonly scrollViewRef?: Ref<ScrollView>;
  /** Further chips after the options, such as "Add a place". */
  readonly children?: ReactNode;
};

export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  scrollViewRef,
  children,
}: Props<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable} scrollViewRef={scrollViewRef}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
