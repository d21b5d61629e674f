import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a search. */
export function NoResults({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      compact={compact}
      illustration="search"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
    />
  );
}
