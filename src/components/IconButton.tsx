import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { getForegroundColor, sizes, type ForegroundColor, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { useIsOnGradient } from './BrandGradient';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** May be async; the handler reports its own errors. */
  onPress: () => unknown;
  variant?: 'plain' | 'tinted' | 'filled';
  /** Colours the tinted variant. */
  tone?: Tone;
  /** Overrides the variant's icon colour. */
  color?: ForegroundColor;
  /** The diameter. */
  size?: number;
  badgeCount?: number;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  color,
  size = sizes.touchTarget,
  badgeCount = 0,
  busy = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isOnGradient = useIsOnGradient();
  const variantColors = {
    plain: isOnGradient ? 'onPrimary' : 'text',
    tinted: tone,
    filled: 'onPrimary',
  } as const;
  const iconColor = color ?? variantColors[variant];
  const iconSize = Math.round(size * (variant === 'plain' ? 0.55 : 0.46));

  return (
    <AppPressable
      aria-label={badgeCount > 0 ? t('labelWithCount', { label, count: badgeCount }) : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'tinted' && { backgroundColor: theme.tones[tone].tint },
        variant === 'filled' && styles.filled,
        variant === 'filled' && size > sizes.button && styles.raised,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, iconColor)} />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  filled: { backgroundColor: colors.primary },
  raised: { boxShadow: shadows.button },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.danger,
  },
}));
