import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/types';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { CATEGORY_APPEARANCE, useFileDescription } from './materialAppearance';
import { Pill } from './Pill';
import { Row } from './Row';

/** A card that opens the material. */
export function MaterialRow({ material }: { material: Schemas['MaterialSummary'] }): ReactElement {
  const { t } = useTranslation('materials');
  const navigation = useNavigation();
  const fileDescription = useFileDescription(material);
  const appearance = CATEGORY_APPEARANCE[material.category];
  const categoryName = t(`categories.${material.category}`);

  return (
    <Card
      accessibilityLabel={[material.title, categoryName, fileDescription?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('MaterialDetail', { materialId: material.id })}
      style={styles.card}
    >
      <Row gap="md" style={styles.row}>
        <IconTile {...appearance} size={54} />
        <View style={styles.texts}>
          <AppText variant="smallStrong" color={appearance.tone}>
            {categoryName}
          </AppText>
          <AppText variant="bodyStrong">{material.title}</AppText>
          {material.excerpt ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {material.excerpt}
            </AppText>
          ) : null}
          {fileDescription && <Pill {...fileDescription} style={styles.pill} />}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  pill: { marginTop: spacing.xs },
});
