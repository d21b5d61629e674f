import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { usePlanItem } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { PracticeSteps } from './practice/PracticeSteps';

const SKELETON_LINE_WIDTHS = ['55%', '75%', '50%', '70%', '85%'] as const;

export function PracticeScreen(screenProps: ScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation('practice');
  const { data: item, error, refetch } = usePlanItem(screenProps.route.params.planItemId);
  if (item) return <PracticeSteps key={item.id} item={item} {...screenProps} />;

  return (
    <Screen title={t('title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <Skeleton height={sizes.touchTarget} radius="md" />
          <Card variant="paper" style={styles.paper}>
            {SKELETON_LINE_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={spacing.xxl} radius="md" />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 1, alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.xxl },
});
