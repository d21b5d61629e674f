import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { AudioPlayerCard } from '../../components/AudioPlayerCard';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { CATEGORY_APPEARANCE } from '../../components/materialAppearance';
import { useTheme } from '../../context/ThemeContext';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { getMaterialFileSource } from '../../hooks/useMaterials';
import { radii, spacing } from '../../theme';
import { MaterialBody } from './MaterialBody';

const PLAYBACK_RATES = [1, 1.5, 0.75];

/** A text or audio material. */
export function MaterialArticle({
  material,
}: {
  material: Schemas['MaterialDetail'];
}): ReactElement {
  const { t } = useTranslation('materials');
  const { tones } = useTheme();
  const playback = useAudioPlayback(getMaterialFileSource(material));
  const { illustration, tone } = CATEGORY_APPEARANCE[material.category];

  return (
    <>
      <View style={[styles.cover, { backgroundColor: tones[tone].tint }]}>
        <Illustration name={illustration} size={72} />
        <AppText role="heading" variant="headline" align="center">
          {material.title}
        </AppText>
        {material.authorName ? (
          <AppText variant="label" color={tone} align="center">
            {t('detail.author', { name: material.authorName })}
          </AppText>
        ) : null}
      </View>
      {material.file && <AudioPlayerCard playback={playback} rates={PLAYBACK_RATES} />}
      {material.body ? (
        <Card variant="feature" style={styles.bodyCard}>
          <MaterialBody body={material.body} />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, borderRadius: radii.xl },
  bodyCard: { padding: spacing.lg + spacing.xs },
});
