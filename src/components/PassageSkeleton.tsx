import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const LINE_WIDTHS = ['80%', '90%', '70%', '45%'] as const;

/** The loading state of an `ArabicText` on its paper card. `fill` takes the remaining height. */
export function PassageSkeleton({ fill = false }: { fill?: boolean }): ReactElement {
  return (
    <Card variant="paper" style={[styles.paper, fill && styles.filled]}>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={spacing.xxl} radius="md" />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
  filled: { flexGrow: 1 },
});
