import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  value: string | number;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A tinted figure with its label. Tiles in a `Row` share its width and height. */
export function StatTile({ value, label, icon, tone = 'brand' }: StatTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;

  return (
    <View accessible style={[styles.tile, { backgroundColor }]}>
      {icon && <Icon name={icon} size={20} color={tone} />}
      <AppText compact variant="title" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText compact variant="small" color={tone} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
