import type { IconName } from './Icon';

export type ChoiceValue = string | number | boolean | null;

export type ChoiceOption<Value extends ChoiceValue> = {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconName;
};

/** The props of a control that selects one of several options. */
export type ChoiceProps<Value extends ChoiceValue> = {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: NoInfer<Value> | null | undefined;
  readonly onChange: (value: NoInfer<Value>) => void;
};
