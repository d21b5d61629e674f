import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';

const ROW_COUNT = 8;
const COLUMN_COUNT = 4;
const CELL_SIZE = 38;

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
      style={styles.grid}
    >
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <Row key={rowIndex}>
          <View style={styles.name}>
            <Skeleton width={rowIndex % 2 === 0 ? '85%' : '65%'} />
          </View>
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <Skeleton key={columnIndex} width={CELL_SIZE} height={CELL_SIZE} radius="md" />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  name: { flex: 1 },
});
