import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ChipRow } from '../../../components/ChipRow';
import { useQueueSummary, type QueueFilter } from '../../../hooks/useReviewQueue';
import { FilterChip } from './FilterChip';

const ASSISTANT_RESULTS = ['passed', 'notPassed', 'noScore'] as const;

type SummaryClass = Schemas['ReviewQueueSummary']['classes'][number];
type SummaryItem = SummaryClass['items'][number] & { grade: number };

/** Classes of one grade share their items, so the counts of an item are added up. */
function mergeItems(classes: SummaryClass[]): SummaryItem[] {
  const itemsById = new Map<string, SummaryItem>();
  for (const { grade, items } of classes) {
    for (const item of items) {
      const entryCount = item.entryCount + (itemsById.get(item.id)?.entryCount ?? 0);
      itemsById.set(item.id, { ...item, grade, entryCount });
    }
  }
  return [...itemsById.values()];
}

interface QueueFiltersProps {
  filter: QueueFilter;
  onChange: (change: QueueFilter) => void;
  onClear: () => void;
  classOnly: boolean;
}

export function QueueFilters({
  filter,
  onChange,
  onClear,
  classOnly,
}: QueueFiltersProps): ReactElement {
  const { t } = useTranslation('review');
  const classes = useQueueSummary().data?.classes ?? [];
  const items = mergeItems(classes.filter(({ id }) => !filter.classId || id === filter.classId));
  const isFiltered = (classOnly ? [filter.classId] : Object.values(filter)).some(Boolean);
  const describeCount = (count: number) =>
    count > 0 ? t('queue.entryCount', { count }) : t('queue.noEntries');

  return (
    <ChipRow
      options={[{ value: 'all', label: t('all') }]}
      value={isFiltered ? null : 'all'}
      onChange={onClear}
    >
      <FilterChip
        name={t('filters.class')}
        options={classes.map(({ id, name, entryCount }) => ({
          value: id,
          label: name,
          description: describeCount(entryCount),
        }))}
        value={filter.classId}
        onChange={(classId) => onChange({ classId, planItemId: undefined })}
      />
      {!classOnly && (
        <>
          <FilterChip
            name={t('filters.item')}
            options={items.map(({ id, title, grade, entryCount }) => ({
              value: id,
              label: title,
              description: `${t('grade', { grade })} · ${describeCount(entryCount)}`,
            }))}
            value={filter.planItemId}
            onChange={(planItemId) => onChange({ planItemId })}
          />
          <FilterChip
            name={t('filters.assistant')}
            options={ASSISTANT_RESULTS.map((value) => ({
              value,
              label: t(`assistantResults.${value}`),
            }))}
            value={filter.assistantResult}
            onChange={(assistantResult) => onChange({ assistantResult })}
          />
        </>
      )}
    </ChipRow>
  );
}
