import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { getForegroundColor, maxFontScale, type ForegroundColor, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonProps {
  label: string;
  /** May be async; the handler reports its own errors. */
  onPress: () => unknown;
  variant?: 'primary' | 'outline' | 'text' | 'tinted' | 'danger';
  /** Colours the outline, text and tinted variants. */
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'brand',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isFilled = variant === 'primary' || variant === 'danger';
  const enabledColor: ForegroundColor = isFilled ? 'onPrimary' : tone;
  const color = disabled ? 'textMuted' : enabledColor;

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        styles[variant],
        variant === 'tinted' && { backgroundColor: theme.tones[tone].tint },
        variant === 'outline' && tone !== 'brand' && { borderColor: theme.tones[tone].solid },
        size === 'small' && styles.small,
        disabled && variant !== 'text' && styles.disabled,
        isFilled && !disabled && size === 'regular' && styles.raised,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {!busy && icon && <Icon name={icon} size={size === 'small' ? 17 : 20} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.brandBorder },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  tinted: { borderWidth: 0 },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs, borderRadius: radii.xl },
  raised: { boxShadow: shadows.button },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  label: { flexShrink: 1 },
}));
