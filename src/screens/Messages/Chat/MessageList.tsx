import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { useUserServices } from '../../../context/SessionContext';
import {
  useLoadOlderMessages,
  useQueuedMessages,
  useReadReceipt,
} from '../../../hooks/useMessages';
import { useReaderContext } from '../../../i18n/useReaderContext';
import type { Message } from '../../../services/messages/messageCache';
import { spacing } from '../../../theme';
import { useFormatters } from '../../../utils/useFormatters';
import { NoAnnouncements } from '../NoAnnouncements';
import { useThreadLabels } from '../useThreadLabels';
import { AnnouncementCard } from './AnnouncementCard';
import { buildChatItems, type ChatItem } from './chatItems';
import { MessageBubble } from './MessageBubble';

/** Within this scroll offset from the newest message, the list scrolls to each new one. */
const AUTO_SCROLL_OFFSET = 240;

interface MessageListProps {
  thread: Schemas['ThreadDetail'];
  messages: Message[];
}

/** The oldest message that was unread when the chat opened. */
function useFirstUnreadSequence({ thread, messages }: MessageListProps): number | undefined {
  const { userId } = useUserServices();
  const [opening] = useState(() => ({ time: Date.now(), readSequence: thread.readSequence }));

  return messages.find(
    ({ sequence, senderId, createdAt }) =>
      senderId !== userId &&
      sequence > opening.readSequence &&
      Date.parse(createdAt) <= opening.time,
  )?.sequence;
}

export function MessageList({ thread, messages }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDay } = useFormatters();
  const { userId } = useUserServices();
  const listRef = useRef<FlatList<ChatItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const queuedMessages = useQueuedMessages(thread.id);
  const olderPage = useLoadOlderMessages(thread.id);
  const firstUnreadSequence = useFirstUnreadSequence({ thread, messages });
  useReadReceipt(thread, messages);

  const lastQueuedId = queuedMessages.at(-1)?.clientId;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  const { kind, authors, counterpartReadSequence } = thread;
  const items = buildChatItems({ userId, messages, queuedMessages, counterpartReadSequence });
  const oldestSequence = messages[0]?.sequence ?? 1;
  if (items.length === 0) return <NoMessages thread={thread} />;

  function loadOlderPage(): void {
    if (oldestSequence > 1 && !olderPage.isPending) olderPage.mutate(oldestSequence);
  }

  function renderItem({ message, startsDay, startsGroup }: ChatItem): ReactElement {
    return (
      <View
        role="listitem"
        style={startsGroup || kind === 'group' ? styles.spacedItem : styles.item}
      >
        {startsDay && <Pill label={formatDay(message.createdAt)} style={styles.separator} />}
        {message.sequence === firstUnreadSequence && (
          <Pill tone="blue" label={t(`chat.unreadMarker.${kind}`)} style={styles.separator} />
        )}
        {kind === 'group' ? (
          <AnnouncementCard message={message} authors={authors} />
        ) : (
          <MessageBubble message={message} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        role="list"
        data={[...items].reverse()}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => !olderPage.isError && loadOlderPage()}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          oldestSequence > 1 ? (
            <>
              <ErrorNotice error={olderPage.error} />
              <Button
                variant="text"
                size="small"
                label={t('chat.loadOlder')}
                busy={olderPage.isPending}
                onPress={loadOlderPage}
              />
            </>
          ) : null
        }
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTO_SCROLL_OFFSET)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTO_SCROLL_OFFSET,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          variant="filled"
          icon="arrow-down"
          label={t('chat.scrollToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

function NoMessages({ thread }: Pick<MessageListProps, 'thread'>): ReactElement {
  const { t } = useTranslation('messages');
  const context = useReaderContext();
  const { getThreadTitle } = useThreadLabels();

  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.emptyContent}>
      {thread.kind === 'group' ? (
        <NoAnnouncements />
      ) : (
        <EmptyState
          illustration="wavingHand"
          title={t('chat.emptyTitle', { context })}
          message={t('chat.emptyMessage', { context, name: getThreadTitle(thread) })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  emptyContent: { flexGrow: 1 },
  item: { paddingTop: spacing.xs },
  spacedItem: { paddingTop: spacing.md },
  separator: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
