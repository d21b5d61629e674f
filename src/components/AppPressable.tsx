import { useLayoutEffect, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a visible pressed state and a double-press guard. */
export function AppPressable({
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  // Taps that queue behind a busy JavaScript thread arrive together, before a render can disable
  // the control. The guard ends with that render, or with the current task if none follows.
  const isPressPending = useRef(false);
  useLayoutEffect(releaseGuard);

  function releaseGuard(): void {
    isPressPending.current = false;
  }

  function handlePress(): void {
    if (isPressPending.current) return;
    isPressPending.current = true;
    setTimeout(releaseGuard, 0);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
