import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { MoodChart } from '../../../components/MoodChart';
import { PlanEntryRow } from '../../../components/PlanEntryRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TeacherContactBox } from '../../Messages/TeacherContactBox';
import { ChildShortcuts } from './ChildShortcuts';
import { CoStudySheet } from './CoStudySheet';
import { RecentEvents } from './RecentEvents';
import { WeekCard } from './WeekCard';

export function ChildOverview({ overview }: { overview: Schemas['ChildOverview'] }): ReactElement {
  const { t } = useTranslation('parent');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { child, activeEntries, moodHistory } = overview;

  return (
    <>
      <WeekCard overview={overview} />
      <Button icon="heart" label={t('coStudy.action')} onPress={() => setIsSheetOpen(true)} />
      <RecentEvents overview={overview} />
      <TeacherContactBox child={child} teachers={overview.teachers} />
      <SectionHeader title={t('home.details')} />
      <ChildShortcuts studentId={child.id} />
      {moodHistory && (
        <MoodChart
          title={t('home.moodTitle')}
          history={moodHistory}
          emptyMessage={t('home.moodEmptyMessage')}
        />
      )}
      {activeEntries.length > 0 && (
        <>
          <SectionHeader title={t('home.activeItems')} />
          <ListGroup>
            {activeEntries.map((entry) => (
              <PlanEntryRow
                key={entry.planItemId}
                card={false}
                entry={entry}
                onPress={() => navigation.navigate('StudentPlan', { studentId: child.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
      {isSheetOpen && <CoStudySheet overview={overview} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
