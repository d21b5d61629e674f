import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { PassageSkeleton } from '../../components/PassageSkeleton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { usePlanItem } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';
import { PracticeSteps } from './Practice/PracticeSteps';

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
          <PassageSkeleton fill />
        </>
      )}
    </Screen>
  );
}
