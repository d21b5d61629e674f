import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText, type TextVisibility } from '../../../components/ArabicText';
import { AttachedMaterials } from '../../../components/AttachedMaterials';
import { Card } from '../../../components/Card';
import { usePreferences } from '../../../context/PreferencesContext';
import { spacing } from '../../../theme';

/** The share of the viewport that stays above the active verse. */
const SCROLL_MARGIN_RATIO = 0.35;

interface PracticeTextProps {
  item: Schemas['PlanItemDetail'];
  visibility: TextVisibility;
  activeVerseIndex: number | null;
  activeWordIndex: number | null;
  onPressVerse: ((verseIndex: number) => void) | undefined;
}

/** The item's text, which scrolls to follow the active verse. */
export function PracticeText({ item, ...textProps }: PracticeTextProps): ReactElement {
  const { t } = useTranslation('practice');
  const { language } = usePreferences();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [cardOffset, setCardOffset] = useState(0);
  const [verseOffsets, setVerseOffsets] = useState<Record<number, number>>({});
  const { activeVerseIndex, onPressVerse } = textProps;
  const verseOffset = activeVerseIndex === null ? undefined : verseOffsets[activeVerseIndex];

  useEffect(() => {
    if (verseOffset === undefined) return;
    const offset = cardOffset + verseOffset - viewportHeight * SCROLL_MARGIN_RATIO;
    scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
  }, [cardOffset, verseOffset, viewportHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <View
        style={styles.stretched}
        onLayout={(event) => setCardOffset(event.nativeEvent.layout.y)}
      >
        <Card variant="paper" style={styles.stretched}>
          <ArabicText
            {...item.passage}
            {...textProps}
            showTransliteration
            onVerseLayout={(verseIndex, offset) =>
              setVerseOffsets((offsets) => ({ ...offsets, [verseIndex]: offset }))
            }
          />
          {onPressVerse && (
            <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
              {t('text.tapHint')}
            </AppText>
          )}
        </Card>
      </View>
      {item.meaning && (
        <Card>
          <AppText role="heading" variant="bodyStrong">
            {t('text.meaning')}
          </AppText>
          <AppText color="textSecondary">{item.meaning[language]}</AppText>
        </Card>
      )}
      <AttachedMaterials planItemId={item.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  stretched: { flexGrow: 1 },
  hint: { marginTop: 'auto' },
});
