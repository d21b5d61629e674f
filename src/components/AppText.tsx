import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import {
  getForegroundColor,
  getMaxFontScale,
  maxFontScale,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Limits font scaling, for text inside a shape of fixed size. */
  compact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  compact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={compact ? maxFontScale.compact : getMaxFontScale(variant)}
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, color), textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Only the font shrinks, so iOS can reduce it to the minimum without a fixed line ever fitting.
  fitted: { lineHeight: undefined },
});
