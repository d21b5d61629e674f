import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(theme, color)}
      style={style}
    />
  );
}
