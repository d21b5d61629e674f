import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { maxFontScale, radii, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A tinted status label. The outer row keeps it from stretching inside a column. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;

  return (
    <Row style={[styles.shrinkable, style]}>
      <Row gap="xs" style={[styles.pill, styles.shrinkable, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <AppText
          variant="smallStrong"
          color={tone}
          align="center"
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.shrinkable}
        >
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.md },
  shrinkable: { flexShrink: 1 },
});
