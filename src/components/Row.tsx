import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

/** Lays its children out side by side, vertically centred. */
export function Row({
  gap = 'sm',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
