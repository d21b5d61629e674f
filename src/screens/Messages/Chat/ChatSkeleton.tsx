import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';

const BUBBLE_SIZES = [
  { width: 220, height: 64 },
  { width: 160, height: 44 },
  { width: 180, height: 44 },
  { width: 240, height: 84 },
  { width: 140, height: 44 },
];

export function ChatSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.bubbles}>
      {BUBBLE_SIZES.map((size, index) => (
        <Row key={size.width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton {...size} radius="lg" />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
});
