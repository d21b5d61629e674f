import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState, type QueryResult } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { useCurrentUser, useUserServices } from '../../context/SessionContext';
import { useMessages, useQueuedMessages } from '../../hooks/useMessages';
import { useThread, useThreadId } from '../../hooks/useThreads';
import type { ScreenProps } from '../../navigation/types';
import { ChatFooter } from './Chat/ChatFooter';
import { toQueuedChatMessage } from './Chat/chatItems';
import { ChatSkeleton } from './Chat/ChatSkeleton';
import { MessageBubble } from './Chat/MessageBubble';
import { MessageList } from './Chat/MessageList';
import { useThreadLabels } from './useThreadLabels';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('messages');
  const { address, suggestedText } = route.params;
  const threadIdQuery = useThreadId(address);
  const threadId = threadIdQuery.data;

  if (!threadId) return <PendingChat title={t('chat.title')} query={threadIdQuery} />;
  return <ThreadChat key={threadId} threadId={threadId} suggestedText={suggestedText} />;
}

interface ThreadChatProps {
  threadId: string;
  suggestedText: string | undefined;
}

function ThreadChat({ threadId, suggestedText }: ThreadChatProps): ReactElement {
  const { t } = useTranslation('messages');
  const { getThreadTitle, getThreadSubtitle } = useThreadLabels();
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const thread = threadQuery.data;

  // The cached history must not outlive the user's access to the thread.
  if (hasErrorCode(threadQuery.error, 'notFound')) return <ClosedChat threadId={threadId} />;
  if (!thread) return <PendingChat title={t('chat.title')} query={threadQuery} />;

  const headerProps = {
    title: getThreadTitle(thread),
    subtitle: getThreadSubtitle(thread),
    actions: <StudentSummaryButton thread={thread} />,
  };
  if (!messagesQuery.data) return <PendingChat {...headerProps} query={messagesQuery} />;

  return (
    <Screen {...headerProps} scroll={false}>
      <MessageList thread={thread} messages={messagesQuery.data} />
      <ChatFooter thread={thread} suggestedText={suggestedText} />
    </Screen>
  );
}

function PendingChat({
  query,
  ...headerProps
}: ScreenHeaderProps & { query: QueryResult<unknown> }): ReactElement {
  return (
    <Screen {...headerProps}>
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** Keeps the thread's unsent messages visible, so that the user can copy or delete them. */
function ClosedChat({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const { userId } = useUserServices();
  const queuedMessages = useQueuedMessages(threadId);

  return (
    <Screen title={t('chat.title')}>
      <EmptyState
        illustration="lock"
        title={t('chat.closedTitle')}
        message={t('chat.closedMessage')}
      />
      {queuedMessages.map((entry) => (
        <MessageBubble key={entry.clientId} message={toQueuedChatMessage(entry, userId)} />
      ))}
    </Screen>
  );
}

function StudentSummaryButton({
  thread: { studentId },
}: {
  thread: Schemas['ThreadDetail'];
}): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  if (role !== 'teacher' || !studentId) return null;

  return (
    <IconButton
      icon="person-circle-outline"
      label={t('chat.openStudent')}
      onPress={() => navigation.navigate('StudentSummary', { studentId }, { pop: true })}
    />
  );
}
