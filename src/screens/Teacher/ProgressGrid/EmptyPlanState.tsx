import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyPlanState({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="openBook"
      title={t('emptyPlan.title')}
      message={t('emptyPlan.message')}
    >
      <Button
        label={t('emptyPlan.action')}
        onPress={() => navigation.navigate('ClassSettings', { classId })}
      />
    </EmptyState>
  );
}
