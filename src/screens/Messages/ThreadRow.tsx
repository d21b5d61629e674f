import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Row } from '../../components/Row';
import { useUserServices } from '../../context/SessionContext';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useQueuedMessages } from '../../hooks/useMessages';
import { fontFamilies, spacing } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { getQueuedStatus, getSentStatus, type DeliveryStatus } from './Chat/chatItems';
import { DeliveryIcon } from './DeliveryIcon';
import { ThreadAvatar } from './ThreadAvatar';
import { useThreadLabels } from './useThreadLabels';

interface ThreadProps {
  thread: Schemas['ThreadSummary'];
}

export function ThreadRow({ thread }: ThreadProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { formatTimeOrDay } = useFormatters();
  const { getThreadTitle, getThreadSubtitle } = useThreadLabels();
  const { id: threadId, lastMessage, unreadCount } = thread;

  return (
    <Card
      onPress={() => navigation.navigate('Chat', { address: { threadId } })}
      style={styles.card}
    >
      <Row gap="md">
        <ThreadAvatar member={thread.counterpart} />
        <View style={styles.fill}>
          <Row>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {getThreadTitle(thread)}
            </AppText>
            {lastMessage && (
              <AppText compact variant="small" color={unreadCount > 0 ? 'accent' : 'textMuted'}>
                {formatTimeOrDay(lastMessage.createdAt)}
              </AppText>
            )}
          </Row>
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {getThreadSubtitle(thread)}
          </AppText>
          <Row gap="xs" style={styles.preview}>
            <ThreadPreview thread={thread} />
            {unreadCount > 0 && (
              <View role="img" aria-label={t('list.unreadCount', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

/** The newest unsent message, else the draft, else the last message. */
function ThreadPreview({ thread }: ThreadProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const { userId } = useUserServices();
  const queuedMessage = useQueuedMessages(thread.id).at(-1);
  const draft = useMessageDraft(thread.id).draft?.trim();
  const { lastMessage, unreadCount } = thread;

  if (queuedMessage) {
    return (
      <PreviewText text={queuedMessage.payload.body} status={getQueuedStatus(queuedMessage)} />
    );
  }
  if (draft && unreadCount === 0) {
    return (
      <>
        <AppText variant="label" color="accent">
          {t('list.draft')}
        </AppText>
        <PreviewText text={draft} status={null} />
      </>
    );
  }
  if (!lastMessage) return null;
  return (
    <PreviewText
      text={lastMessage.preview}
      status={lastMessage.senderId === userId ? getSentStatus(lastMessage, thread) : null}
      isUnread={unreadCount > 0}
    />
  );
}

interface PreviewTextProps {
  text: string;
  status: DeliveryStatus | null;
  isUnread?: boolean;
}

function PreviewText({ text, status, isUnread = false }: PreviewTextProps): ReactElement {
  return (
    <>
      {status && <DeliveryIcon status={status} />}
      <AppText
        variant="label"
        color={isUnread ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={[styles.fill, !isUnread && styles.readText]}
      >
        {text.replace(/\s+/g, ' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  fill: { flex: 1 },
  preview: { marginTop: spacing.xxs },
  readText: { fontFamily: fontFamilies.medium },
});
