import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { fontFamilies, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  /** `tone` colours the label of the selected option. */
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  disabled = false,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, disabled && styles.disabled, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                compact
                variant="label"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                color={isSelected ? (option.tone ?? 'accent') : 'textSecondary'}
                style={!isSelected && styles.unselectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md - spacing.xxs,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
  unselectedLabel: { fontFamily: fontFamilies.medium },
  disabled: { opacity: 0.5 },
}));
