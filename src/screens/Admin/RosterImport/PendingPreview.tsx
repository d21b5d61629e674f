import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { useApplyRosterImport } from '../../../hooks/useRosterImport';
import { PreviewBrowser } from './PreviewBrowser';
import { createRowSelection, type ImportDecisions } from './rowSelection';
import { useConfirmDecisions } from './useConfirmDecisions';

/** The sections that need the admin's attention come first. */
const SECTION_ORDER = [
  'conflict',
  'namesake',
  'missing',
  'skipped',
  'new',
  'moved',
  'changed',
  'returning',
  'classes',
] as const;

const NO_ROWS = createRowSelection(false);
const DEFAULT_DECISIONS: ImportDecisions = {
  conflict: NO_ROWS,
  namesake: NO_ROWS,
  missing: NO_ROWS,
};

interface PendingPreviewProps {
  rosterImport: Schemas['RosterImport'];
  sourceName: string;
  applyImport: ReturnType<typeof useApplyRosterImport>;
  onError: () => void;
}

/** One revision of a preview. Row indexes differ between revisions, so `key` it by the revision. */
export function PendingPreview({
  rosterImport,
  sourceName,
  applyImport,
  onError,
}: PendingPreviewProps): ReactElement {
  const { id: rosterImportId, revision, counts, source } = rosterImport;
  const { t } = useTranslation('roster');
  const confirmDecisions = useConfirmDecisions();
  const [decisions, setDecisions] = useState(DEFAULT_DECISIONS);
  const [firstSection, ...otherSections] = SECTION_ORDER.filter((section) => counts[section] > 0);
  useDiscardGuard(decisions !== DEFAULT_DECISIONS && !applyImport.isSuccess);

  async function applyDecisions(): Promise<void> {
    if (!(await confirmDecisions(counts, decisions))) return;
    applyImport.mutate(
      { params: { path: { rosterImportId } }, body: { revision, ...decisions } },
      { onError },
    );
  }

  if (!firstSection) {
    return (
      <Screen title={t('preview.title')} subtitle={sourceName}>
        <EmptyState
          illustration="checkMark"
          title={t('preview.unchangedTitle')}
          message={t('preview.unchangedMessage', { count: counts.total })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('preview.title')}
      subtitle={sourceName}
      scroll={false}
      footer={
        <>
          <ErrorNotice error={applyImport.error} />
          <Button
            icon="checkmark"
            label={t(`preview.${source}.apply`)}
            busy={applyImport.isPending}
            onPress={applyDecisions}
          />
        </>
      }
    >
      <PreviewBrowser
        rosterImport={rosterImport}
        sections={[firstSection, ...otherSections]}
        decisions={decisions}
        onChangeDecisions={setDecisions}
      />
    </Screen>
  );
}
