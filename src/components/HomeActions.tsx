import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The right side of every role's home header. */
export function HomeActions(): ReactElement {
  return <View style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
