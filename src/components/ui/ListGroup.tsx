import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card of a few rows. In a virtualized list, wrap each row in `ListGroupItem` instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `ListGroup` card. */
export function ListGroupItem({
  children,
  isFirst,
  isLast,
}: GroupPosition & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: 1,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
