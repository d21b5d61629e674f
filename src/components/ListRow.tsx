import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { insertNoBreakSpaces } from '../utils/text';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string | null;
  /** Truncates the subtitle after this many lines. */
  subtitleLineCount?: number;
  /** Shows an `IconTile` in `tone`. Any other picture goes in `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A `Pill` at the end of the row, or below the texts when the system font is large. */
  status?: ReactNode;
  /** Small passive content that always stays at the end of the row, such as an icon. */
  trailing?: ReactNode;
  /** A control at the end of the row, rendered outside the row's own press target. */
  action?: ReactNode;
  onPress?: () => unknown;
  /** Defaults to true for a pressable row without `status`, `trailing` or `action`. */
  chevron?: boolean;
  /** Draws the row as a card of its own, for use outside a `ListGroup`. */
  card?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  /** Passive content below the row, such as a `ProgressBar`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  status,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !status && !trailing && !action,
  card = false,
  destructive = false,
  disabled = false,
  accessibilityLabel,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Large text has no room between an icon and a control.
  const isIconHidden = isLargeText && Boolean(action);
  const bodyStyle = [
    styles.body,
    card && styles.cardBody,
    Boolean(action) && styles.bodyBeforeAction,
    Boolean(children) && styles.tallBody,
    disabled && styles.disabled,
  ];
  const body = (
    <>
      <Row gap="md">
        {leading}
        {icon && !isIconHidden && <IconTile icon={icon} tone={destructive ? 'red' : tone} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={destructive ? 'red' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
              {insertNoBreakSpaces(subtitle)}
            </AppText>
          ) : null}
          {status && isLargeText ? <Row style={styles.statusBelow}>{status}</Row> : null}
        </View>
        {status && !isLargeText ? <Row style={styles.trailing}>{status}</Row> : null}
        {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
        {chevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
      {children}
    </>
  );

  return (
    <View style={[styles.row, card && styles.card]}>
      {onPress ? (
        <AppPressable
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => void onPress()}
          style={bodyStyle}
          {...accessibilityProps}
        >
          {body}
        </AppPressable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action ? (
        <Row gap="xs" style={card && styles.cardAction}>
          {action}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: radii.lg, backgroundColor: colors.surface, boxShadow: shadows.card },
  body: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  cardBody: { paddingLeft: spacing.md, paddingRight: spacing.md },
  bodyBeforeAction: { paddingRight: spacing.sm },
  tallBody: { paddingVertical: sizes.cardPadding },
  cardAction: { paddingRight: spacing.md },
  texts: { flex: 1 },
  trailing: { maxWidth: '42%', marginLeft: -spacing.xs },
  statusBelow: { marginTop: spacing.xs },
  disabled: { opacity: 0.5 },
}));
