import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useApplyRosterImport, useRosterImport } from '../../../hooks/useRosterImport';
import type { ScreenProps } from '../../../navigation/types';
import { ImportResultTiles } from './ImportResultTiles';
import { PendingPreview } from './PendingPreview';

export function RosterPreviewScreen({
  route,
  navigation,
}: ScreenProps<'RosterPreview'>): ReactElement {
  const { t } = useTranslation('roster');
  const query = useRosterImport(route.params.rosterImportId);
  const applyImport = useApplyRosterImport();
  const rosterImport = applyImport.data ?? query.data;
  const sourceName = route.params.fileName ?? t('k12.title');

  if (!rosterImport) {
    return (
      <Screen title={t('preview.title')} subtitle={sourceName}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { result, revision, source } = rosterImport;
  if (!result) {
    return (
      <PendingPreview
        key={revision}
        rosterImport={rosterImport}
        sourceName={sourceName}
        applyImport={applyImport}
        // The server may have recomputed the preview, or applied it before the reply was lost.
        onError={() => void query.refetch()}
      />
    );
  }

  return (
    <Screen
      title={t('preview.resultTitle')}
      subtitle={sourceName}
      footer={<Button label={t('actions.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        illustration="party"
        title={t(`preview.${source}.applied`)}
        message={t(result.addedStudentCount > 0 ? 'preview.nextStep' : 'preview.progressKept')}
      >
        <ImportResultTiles result={result} />
        {result.deactivatedStudentCount > 0 && (
          <Notice
            tone="amber"
            icon="pause-circle"
            message={t('preview.deactivated', { count: result.deactivatedStudentCount })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
