import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { Schemas } from '../../../api/types';
import { useStableCallback } from '../../../utils/useStableCallback';
import { listWordIndexes } from '../../../utils/verses';

/** The share of the viewport that stays above the text being read. */
const SCROLL_MARGIN_RATIO = 0.35;

interface ReadingPosition {
  activeVerseIndex: number | null;
  activeWordIndex: number | null;
}

interface TextAutoScroll {
  scrollRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onTextLayout: (event: LayoutChangeEvent) => void;
  onVerseLayout: (verseIndex: number, offsetY: number) => void;
}

/** Scrolls to the active verse and, in a verse that overflows the viewport, to the active word. */
export function useTextAutoScroll(
  verses: readonly Schemas['Verse'][],
  { activeVerseIndex, activeWordIndex }: ReadingPosition,
): TextAutoScroll {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [textLayout, setTextLayout] = useState({ y: 0, height: 0 });
  const [verseOffsets, setVerseOffsets] = useState<Record<number, number>>({});
  const margin = viewportHeight * SCROLL_MARGIN_RATIO;
  const verseOffset = activeVerseIndex === null ? undefined : verseOffsets[activeVerseIndex];

  // Words are not measured, so their offsets are interpolated over the height of the verse.
  function estimateWordOffset(): number | undefined {
    if (activeVerseIndex === null || activeWordIndex === null) return undefined;
    const verse = verses[activeVerseIndex];
    if (!verse || verseOffset === undefined) return undefined;
    const verseHeight = (verseOffsets[activeVerseIndex + 1] ?? textLayout.height) - verseOffset;
    if (margin + verseHeight <= viewportHeight) return undefined;
    const wordIndexes = listWordIndexes(verse);
    return verseOffset + (verseHeight * wordIndexes.indexOf(activeWordIndex)) / wordIndexes.length;
  }

  const wordOffset = estimateWordOffset();
  const scrollToOffset = useStableCallback((offset: number | undefined) => {
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({ y: Math.max(0, textLayout.y + offset - margin) });
  });

  useEffect(() => scrollToOffset(verseOffset), [scrollToOffset, verseOffset, viewportHeight]);
  useEffect(() => scrollToOffset(wordOffset), [scrollToOffset, wordOffset]);

  return {
    scrollRef,
    onViewportLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onTextLayout: (event) => setTextLayout(event.nativeEvent.layout),
    onVerseLayout: (verseIndex, offsetY) =>
      setVerseOffsets((offsets) => ({ ...offsets, [verseIndex]: offsetY })),
  };
}
