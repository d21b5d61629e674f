import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { typography } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useFontScale } from './useFontScale';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

/** The props that all form fields share. */
export interface FieldProps {
  label: string;
  icon?: IconName;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isActive: boolean;
  counter?: string;
  children: ReactNode;
}

/** The colour of a field's icon and floating label. */
export function getFieldColor(isActive: boolean, error?: string): 'red' | 'accent' | 'textMuted' {
  if (!isActive) return 'textMuted';
  return error ? 'red' : 'accent';
}

/** The border of a form field, and the error, hint and counter below it. */
export function FieldFrame({
  icon,
  error,
  hint,
  disabled,
  style,
  isActive,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const message = error || hint;
  const labelHeight = typography.body.lineHeight * useFontScale();
  useScreenReaderAnnouncement(error);

  return (
    <View style={style}>
      <View
        style={[
          styles.frame,
          isActive && styles.active,
          Boolean(error) && styles.invalid,
          isActive && Boolean(error) && styles.activeInvalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && (
          <View style={[styles.icon, { height: labelHeight }]}>
            <Icon name={icon} size={20} color={getFieldColor(isActive, error)} />
          </View>
        )}
        {children}
      </View>
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}

            variant="caption"
            color={error ? 'red' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter ? (
            <AppText variant="caption" color="textMuted">
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.cardPadding,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  // The `accent` colour is too close to the red of an error.
  active: { borderColor: colors.brand, boxShadow: `0 0 0 3px ${tones.brand.tint}` },
  invalid: { borderColor: tones.red.foreground },
  activeInvalid: { boxShadow: `0 0 0 3px ${tones.red.tint}` },
  disabled: { backgroundColor: colors.surfaceMuted },
  icon: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: spacing.lg,
    marginRight: 10,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
}));
