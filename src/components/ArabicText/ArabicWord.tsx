import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { arabicTypography, wordMarkTones, type ArabicTextSize } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import type { UnderlineType } from './indexWordMarks';
import type { ArabicToken } from './types';

const NO_BREAK_SPACE = '\u00A0';
const UNDERLINE_WIDTH = 2;
/** A phone clips text to its box, and a pause mark is wider than the space that carries it. */
const PAUSE_MARK_WIDTH_EM = 0.7;

/** Each mark has a dash pattern of its own, so that colour is not its only distinction. */
const DASH_PATTERNS = { missedWord: [6, 4], tajweed: undefined, style: [2, 3] };

interface ArabicWordProps {
  token: ArabicToken;
  size: ArabicTextSize;
  underline: UnderlineType | undefined;
  isActive: boolean;
  isInActiveVerse: boolean;
  isHidden: boolean;
  activeWordRef: Ref<View> | undefined;
  onPress: ((wordIndex: number) => void) | undefined;
}

/** A word is always one text node: nested text inside a word breaks the joining of its letters. */
export const ArabicWord = memo(function ArabicWord({
  token: { text, wordIndex },
  size,
  underline,
  isActive,
  isInActiveVerse,
  isHidden,
  activeWordRef,
  onPress,
}: ArabicWordProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const markTone = underline && wordMarkTones[underline];
  const inactiveColor = markTone ?? (isInActiveVerse ? 'brand' : 'text');
  const label = underline && `${text}, ${t(`wordMarks.${underline}`)}`;

  const pauseMarkStyle = {
    minWidth: PAUSE_MARK_WIDTH_EM * arabicTypography[size].fontSize,
    paddingHorizontal: 0,
  };

  const word = (
    <View aria-hidden={isHidden}>
      {markTone && (
        <View style={[styles.highlight, { backgroundColor: tones[markTone].tint }]}>
          <Svg width="100%" height={UNDERLINE_WIDTH}>
            <Line
              x2="100%"
              y1="50%"
              y2="50%"
              stroke={tones[markTone].foreground}
              strokeWidth={UNDERLINE_WIDTH}
              strokeDasharray={DASH_PATTERNS[underline]}
            />
          </Svg>
        </View>
      )}
      {isActive && !isHidden && (
        <View ref={activeWordRef} style={[styles.highlight, styles.active]} />
      )}
      {isHidden && wordIndex !== null && <View style={[styles.mask, isActive && styles.active]} />}
      <AppText
        compact
        accessibilityLanguage="ar"
        align="center"
        color={isActive ? 'onPrimary' : inactiveColor}
        style={[
          arabicTypography[size],
          styles.text,
          wordIndex === null && pauseMarkStyle,
          isHidden && styles.hiddenText,
        ]}
      >
        {/* A pause mark is a combining character; without a base it is drawn on a dotted circle. */}
        {wordIndex === null ? NO_BREAK_SPACE + text : text}
      </AppText>
    </View>
  );

  if (onPress && wordIndex !== null && !isHidden) {
    return (
      <AppPressable aria-label={label} onPress={() => onPress(wordIndex)}>
        {word}
      </AppPressable>
    );
  }
  return label ? (
    <View accessible role="group" aria-label={label}>
      {word}
    </View>
  ) : (
    word
  );
});

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  text: { paddingHorizontal: 3, writingDirection: 'rtl' },
  hiddenText: { opacity: 0 },
  highlight: {
    position: 'absolute',
    top: '12%',
    bottom: '6%',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  mask: {
    position: 'absolute',
    top: '45%',
    bottom: '35%',
    left: spacing.xxs,
    right: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.brandBorder,
    opacity: 0.6,
  },
  active: { backgroundColor: colors.primary, opacity: 1 },
}));
