import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import { useBottomInset } from './useBottomInset';

/** With a large system font the content scrolls, instead of pushing its button off the screen. */
const MAX_HEIGHT_RATIO = 0.6;

/** The raised panel at the bottom of a screen that holds its main action. */
export function FooterPanel({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);

  return (
    <View onLayout={onLayout} style={[styles.panel, { maxHeight }]}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  panel: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.lg },
}));
