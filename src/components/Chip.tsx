import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';
import { maxFontScale, type Theme } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useIsOnGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it undefined for a chip that is an action and not a choice. */
  selected?: boolean;
  /** The chip switches on and off by itself, instead of being one choice among several. */
  toggle?: boolean;
  /** Announces a `selected` chip as a button, for one that opens a picker. */
  role?: 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows only `icon`; `label` remains the accessible name. */
  iconOnly?: boolean;
  /** Shares the width of its row equally with the other chips. */
  fill?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ChipColors {
  backgroundColor: string;
  borderColor: string;
  color: string;
}

function getChipColors(
  { colors, header, tones }: Theme,
  state: { isOnGradient: boolean; selected?: boolean; toggle: boolean },
): ChipColors {
  if (state.isOnGradient) {
    return state.selected
      ? {
          backgroundColor: header.selectedControl,
          borderColor: 'transparent',
          color: header.onSelectedControl,
        }
      : { backgroundColor: header.control, borderColor: 'transparent', color: header.text };
  }
  if (!state.selected) {
    return { backgroundColor: colors.surface, borderColor: colors.border, color: colors.text };
  }
  return state.toggle
    ? {
        backgroundColor: tones.brand.tint,
        borderColor: colors.brandBorder,
        color: tones.brand.foreground,
      }
    : { backgroundColor: colors.primary, borderColor: colors.primary, color: colors.onPrimary };
}

export function Chip({
  label,
  onPress,
  selected,
  toggle = false,
  role,
  icon,
  trailingIcon,
  iconOnly = false,
  fill = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isOnGradient = useIsOnGradient();
  const { color, ...surface } = getChipColors(useTheme(), { isOnGradient, selected, toggle });
  const choiceRole = toggle ? 'checkbox' : 'radio';
  const isButton = role === 'button' || selected === undefined;

  return (
    <AppPressable
      role={isButton ? 'button' : choiceRole}
      aria-label={accessibilityLabel}
      aria-checked={isButton ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fillTarget, disabled && styles.disabled, style]}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, fill && styles.fillChip, iconOnly && styles.iconChip, surface]}
      >
        {icon && <Icon name={icon} size={18} style={{ color }} />}
        {!iconOnly && (
          <AppText
            variant="label"
            maxFontSizeMultiplier={fill ? maxFontScale.compact : maxFontScale.control}
            numberOfLines={1}
            style={[styles.label, { color }]}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} style={{ color }} />}
      </Row>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  // The padding extends the 40-point chip to a 44-point touch target.
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xxs },
  fillTarget: { flex: 1 },
  chip: { minHeight: 40, paddingHorizontal: spacing.lg, borderWidth: 1, borderRadius: radii.full },
  fillChip: { paddingHorizontal: spacing.xs },
  iconChip: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
