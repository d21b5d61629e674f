import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { useFormExit } from '../../../components/useFormExit';
import { useAddPlanItems, useClassSettings } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';
import { useFormatters } from '../../../utils/useFormatters';
import { hasVerseRange, useVerseRangeInput } from './useVerseRangeInput';
import { VerseRangeFields } from './VerseRangeFields';

type Part = Schemas['VerseRangePart'];

export function AddVersesScreen({ route }: ScreenProps<'AddVerses'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('plan');
  const { formatDuration } = useFormatters();
  const { data: settings } = useClassSettings(classId);
  const addition = useAddPlanItems();
  const input = useVerseRangeInput();
  const [excludedTitles, setExcludedTitles] = useState<string[]>([]);
  const closeForm = useFormExit(false, t('add.added'));

  const isInPlan = (part: Part) =>
    settings?.items.some((item) => !item.isArchived && hasVerseRange(item, part));
  const parts = input.preview.data?.parts ?? [];
  const newParts = parts.filter((part) => !isInPlan(part));
  const selectedParts =
    parts.length === 1 ? newParts : newParts.filter((part) => !excludedTitles.includes(part.title));

  function addParts(): void {
    const sources = selectedParts.map(({ surahNumber, firstVerse, lastVerse }) => ({
      type: 'quran' as const,
      surahNumber,
      firstVerse,
      lastVerse,
    }));
    addition.mutate({ params: { path: { classId } }, body: { sources } }, { onSuccess: closeForm });
  }

  function renderPart(part: Part): ReactElement {
    const { title } = part;
    const verses = t('units.verses', { count: part.lastVerse - part.firstVerse + 1 });
    const duration = t('verses.duration', { duration: formatDuration(part.estimatedDurationSec) });
    const subtitle = `${verses} · ${duration}`;
    if (isInPlan(part)) {
      return (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          status={<Pill tone="green" label={t('add.inPlan')} />}
        />
      );
    }
    return (
      <CheckboxRow
        key={title}
        title={title}
        subtitle={subtitle}
        checked={selectedParts.includes(part)}
        onChange={(isChecked) =>
          setExcludedTitles(
            isChecked
              ? excludedTitles.filter((other) => other !== title)
              : [...excludedTitles, title],
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t('add.quran.title')}
      subtitle={settings && t('add.scope', { grade: settings.grade })}
      footer={
        <>
          <ErrorNotice error={addition.error} />
          <Button
            icon="add"
            label={
              selectedParts.length > 1
                ? t('verses.addParts', { partCount: selectedParts.length })
                : t('add.submit')
            }
            disabled={selectedParts.length === 0}
            busy={addition.isPending}
            onPress={addParts}
          />
        </>
      }
    >
      <VerseRangeFields input={input}>
        {input.values.surahNumber === null && (
          <EmptyState
            illustration="openBook"
            title={t('verses.emptyTitle')}
            message={t('verses.emptyMessage')}
          />
        )}
        {parts.length === 1 && newParts.length === 0 && (
          <Notice tone="green" message={t('verses.alreadyInPlan')} />
        )}
        {parts.length > 1 && (
          <>
            <Notice
              icon="cut"
              title={t('verses.partsTitle', { partCount: parts.length })}
              message={t('verses.partsMessage')}
            />
            <ListGroup>
              {newParts.length > 2 && (
                <CheckboxRow
                  title={t('form.selectAll')}
                  checked={selectedParts.length === newParts.length}
                  onChange={(isChecked) =>
                    setExcludedTitles(isChecked ? [] : parts.map((part) => part.title))
                  }
                />
              )}
              {parts.map(renderPart)}
            </ListGroup>
          </>
        )}
      </VerseRangeFields>
    </Screen>
  );
}
