import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useCurrentUser } from '../../../context/SessionContext';
import { useAnnouncementReaders } from '../../../hooks/useThreads';
import { sizes, spacing } from '../../../theme';
import { useFormatters } from '../../../utils/useFormatters';
import { ThreadAvatar } from '../ThreadAvatar';
import { useThreadLabels } from '../useThreadLabels';
import type { ChatMessage } from './chatItems';

interface AnnouncementCardProps {
  message: ChatMessage;
  authors: Schemas['ThreadMember'][];
}

export function AnnouncementCard({ message, authors }: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const { role } = useCurrentUser();
  const { formatTime } = useFormatters();
  const { getMemberName } = useThreadLabels();
  const { threadId, sequence, senderId, body, createdAt } = message;
  // An author's first announcement arrives before the thread's `authors` are refetched.
  const author = authors.find(({ userId }) => userId === senderId) ?? null;

  return (
    <Card>
      <Row>
        <ThreadAvatar member={author} size={34} />
        <AppText variant="bodyStrong" style={styles.fill}>
          {author ? getMemberName(author) : t('roles.teacher')}
        </AppText>
        <AppText compact variant="small" color="textMuted">
          {formatTime(createdAt)}
        </AppText>
      </Row>
      <AppText selectable>{body}</AppText>
      {role === 'teacher' && sequence !== null && (
        <>
          <Divider />
          <ReadersLink threadId={threadId} sequence={sequence} />
        </>
      )}
    </Card>
  );
}

function ReadersLink({ threadId, sequence }: { threadId: string; sequence: number }): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const readers = useAnnouncementReaders(threadId).data;
  const label = readers
    ? t('announcements.readCount', {
        readCount: readers.filter(({ readSequence }) => readSequence >= sequence).length,
        readerCount: readers.length,
      })
    : t('readers.title');

  return (
    <AppPressable
      onPress={() => navigation.navigate('AnnouncementReaders', { threadId, sequence })}
      style={styles.readersLink}
    >
      <Row>
        <Icon name="checkmark-done" size={18} color="blue" />
        <AppText variant="label" color="blue" style={styles.fill}>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readersLink: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
