import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme';
import { logoGeometry } from '../theme/logo';

interface LogoProps {
  size?: number;
  color?: ForegroundColor;
}

/** The rahle mark: an open book on its folding stand. */
export function Logo({ size = 80, color = 'onPrimary' }: LogoProps): ReactElement {
  const fill = getForegroundColor(useTheme(), color);
  const { viewBoxSize, pagesPath, standPath, standStrokeWidth } = logoGeometry;

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Path d={pagesPath} fill={fill} />
      <Path d={standPath} stroke={fill} strokeWidth={standStrokeWidth} strokeLinecap="round" />
    </Svg>
  );
}
