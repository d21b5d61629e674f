import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { ArabicTextSize } from '../../theme';
import { AppText } from '../AppText';
import { AddedWordMarker } from './AddedWordMarker';
import { ArabicWord } from './ArabicWord';
import type { WordMarkIndex } from './indexWordMarks';
import type { ArabicToken, ArabicVerse, TextVisibility } from './types';

export interface VerseWordsProps {
  verse: ArabicVerse;
  size: ArabicTextSize;
  visibility: TextVisibility;
  markIndex: WordMarkIndex;
  isActive: boolean;
  isLastVerse: boolean;
  /** Set only for the verse that contains the word, so that the other verses skip rendering. */
  activeWordIndex: number | undefined;
  activeWordRef: Ref<View> | undefined;
  onPressWord: ((wordIndex: number) => void) | undefined;
}

/** Groups each word with the pause marks after it, so that a mark never starts a line. */
function groupTokens(tokens: readonly ArabicToken[]): [ArabicToken, ...ArabicToken[]][] {
  const groups: [ArabicToken, ...ArabicToken[]][] = [];
  for (const token of tokens) {
    const lastGroup = groups.at(-1);
    if (lastGroup && token.wordIndex === null) lastGroup.push(token);
    else groups.push([token]);
  }
  return groups;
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
  activeWordRef,
  onPressWord,
}: VerseWordsProps): ReactElement[] {
  const styles = useStyles();
  const wordIndexes = tokens.flatMap((token) => token.wordIndex ?? []);
  const endsWithAddedWord = isLastVerse && addedWordIndexes.has(Math.max(...wordIndexes) + 1);

  function isTokenVisible({ wordIndex }: ArabicToken): boolean {
    return visibility === 'all' || (visibility === 'firstWords' && wordIndex === wordIndexes[0]);
  }

  return groupTokens(tokens).map((group, groupIndex, groups) => {
    const { wordIndex } = group[0];
    const isLastGroup = groupIndex === groups.length - 1;

    // The verse number shares a group with the last word, so it never wraps to a line alone.
    return (
      <View key={groupIndex} style={styles.group}>
        {wordIndex !== null && addedWordIndexes.has(wordIndex) && <AddedWordMarker />}
        {group.map((token, tokenIndex) => (
          <ArabicWord
            key={tokenIndex}
            token={token}
            size={size}
            underline={token.wordIndex === null ? undefined : underlines.get(token.wordIndex)}
            isActive={token.wordIndex === activeWordIndex}
            isInActiveVerse={isActive}
            isHidden={!isTokenVisible(token)}
            activeWordRef={activeWordRef}
            onPress={onPressWord}
          />
        ))}
        {isLastGroup && endsWithAddedWord && <AddedWordMarker />}
        {isLastGroup && number !== null && (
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
