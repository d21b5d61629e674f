import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { PlanEntryRow } from '../../../components/PlanEntryRow';
import { QueryState } from '../../../components/QueryState';
import { SkeletonList } from '../../../components/SkeletonList';
import type { ApiQuery } from '../../../hooks/useApi';
import { useReaderContext } from '../../../i18n/useReaderContext';
import { PlanSummaryCard } from './PlanSummaryCard';

const KINDS: Schemas['PlanItemKind'][] = ['prayer', 'surah', 'verse'];

interface PlanOverviewProps {
  plan: ApiQuery<Schemas['StudentPlan']>;
  onPressItem: (planItemId: string) => void;
}

/** A plan's progress and items, with a filter if it has more than one kind of item. */
export function PlanOverview({ plan, onPressItem }: PlanOverviewProps): ReactElement {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const [selectedKind, setSelectedKind] = useState<Schemas['PlanItemKind'] | null>(null);

  function renderPlan({ entries }: Schemas['StudentPlan']): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          illustration="openBook"
          title={t('plan.emptyTitle')}
          message={t('plan.emptyMessage', { context })}
        />
      );
    }
    const kinds = KINDS.filter((kind) => entries.some((entry) => entry.kind === kind));
    const activeKind = kinds.find((kind) => kind === selectedKind) ?? null;
    const kindOptions = kinds.map((kind) => ({ value: kind, label: t(`plan.kinds.${kind}`) }));

    return (
      <>
        <PlanSummaryCard entries={entries} />
        {kinds.length > 1 && (
          <ChipRow
            options={[{ value: null, label: t('all') }, ...kindOptions]}
            value={activeKind}
            onChange={setSelectedKind}
          />
        )}
        {entries
          .filter(({ kind }) => activeKind === null || kind === activeKind)
          .map((entry) => (
            <PlanEntryRow
              key={entry.planItemId}
              entry={entry}
              onPress={() => onPressItem(entry.planItemId)}
            />
          ))}
      </>
    );
  }

  return (
    <QueryState query={plan} skeleton={<SkeletonList featureCard />}>
      {renderPlan}
    </QueryState>
  );
}
