import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';

export function MentorshipSection({ mentor, mentees }: Schemas['OwnMentorship']): ReactElement {
  const { t } = useTranslation('journey');

  return (
    <>
      <SectionHeader title={t('mentorship.title')} />
      {mentor && (
        <ListRow
          card
          leading={<Avatar name={mentor.displayName} tone="violet" />}
          title={mentor.displayName}
          subtitle={t('mentorship.mentor', { className: mentor.className })}
        />
      )}
      {mentees.map((mentee) => (
        <MenteeRow key={mentee.studentId} {...mentee} />
      ))}
      {!mentor && mentees.length === 0 && (
        <ListRow
          card
          leading={<IconTile illustration="compass" tone="violet" />}
          title={t('mentorship.emptyTitle')}
          subtitle={t('mentorship.emptyMessage')}
        />
      )}
    </>
  );
}

function MenteeRow({ displayName, className, currentPlanItemTitles }: Schemas['Mentee']) {
  const { t } = useTranslation('journey');

  return (
    <ListRow
      card
      leading={<Avatar name={displayName} tone="green" />}
      title={displayName}
      subtitle={t('mentorship.mentee', { className })}
    >
      {currentPlanItemTitles.length > 0 && (
        <>
          <AppText variant="smallStrong" color="textSecondary">
            {t('mentorship.menteeItems')}
          </AppText>
          <Row wrap gap="xs">
            {currentPlanItemTitles.map((title, index) => (
              <Pill key={index} tone="brand" label={title} />
            ))}
          </Row>
        </>
      )}
    </ListRow>
  );
}
