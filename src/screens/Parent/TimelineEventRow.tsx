import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AwardRow } from '../../components/AwardRow';
import { CoStudyRow } from '../../components/CoStudyRow';
import { DepositRow } from '../../components/DepositRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { getRecitationStatus, STATUS_APPEARANCE } from '../../components/statusAppearance';
import { useReaderContext } from '../../i18n/useReaderContext';
import { useFormatters } from '../../utils/useFormatters';

interface TimelineEventRowProps {
  event: Schemas['TimelineEvent'];
  studentId: string;
  card?: boolean;
}

export function TimelineEventRow({ event, studentId, card }: TimelineEventRowProps): ReactElement {
  const navigation = useNavigation();
  const openKumbara = () => navigation.navigate('PiggyBank', { studentId });
  const openAwards = () => navigation.navigate('Awards', { studentId });

  switch (event.type) {
    case 'recitation':
      return <RecitationEventRow card={card} recitation={event.subject} time={event.createdAt} />;
    case 'deposit':
      return <DepositRow card={card} deposit={event.subject} onPress={openKumbara} />;
    case 'coStudy':
      return <CoStudyRow card={card} coStudy={event.subject} />;
    case 'award':
      return <AwardRow card={card} award={event.subject} onPress={openAwards} />;
  }
}

interface RecitationEventRowProps {
  recitation: Schemas['RecitationSummary'];
  time: string;
  card?: boolean;
}

function RecitationEventRow({ recitation, time, card }: RecitationEventRowProps) {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const navigation = useNavigation();
  const timeText = useFormatters().formatDateTime(time);
  const { teacherComment, teacherGrade, durationMs } = recitation;
  const status = getRecitationStatus(recitation);
  const { tone } = STATUS_APPEARANCE[status];
  const statusLabel = t(`statuses.${status}`, { context });
  const byline = teacherGrade === null ? timeText : `${statusLabel} · ${timeText}`;

  return (
    <ListRow
      card={card}
      icon={durationMs === null ? 'school' : 'play'}
      tone={tone}
      title={recitation.planItemTitle}
      subtitle={teacherComment ? `“${teacherComment}”\n${byline}` : byline}
      subtitleLineCount={5}
      status={<Pill tone={tone} label={String(teacherGrade ?? statusLabel)} />}
      onPress={() => navigation.navigate('Feedback', { recitationId: recitation.id })}
    />
  );
}
