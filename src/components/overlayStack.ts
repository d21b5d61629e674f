import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard, type AccessibilityProps } from 'react-native';
import { createStore } from '../services/store';
import { useBackButton } from './useBackButton';

interface Overlay {
  type: 'sheet' | 'dialog';
}

/** The open sheets and dialogs, topmost last. */
const overlayStack = createStore<readonly Overlay[]>([]);

function useStackPredicate(predicate: (overlays: readonly Overlay[]) => boolean): boolean {
  return useSyncExternalStore(overlayStack.subscribe, () => predicate(overlayStack.getState()));
}

/** `aria-modal` on a view has no effect on a phone, so whatever lies below must hide itself. */
function getCoverageProps(isCovered: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/**
 * Registers the calling component as an overlay while it is mounted. Returns the props of its root
 * view. `onClose` handles Android's back button and VoiceOver's escape gesture.
 */
export function useOverlay(type: Overlay['type'], onClose: () => void): AccessibilityProps {
  const [overlay] = useState({ type });
  const isCovered = useStackPredicate((overlays) => overlays.slice(0, -1).includes(overlay));
  useBackButton(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    overlayStack.setState([...overlayStack.getState(), overlay]);
    return () =>
      overlayStack.setState(overlayStack.getState().filter((other) => other !== overlay));
  }, [overlay]);

  return { ...getCoverageProps(isCovered), onAccessibilityEscape: onClose };
}

/** Returns the props that hide the screens from screen readers while any overlay is open. */
export function useScreenCoverageProps(): AccessibilityProps {
  return getCoverageProps(useStackPredicate((overlays) => overlays.length > 0));
}

export function useIsSheetOpen(): boolean {
  return useStackPredicate((overlays) => overlays.some(({ type }) => type === 'sheet'));
}
