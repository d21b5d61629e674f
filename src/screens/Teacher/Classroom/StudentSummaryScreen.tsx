import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../../api/ApiError';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CoStudyRow } from '../../../components/CoStudyRow';
import { DepositRow } from '../../../components/DepositRow';
import { EmptyState } from '../../../components/EmptyState';
import { GoalRow } from '../../../components/GoalRow';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MoodChart } from '../../../components/MoodChart';
import { QueryState } from '../../../components/QueryState';
import { RecitationRow } from '../../../components/RecitationRow';
import { ResetPinSheet } from '../../../components/ResetPinSheet';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import { VoidDepositButton } from '../../../components/VoidDepositButton';
import { useStudentSummary } from '../../../hooks/useTaughtStudents';
import type { ScreenProps } from '../../../navigation/types';
import { sizes } from '../../../theme';
import { RecipientSheet } from '../../Messages/RecipientSheet';
import { DepositSheet } from './DepositSheet';
import { MentorSection } from './MentorSection';
import { StudentOverview } from './StudentOverview';
import { SummarySection } from './SummarySection';

const COLLAPSED_GOAL_COUNT = 3;

interface SectionProps {
  summary: Schemas['StudentSummary'];
}

export function StudentSummaryScreen({ route }: ScreenProps<'StudentSummary'>): ReactElement {
  const { t } = useTranslation(['classroom', 'messages']);
  const summaryQuery = useStudentSummary(route.params.studentId);
  const [isDepositing, setIsDepositing] = useState(false);
  const [isPickingRecipient, setIsPickingRecipient] = useState(false);
  const student = summaryQuery.data?.student;
  const numberText =
    student?.studentNumber && t('studentNumber', { number: student.studentNumber });

  // The cached summary must not outlive the teacher's access to the student.
  if (hasErrorCode(summaryQuery.error, 'notFound')) {
    return (
      <Screen title={t('summary.title')}>
        <EmptyState
          illustration="backpack"
          title={t('summary.missingTitle')}
          message={t('classHome.unassignedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={student?.displayName ?? t('summary.title')}
      subtitle={[student?.className, numberText].filter(Boolean).join(' · ')}
      onRefresh={summaryQuery.refetch}
      footer={
        student && (
          <Row>
            <Button
              icon="heart"
              label={t('deposit.title')}
              onPress={() => setIsDepositing(true)}
              style={styles.depositButton}
            />
            <IconButton
              variant="tinted"
              tone="brand"
              size={sizes.button}
              icon="chatbubble-ellipses"
              label={t('messages:sendMessage')}
              onPress={() => setIsPickingRecipient(true)}
            />
          </Row>
        )
      }
    >
      <QueryState query={summaryQuery} skeleton={<SkeletonList featureCard />}>
        {(summary) => (
          <>
            <StudentOverview summary={summary} />
            <ActivitySections summary={summary} />
            <GoalSection summary={summary} />
            <MentorSection summary={summary} />
            <ParentSection summary={summary} />
            <MoreSection summary={summary} />
          </>
        )}
      </QueryState>
      {student && isDepositing && (
        <DepositSheet students={[student]} onClose={() => setIsDepositing(false)} />
      )}
      {student && isPickingRecipient && (
        <RecipientSheet
          classId={student.classId}
          studentIds={[student.id]}
          onClose={() => setIsPickingRecipient(false)}
        />
      )}
    </Screen>
  );
}

function ActivitySections({ summary }: SectionProps): ReactElement {
  const { t } = useTranslation('classroom');
  const navigation = useNavigation();
  const studentId = summary.student.id;

  return (
    <>
      <SummarySection
        title={t('summary.recitations')}
        empty={{ illustration: 'microphone', message: t('summary.noRecitations') }}
        onSeeAll={() => navigation.navigate('RecitationHistory', { studentId })}
      >
        {summary.recitations.map((recitation) => (
          <RecitationRow key={recitation.id} card={false} recitation={recitation} />
        ))}
      </SummarySection>
      <MoodChart title={t('summary.mood')} history={summary.moodHistory} />
      <SummarySection
        title={t('summary.kumbara')}
        empty={{ illustration: 'kumbara', message: t('summary.noDeposits') }}
        onSeeAll={() => navigation.navigate('PiggyBank', { studentId })}
      >
        {summary.deposits.map((deposit) => (
          <DepositRow
            key={deposit.id}
            deposit={deposit}
            action={<VoidDepositButton deposit={deposit} />}
          />
        ))}
      </SummarySection>
      <SummarySection
        title={t('summary.coStudies')}
        empty={{ illustration: 'house', message: t('summary.noCoStudies') }}
        onSeeAll={() => navigation.navigate('CoStudyHistory', { studentId })}
      >
        {summary.coStudies.map((coStudy) => (
          <CoStudyRow key={coStudy.id} coStudy={coStudy} />
        ))}
      </SummarySection>
    </>
  );
}

function GoalSection({ summary: { goals } }: SectionProps): ReactElement {
  const { t } = useTranslation('classroom');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownGoals = isExpanded ? goals : goals.slice(0, COLLAPSED_GOAL_COUNT);

  return (
    <SummarySection
      title={t('summary.goals')}
      empty={{ illustration: 'target', message: t('summary.noGoals') }}
      onSeeAll={shownGoals.length < goals.length ? () => setIsExpanded(true) : undefined}
    >
      {shownGoals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} />
      ))}
    </SummarySection>
  );
}

function ParentSection({ summary: { student, parents } }: SectionProps): ReactElement {
  const { t } = useTranslation(['classroom', 'messages']);
  const navigation = useNavigation();

  return (
    <SummarySection
      title={t('summary.parents')}
      empty={{ illustration: 'key', message: t('summary.noParents') }}
    >
      {parents.map(({ userId, displayName }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={t('roles.parent')}
          action={
            <IconButton
              variant="tinted"
              tone="brand"
              icon="chatbubble-ellipses"
              label={t('messages:messagePerson', { name: displayName })}
              onPress={() =>
                navigation.navigate('Chat', { address: { userId, studentId: student.id } })
              }
            />
          }
        />
      ))}
    </SummarySection>
  );
}

function MoreSection({ summary: { student } }: SectionProps): ReactElement {
  const { t } = useTranslation('classroom');
  const navigation = useNavigation();
  const [isResetting, setIsResetting] = useState(false);
  const { id: studentId, classId, userId, displayName } = student;

  return (
    <>
      <SectionHeader title={t('summary.more')} />
      <ListGroup>
        <ListRow
          icon="medal"
          tone="amber"
          title={t('summary.awards')}
          onPress={() => navigation.navigate('Awards', { studentId })}
        />
        <ListRow
          icon="star"
          title={t('summary.pointHistory')}
          onPress={() => navigation.navigate('PointHistory', { studentId })}
        />
        <ListRow
          icon="document-text"
          tone="blue"
          title={t('termReport')}
          onPress={() => navigation.navigate('TermReport', { classId, studentId })}
        />
        {userId !== null && (
          <ListRow
            icon="key"
            tone="neutral"
            title={t('summary.resetPin')}
            onPress={() => setIsResetting(true)}
          />
        )}
      </ListGroup>
      {userId !== null && isResetting && (
        <ResetPinSheet
          userId={userId}
          displayName={displayName}
          onClose={() => setIsResetting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  depositButton: { flex: 1 },
});
