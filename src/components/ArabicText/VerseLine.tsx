import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { VerseWords, type VerseWordsProps } from './VerseWords';
import { WordFlow } from './WordFlow';

interface VerseLineProps extends VerseWordsProps {
  verseIndex: number;
  showTransliteration: boolean;
  onPress: ((verseIndex: number) => void) | undefined;
  onLayout: (verseIndex: number, offsetY: number) => void;
}

function getSpokenText({ transliteration, tokens }: VerseWordsProps['verse']): string {
  return transliteration ?? tokens.map(({ text }) => text).join(' ');
}

/** A verse that starts on a line of its own, above its transliteration. */
export const VerseLine = memo(function VerseLine({
  verseIndex,
  showTransliteration,
  onPress,
  onLayout,
  ...wordsProps
}: VerseLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { verse, visibility, isActive } = wordsProps;
  const lineProps = {
    style: [styles.line, isActive && styles.activeLine],
    onLayout: (event: LayoutChangeEvent) => onLayout(verseIndex, event.nativeEvent.layout.y),
  };
  const content = (
    <>
      <WordFlow>
        <VerseWords {...wordsProps} />
      </WordFlow>
      {showTransliteration && visibility === 'all' && verse.transliteration ? (
        <AppText color="textSecondary" align="center" style={styles.transliteration}>
          {verse.transliteration}
        </AppText>
      ) : null}
    </>
  );

  if (!onPress) return <View {...lineProps}>{content}</View>;
  const label =
    verse.number === null
      ? t('lineNumber', { number: verseIndex + 1 })
      : t('verseNumber', { number: verse.number });
  return (
    <AppPressable
      aria-label={label}
      // The label replaces the children for a screen reader.
      accessibilityHint={visibility === 'all' ? getSpokenText(verse) : undefined}
      onPress={() => onPress(verseIndex)}
      {...lineProps}
    >
      {content}
    </AppPressable>
  );
});

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  line: { paddingHorizontal: spacing.xs, borderRadius: radii.lg },
  activeLine: { backgroundColor: tones.brand.tint },
  transliteration: { paddingBottom: spacing.sm },
}));
