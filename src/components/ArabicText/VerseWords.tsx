import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { ArabicTextSize } from '../../theme';
import { AppText } from '../AppText';
import { AddedWordMarker } from './AddedWordMarker';
import { ArabicWord } from './ArabicWord';
import type { WordMarkIndex } from './indexWordMarks';
import type { ArabicVerse, TextVisibility } from './types';

export interface VerseWordsProps {
  verse: ArabicVerse;
  size: ArabicTextSize;
  visibility: TextVisibility;
  markIndex: WordMarkIndex;
  isActive: boolean;
  isLastVerse: boolean;
  /** Set only for the verse that contains the word, so that the other verses skip rendering. */
  activeWordIndex: number | undefined;
  onPressWord: ((wordIndex: number) => void) | undefined;
}

/** Renders the words of a verse as siblings, for a wrapping right-to-left row. */
export const VerseWords = memo(function VerseWords({
  verse: { number, tokens },
  size,
  visibility,
  markIndex: { underlines, addedWordIndexes },
  isActive,
  isLastVerse,
  activeWordIndex,
  onPressWord,
}: VerseWordsProps): ReactElement[] {
  const styles = useStyles();
  const wordIndexes = tokens.flatMap((token) => token.wordIndex ?? []);
  const endsWithAddedWord = isLastVerse && addedWordIndexes.has(Math.max(...wordIndexes) + 1);

  return tokens.map((token, tokenIndex) => {
    const { wordIndex } = token;
    const isLastToken = tokenIndex === tokens.length - 1;
    const isVisible =
      visibility === 'all' || (visibility === 'firstWords' && wordIndex === wordIndexes[0]);

    // The verse number shares a group with the last word, so it never wraps to a line alone.
    return (
      <View key={tokenIndex} style={styles.group}>
        {wordIndex !== null && addedWordIndexes.has(wordIndex) && <AddedWordMarker />}
        <ArabicWord
          token={token}
          size={size}
          underline={wordIndex === null ? undefined : underlines.get(wordIndex)}
          isActive={wordIndex === activeWordIndex}
          isInActiveVerse={isActive}
          isHidden={!isVisible}
          onPress={onPressWord}
        />
        {isLastToken && endsWithAddedWord && <AddedWordMarker />}
        {isLastToken && number !== null && (
          <View style={styles.numberRing}>
            <AppText compact variant="smallStrong" color="brand">
              {number}
            </AppText>
          </View>
        )}
      </View>
    );
  });
});

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row-reverse', alignItems: 'center' },
  numberRing: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    marginLeft: spacing.xxs,
    marginRight: spacing.xs,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    borderRadius: radii.full,
  },
}));
