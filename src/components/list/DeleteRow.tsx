import type { ReactElement } from 'react';

import { IconTile } from '../IconTile';
import { ListRow } from './ListRow';

type Props = { readonly label: string; readonly onPress: () => void };

/** The way to delete a record or an account: the last row of a screen, in a card. */
export function DeleteRow({ label, onPress }: Props): ReactElement {
  return (
    <ListRow
      title={label}
      titleVariant="body"
      titleTone="danger"
      leading={<IconTile icon="trash-can-outline" tone="danger" />}
      onPress={onPress}
    />
  );
}
