import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of rows, with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: 68 },
});
