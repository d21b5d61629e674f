import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import { useBottomInset } from './useBottomInset';

/** The raised panel at the bottom of a screen that holds its main action. */
export function FooterPanel(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);

  return <View style={[styles.panel, { paddingBottom }]} {...viewProps} />;
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
}));
