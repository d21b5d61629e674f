import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useCurrentUser } from '../../context/SessionContext';
import { useMaterial } from '../../hooks/useMaterials';
import type { ScreenProps } from '../../navigation/types';
import { MaterialActions } from './MaterialActions';
import { MaterialArticle } from './MaterialArticle';
import { PdfMaterial } from './PdfMaterial';

export function MaterialDetailScreen({ route }: ScreenProps<'MaterialDetail'>): ReactElement {
  const { t } = useTranslation('materials');
  const isTeacher = useCurrentUser().role === 'teacher';
  const { data: material, error, refetch } = useMaterial(route.params.materialId);

  if (hasErrorCode(error, 'notFound')) {
    return (
      <Screen title={t('library.title')}>
        <EmptyState
          illustration="books"
          title={t('detail.removedTitle')}
          message={t('detail.removedMessage')}
        />
      </Screen>
    );
  }
  if (!material) {
    return (
      <Screen title={t('library.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <>
            <Skeleton height={190} radius="xl" />
            <Card variant="feature">
              <Skeleton />
              <Skeleton width="90%" />
              <Skeleton />
              <Skeleton width="55%" />
            </Card>
          </>
        )}
      </Screen>
    );
  }

  const footer = isTeacher && <MaterialActions material={material} />;
  if (material.file?.extension === 'pdf') {
    return <PdfMaterial key={material.file.id} material={material} footer={footer} />;
  }
  return (
    <Screen
      title={t(`categories.${material.category}`)}
      subtitle={t('library.title')}
      footer={footer}
      onRefresh={refetch}
    >
      <MaterialArticle material={material} />
    </Screen>
  );
}
