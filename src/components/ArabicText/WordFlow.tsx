import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Wraps words from right to left, while the rest of the app is laid out left to right. */
export function WordFlow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.flow}>{children}</View>;
}

const styles = StyleSheet.create({
  flow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxs,
  },
});
