import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from '../Card';
import { Divider } from '../Divider';

type Props = { readonly children: ReactNode };

/** A card of a few rows with dividers between them. Long lists use `GroupedRow`. */
export function ListGroup({ children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
