import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NoResults } from '../../components/NoResults';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useCurrentUser } from '../../context/SessionContext';
import { useNotificationPermission } from '../../hooks/useNotifications';
import { useQueueEntries } from '../../hooks/useQueue';
import { THREAD_FILTERS, useThreads, type ThreadFilter } from '../../hooks/useThreads';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import type { TabScreenProps } from '../../navigation/types';
import { messageQueue, type QueuedMessage } from '../../services/queues/messageQueue';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { NoAnnouncements } from './NoAnnouncements';
import { ThreadRow } from './ThreadRow';

type Thread = Schemas['ThreadSummary'];

/** Rows for unsent messages in threads that the server omits: still empty, or no longer readable. */
function buildUnlistedThreads(
  queuedMessages: readonly QueuedMessage[],
  listedThreads: Thread[],
): Thread[] {
  const recipientByThreadId = new Map(
    queuedMessages.map(({ payload }) => [payload.threadId, payload.recipient]),
  );
  listedThreads.forEach(({ id }) => recipientByThreadId.delete(id));

  return [...recipientByThreadId].map(([id, counterpart]) => ({
    id,
    kind: 'direct',
    counterpart,
    classId: null,
    className: null,
    studentId: null,
    studentName: null,
    lastMessage: null,
    counterpartReadSequence: 0,
    unreadCount: 0,
  }));
}

export function ThreadListScreen({ navigation }: TabScreenProps<'ThreadList'>): ReactElement {
  const { t } = useTranslation('messages');
  const { role } = useCurrentUser();
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const threads = useThreads(filter, search);
  const queuedMessages = useQueueEntries(messageQueue);
  const unreadCount = useUnreadMessageCount();
  const { status: permissionStatus } = useNotificationPermission();
  const isFiltered = filter !== 'all' || search !== '';
  const isMailboxEmpty = !isFiltered && !threads.isPlaceholderData && threads.data?.length === 0;
  const hasThreads = Boolean(threads.data?.length);

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('list.unreadCount', { count: unreadCount }) : null}
      scroll={false}
      actions={
        role === 'teacher' && (
          <IconButton
            icon="megaphone-outline"
            label={t('announcements.create')}
            onPress={() => navigation.navigate('NewAnnouncement')}
          />
        )
      }
      mainAction={{
        icon: 'create-outline',
        label: t('newMessage'),
        onPress: () => navigation.navigate('RecipientPicker'),
      }}
      toolbar={
        !isMailboxEmpty && (
          <>
            <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
            <ChipRow
              options={THREAD_FILTERS.map((value) => ({
                value,
                label: t(`list.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
    >
      <QueryList
        query={threads}
        getItems={(items) =>
          isFiltered ? items : [...buildUnlistedThreads(queuedMessages, items), ...items]
        }
        getKey={(thread) => thread.id}
        header={
          hasThreads && permissionStatus === 'undetermined' && <NotificationPermissionNotice />
        }
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={search ? <NoResults /> : <NoThreads filter={filter} />}
      />
    </Screen>
  );
}

function NoThreads({ filter }: { filter: ThreadFilter }): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const adultRole = role === 'teacher' || role === 'parent' ? role : undefined;

  if (filter === 'announcements') return <NoAnnouncements />;
  if (filter === 'unread') {
    return (
      <EmptyState
        illustration="checkMark"
        title={t('list.noUnreadTitle')}
        message={t('list.noUnreadMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="mailbox"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage', { context: adultRole })}
    >
      <Button label={t('sendMessage')} onPress={() => navigation.navigate('RecipientPicker')} />
    </EmptyState>
  );
}
