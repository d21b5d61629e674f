import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';

const CORNER_RADIUS_RATIO = 0.3;

interface IconTileProps {
  icon?: IconName;
  illustration?: IllustrationName;
  /** Up to four characters, such as a class name or a position. */
  text?: string;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** A tinted tile that holds one of `icon`, `illustration` and `text`. */
export function IconTile({
  icon,
  illustration,
  text,
  tone = 'brand',
  size = sizes.iconTile,
  round = false,
}: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = round ? radii.full : size * CORNER_RADIUS_RATIO;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      {icon && <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />}
      {illustration && <Illustration name={illustration} size={Math.round(size * 0.66)} />}
      {text ? (
        <AppText compact variant="bodyStrong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
