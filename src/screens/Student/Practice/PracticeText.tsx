import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText, type TextVisibility } from '../../../components/ArabicText';
import { AttachedMaterials } from '../../../components/AttachedMaterials';
import { Card } from '../../../components/Card';
import { useLanguage } from '../../../i18n/useLanguage';
import { spacing } from '../../../theme';
import { useTextAutoScroll } from './useTextAutoScroll';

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
  const language = useLanguage();
  const autoScroll = useTextAutoScroll(item.passage.verses, textProps);

  return (
    <ScrollView
      ref={autoScroll.scrollRef}
      onLayout={autoScroll.onViewportLayout}
      contentContainerStyle={styles.content}
    >
      <View style={styles.stretched} onLayout={autoScroll.onTextLayout}>
        <Card variant="paper" style={styles.stretched}>
          <ArabicText
            {...item.passage}
            {...textProps}
            showTransliteration
            onVerseLayout={autoScroll.onVerseLayout}
          />
          {textProps.onPressVerse && (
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
