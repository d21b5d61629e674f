import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android's back button while `onPress` is defined. The handler that was enabled last takes
 * precedence, and rendering again does not change that order.
 */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isEnabled = onPress !== undefined;
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
