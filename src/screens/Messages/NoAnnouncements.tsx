import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoAnnouncements(): ReactElement {
  const { t } = useTranslation('messages');

  return (
    <EmptyState
      illustration="megaphone"
      title={t('announcements.emptyTitle')}
      message={t('announcements.emptyMessage')}
    />
  );
}
