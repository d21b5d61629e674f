import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import illustrations from '../../assets/illustrations.json';

/** To add one, list it in scripts/generateIllustrations.ts and run that script. */
export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
  /** Draws it in faded grey, as for a badge that is not earned yet. */
  muted?: boolean;
  /** The accessible name. Without it the picture is decorative. */
  label?: string;
}

/** Rewrites the colours, because iOS does not support the `grayscale` style filter. */
function convertToGrayscale(svg: string): string {
  return svg.replace(/#[0-9a-f]{6}/gi, (color) => {
    const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
    const lightness = Math.round((Math.max(...channels) + Math.min(...channels)) / 2);
    return `#${lightness.toString(16).padStart(2, '0').repeat(3)}`;
  });
}

export const Illustration = memo(function Illustration({
  name,
  size = 40,
  muted = false,
  label,
}: IllustrationProps): ReactElement {
  const svg = muted ? convertToGrayscale(illustrations[name]) : illustrations[name];

  return (
    <View
      role="img"
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={muted && styles.muted}
    >
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
});

const styles = StyleSheet.create({
  muted: { opacity: 0.45 },
});
