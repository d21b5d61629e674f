import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ArabicText, type WordMark } from '../../components/ArabicText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PassageSkeleton } from '../../components/PassageSkeleton';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectField } from '../../components/SelectField';
import { SkeletonList } from '../../components/SkeletonList';
import { useMissedWords, useProgressGrid } from '../../hooks/useClassProgress';
import type { ScreenProps } from '../../navigation/types';
import { arabicTypography } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { useVerseLabel } from '../../utils/useVerseLabel';
import { findVerseIndex } from '../../utils/verses';
import { EmptyPlanState } from './ProgressGrid/EmptyPlanState';

/** The item that the class is working on: the first one with the most pending recitations. */
function findCurrentItemId({ items, students }: Schemas['ProgressGrid']): string | undefined {
  const pendingCounts = items.map(
    (_, index) => students.filter(({ cells }) => cells[index]?.isAwaitingTeacher).length,
  );
  return items[pendingCounts.indexOf(Math.max(...pendingCounts))]?.id;
}

/** Marks the words missed by at least half as many students as the most missed one. */
function listMarks(words: Schemas['MissedWord'][]): WordMark[] {
  const maxStudentCount = words[0]?.studentNames.length ?? 0;
  return words
    .filter((word) => word.studentNames.length >= maxStudentCount / 2)
    .map(({ wordIndex }) => ({ type: 'missedWord', wordIndex }));
}

function MissedWordRanking({ passage, studentCount, words }: Schemas['MissedWords']): ReactElement {
  const { t } = useTranslation('review');
  const { formatPercent } = useFormatters();
  const formatVerseLabel = useVerseLabel(passage.verses);
  const marks = useMemo(() => listMarks(words), [words]);

  if (studentCount === 0) {
    return (
      <EmptyState
        illustration="microphone"
        title={t('missedWords.emptyTitle')}
        message={t('missedWords.emptyMessage')}
      />
    );
  }

  function renderWord({ wordIndex, text, studentNames }: Schemas['MissedWord']): ReactElement {
    const share = studentNames.length / studentCount;
    const tone = marks.some((mark) => mark.wordIndex === wordIndex) ? 'red' : 'neutral';
    return (
      <ListRow
        key={wordIndex}
        title={`${t('units.students', { count: studentNames.length })} · ${formatPercent(share)}`}
        subtitle={formatVerseLabel(findVerseIndex(passage.verses, wordIndex))}
        trailing={
          <AppText compact accessibilityLanguage="ar" color={tone} style={arabicTypography.small}>
            {text}
          </AppText>
        }
      >
        <ProgressBar progress={share} tone={tone} label={text} />
        <AppText variant="caption" color="textSecondary">
          {studentNames.join(', ')}
        </AppText>
      </ListRow>
    );
  }

  return (
    <>
      <Card variant="paper">
        <ArabicText layout="flow" verses={passage.verses} marks={marks} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('missedWords.basis', { count: studentCount })}
        </AppText>
      </Card>
      {words.length === 0 ? (
        <Notice tone="green" message={t('missedWords.noMisses')} />
      ) : (
        <>
          <SectionHeader title={t('missedWords.ranking')} />
          <ListGroup>{words.map(renderWord)}</ListGroup>
          <AppText variant="caption" color="textSecondary" align="center">
            {t('missedWords.method')}
          </AppText>
        </>
      )}
    </>
  );
}

export function MissedWordsScreen({ route }: ScreenProps<'MissedWords'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('review');
  const grid = useProgressGrid(classId);
  const [planItemId, setPlanItemId] = useState<string>();
  const missedWords = useMissedWords(classId, planItemId);

  // The default is stored, so that a new recitation does not switch the item under the reader.
  const defaultItemId = grid.data && findCurrentItemId(grid.data);
  if (!planItemId && defaultItemId) setPlanItemId(defaultItemId);

  return (
    <Screen
      title={t('missedWords.title')}
      subtitle={grid.data?.className}
      onRefresh={planItemId ? missedWords.refetch : grid.refetch}
    >
      <QueryState query={grid}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyPlanState classId={classId} />
          ) : (
            <>
              <SelectField
                label={t('filters.item')}
                icon="book-outline"
                options={items.map(({ id, title }) => ({ value: id, label: title }))}
                value={planItemId}
                onChange={(itemId: string) => setPlanItemId(itemId)}
              />
              <QueryState
                query={missedWords}
                skeleton={
                  <>
                    <PassageSkeleton />
                    <SkeletonList rowCount={2} />
                  </>
                }
              >
                {(data) => <MissedWordRanking {...data} />}
              </QueryState>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
