import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsOnGradient } from './BrandGradient';
import { Illustration } from './Illustration';

interface RankIconProps {
  rank: 'seed' | 'sprout' | 'sapling' | 'tree' | 'planeTree';
  size?: number;
  /** Draws a rank that is not reached yet. */
  muted?: boolean;
}

/** A rank's picture on a tile. It is decorative: the rank's name is written beside it. */
export function RankIcon({ rank, size = 64, muted = false }: RankIconProps): ReactElement {
  const { header, tones } = useTheme();
  const tint = tones[muted ? 'neutral' : 'green'].tint;
  const backgroundColor = useIsOnGradient() ? header.selectedControl : tint;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Illustration name={rank} size={size * 0.72} muted={muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
