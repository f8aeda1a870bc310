import type { ReactElement, ReactNode } from 'react';

import { Button } from '../Button';
import type { DateTimePickerProps } from './DateTimePickerContext';
import { BottomSheet } from '../feedback/BottomSheet';

type Props = Pick<DateTimePickerProps, 'mode' | 'onDismiss'> & {
  readonly onConfirm: () => void;
  readonly children: ReactNode;
};

export function DateTimePickerSheet({ mode, onConfirm, onDismiss, children }: Props): ReactElement {
  return (
    <BottomSheet
      isVisible
      title={`Choose a ${mode}`}
      onDismiss={onDismiss}
      footer={<Button label={`Set ${mode}`} onPress={onConfirm} />}
    >
      {children}
    </BottomSheet>
  );
}
