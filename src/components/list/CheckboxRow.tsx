import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { ListRow, type ListRowContentProps } from './ListRow';

type Props = ListRowContentProps & {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  /** `radio` when only one row of the list can be checked. */
  readonly role?: 'checkbox' | 'radio';
};

export function CheckboxRow({ isChecked, onChange, role = 'checkbox', ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        isChecked ? (
          <Icon name="check-circle" tone="primary" />
        ) : (
          <Icon name="circle-outline" color="outline" />
        )
      }
    />
  );
}
