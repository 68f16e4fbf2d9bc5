import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
