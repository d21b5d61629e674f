import { useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { arabicTypography, type ArabicTextSize } from '../../theme';
import { useStableCallback } from '../../utils/useStableCallback';
import { AppText } from '../AppText';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { indexWordMarks } from './indexWordMarks';
import type { ArabicVerse, TextVisibility, WordMark } from './types';
import { VerseLine } from './VerseLine';
import { VerseWords, type VerseWordsProps } from './VerseWords';
import { WordFlow } from './WordFlow';

export type { ArabicVerse, TextVisibility, WordMark };

const DEFAULT_SIZES = {
  lines: { regular: 'large', narrow: 'medium' },
  flow: { regular: 'medium', narrow: 'small' },
} as const;

interface ArabicTextProps {
  verses: readonly ArabicVerse[];
  besmele?: string | null;
  /** `lines` starts each verse on a new line; `flow` runs the verses together. */
  layout?: 'lines' | 'flow';
  size?: ArabicTextSize;
  /** Hidden words keep their space and are drawn as bars. */
  visibility?: TextVisibility;
  /** Applies to the `lines` layout. */
  showTransliteration?: boolean;
  /** An index into `verses`. */
  activeVerseIndex?: number | null;
  activeWordIndex?: number | null;
  /** Attached to the highlight of each word as it becomes active. */
  activeWordRef?: Ref<View>;
  marks?: readonly WordMark[];
  onPressWord?: (wordIndex: number) => void;
  /** Applies to the `lines` layout without `onPressWord`, since controls do not nest. */
  onPressVerse?: (verseIndex: number) => void;
  /** Reports a verse's offset from the top of this component, in the `lines` layout. */
  onVerseLayout?: (verseIndex: number, offsetY: number) => void;
}

/**
 * Quran or prayer text. While `verses` and `marks` keep their identity, a change of the active word
 * renders only the words that it affects.
 */
export function ArabicText({
  verses,
  besmele,
  layout = 'lines',
  size: requestedSize,
  visibility = 'all',
  showTransliteration = false,
  activeVerseIndex,
  activeWordIndex,
  activeWordRef,
  marks,
  onPressWord,
  onPressVerse,
  onVerseLayout,
}: ArabicTextProps): ReactElement {
  const defaultSize = DEFAULT_SIZES[layout][useIsNarrowScreen() ? 'narrow' : 'regular'];
  const size = requestedSize ?? defaultSize;
  const markIndex = useMemo(() => indexWordMarks(marks ?? []), [marks]);
  const handlePressWord = useStableCallback(onPressWord);
  const handlePressVerse = useStableCallback(onPressVerse);
  const handleVerseLayout = useStableCallback(onVerseLayout);

  function getWordsProps(verse: ArabicVerse, verseIndex: number): VerseWordsProps {
    const activeToken = verse.tokens.find((token) => token.wordIndex === activeWordIndex);
    return {
      verse,
      size,
      visibility,
      markIndex,
      isActive: verseIndex === activeVerseIndex,
      isLastVerse: verseIndex === verses.length - 1,
      activeWordIndex: activeToken?.wordIndex ?? undefined,
      activeWordRef,
      onPressWord: onPressWord && handlePressWord,
    };
  }

  return (
    <View>
      {besmele ? (
        <AppText
          compact
          accessibilityLanguage="ar"
          color="textMuted"
          align="center"
          style={arabicTypography.small}
        >
          {besmele}
        </AppText>
      ) : null}
      {layout === 'flow' ? (
        <WordFlow>
          {verses.map((verse, verseIndex) => (
            <VerseWords key={verseIndex} {...getWordsProps(verse, verseIndex)} />
          ))}
        </WordFlow>
      ) : (
        verses.map((verse, verseIndex) => (
          <VerseLine
            key={verseIndex}
            {...getWordsProps(verse, verseIndex)}
            verseIndex={verseIndex}
            showTransliteration={showTransliteration}
            onPress={onPressVerse && !onPressWord ? handlePressVerse : undefined}
            onLayout={handleVerseLayout}
          />
        ))
      )}
    </View>
  );
}
