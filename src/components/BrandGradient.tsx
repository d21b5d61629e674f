import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../context/ThemeContext';

const IsOnGradientContext = createContext(false);

/** Tells a control that it is inside a `BrandGradient`, where it uses the `header` colours. */
export function useIsOnGradient(): boolean {
  return useContext(IsOnGradientContext);
}

interface BrandGradientProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The orange gradient with two translucent circles, behind home headers and sign-in. */
export function BrandGradient({ children, style }: BrandGradientProps): ReactElement {
  const { gradients } = useTheme();
  const styles = useStyles();

  return (
    <LinearGradient
      colors={gradients.home}
      // White text has 4.5:1 contrast only near the first colour, so the rest stays at the edge.
      locations={[0.7, 0.94, 1]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[styles.gradient, style]}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <IsOnGradientContext value>{children}</IsOnGradientContext>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ header, radii }) => ({
  gradient: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: header.circle,
    pointerEvents: 'none',
  },
  largeCircle: { width: 224, height: 224, top: -96, right: -116 },
  // It starts below the header's icons, which would lack 3:1 contrast where the circles overlap.
  smallCircle: { width: 140, height: 140, top: 92, right: -92 },
}));
