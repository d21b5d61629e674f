import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  /** Omits the card, for rows inside a sheet or another card. */
  plain?: boolean;
  children: ReactNode;
}

/** Puts rows on one card, with a divider between each two. */
export function ListGroup({ plain = false, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

  return plain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
