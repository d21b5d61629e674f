import { useCallback, useRef, type ComponentProps } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Screen } from '../../../components/Screen';

/** The share of the viewport that stays above a word that is scrolled into view. */
const SCROLL_MARGIN_RATIO = 0.25;
/** Automatic scrolling is suspended for this long after the user starts a drag. */
const DRAG_SUSPENSION_MS = 5000;

interface ActiveWordScroll {
  screenProps: Pick<ComponentProps<typeof Screen>, 'scrollRef' | 'scrollHandlers'>;
  /** The `activeWordRef` of an `ArabicText` in that screen. */
  revealWord: (wordView: View | null) => void;
}

/** Scrolls a `Screen` whenever the active word is outside its viewport. */
export function useActiveWordScroll(): ActiveWordScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffset = useRef(0);
  const lastDragTime = useRef(0);

  const revealWord = useCallback((wordView: View | null) => {
    const scrollView = scrollRef.current;
    if (!wordView || Date.now() - lastDragTime.current < DRAG_SUSPENSION_MS) return;

    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
      wordView.measureInWindow((_wordX, wordY, _wordWidth, wordHeight) => {
        const wordTop = wordY - viewportY;
        if (wordTop >= 0 && wordTop + wordHeight <= viewportHeight) return;
        const y = scrollOffset.current + wordTop - viewportHeight * SCROLL_MARGIN_RATIO;
        scrollView.scrollTo({ y: Math.max(0, y) });
      });
    });
  }, []);

  return {
    screenProps: {
      scrollRef,
      scrollHandlers: {
        onScroll(event) {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        },
        onScrollBeginDrag() {
          lastDragTime.current = Date.now();
        },
      },
    },
    revealWord,
  };
}
