import { type ComponentType, createContext } from 'react';

/** A picker opens when it is mounted and ends with one call of `onConfirm` or `onDismiss`. */
export type DateTimePickerProps = {
  readonly mode: 'date' | 'time';
  readonly value: Date;
  /** The bounds apply to the `date` mode only, because Android's time picker has none. */
  readonly minimumDate?: Date;
  readonly maximumDate?: Date;
  readonly onConfirm: (value: Date) => void;
  readonly onDismiss: () => void;
};

/** Holds the picker component that the entry point passes to the app. */
export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);
