import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { useCurrentUser } from '../context/SessionContext';
import { useReaderContext } from '../i18n/useReaderContext';
import { useFormatters } from '../utils/useFormatters';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { getRecitationStatus, STATUS_APPEARANCE } from './statusAppearance';

interface RecitationRowProps {
  recitation: Schemas['RecitationSummary'];
  /** Defaults to the title of the plan item. */
  title?: string;
  /** False inside a `ListGroup`. */
  card?: boolean;
}

/** An attempt with its score. It opens Review for a teacher and Feedback for anyone else. */
export function RecitationRow({
  recitation,
  title = recitation.planItemTitle,
  card = true,
}: RecitationRowProps): ReactElement {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const navigation = useNavigation();
  const screenName = useCurrentUser().role === 'teacher' ? 'Review' : 'Feedback';
  const time = useFormatters().formatDateTime(recitation.createdAt);
  const status = getRecitationStatus(recitation);
  const { icon, tone } = STATUS_APPEARANCE[status];
  const score = recitation.teacherGrade ?? recitation.aiScore;

  return (
    <ListRow
      card={card}
      leading={<IconTile tone={tone} {...(score === null ? { icon } : { text: String(score) })} />}
      title={title}
      subtitle={recitation.durationMs === null ? `${time} · ${t('history.inClass')}` : time}
      status={<Pill tone={tone} label={t(`statuses.${status}`, { context })} />}
      onPress={() => navigation.navigate(screenName, { recitationId: recitation.id })}
    />
  );
}
