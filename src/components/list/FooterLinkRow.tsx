import type { ReactElement } from 'react';

import type { ButtonAction } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from './ListRow';

/** A muted row under a list that opens the records which the list omits. */
export function FooterLinkRow({ label, icon, onPress }: Required<ButtonAction>): ReactElement {
  return (
    <ListRow
      hasChevron
      title={label}
      titleVariant="body"
      titleTone="neutral"
      leading={<Icon name={icon} size="md" tone="neutral" />}
      onPress={onPress}
    />
  );
}
