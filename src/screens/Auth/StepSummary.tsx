import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { spacing } from '../../theme';

/** Holds the rows that repeat what earlier steps of a form established. */
export function StepSummary({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card variant="muted" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.xs, paddingVertical: spacing.xs },
});
