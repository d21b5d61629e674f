import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAnnouncementReaders } from '../../hooks/useThreads';
import type { ScreenProps } from '../../navigation/types';
import { DeliveryIcon } from './DeliveryIcon';
import { useThreadLabels } from './useThreadLabels';

const GROUPS = ['read', 'unread'] as const;

export function AnnouncementReadersScreen({
  route,
}: ScreenProps<'AnnouncementReaders'>): ReactElement {
  const { t } = useTranslation('messages');
  const { describePerson } = useThreadLabels();
  const { threadId, sequence } = route.params;
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('read');
  const readersQuery = useAnnouncementReaders(threadId);
  const readers = readersQuery.data ?? [];
  const readersByGroup = {
    read: readers.filter(({ readSequence }) => readSequence >= sequence),
    unread: readers.filter(({ readSequence }) => readSequence < sequence),
  };
  const counts = { readCount: readersByGroup.read.length, readerCount: readers.length };

  return (
    <Screen
      title={t('readers.title')}
      subtitle={readersQuery.data && t('announcements.readCount', counts)}
      scroll={false}
      toolbar={
        readersQuery.data && (
          <SegmentedControl
            options={GROUPS.map((value) => ({
              value,
              label: t(`readers.${value}`, { readerCount: readersByGroup[value].length }),
            }))}
            value={group}
            onChange={setGroup}
          />
        )
      }
    >
      <QueryList
        query={readersQuery}
        getItems={() => readersByGroup[group]}
        getKey={(reader) => reader.userId}
        renderItem={({ displayName, role, studentNames }) => (
          <ListRow
            card
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={describePerson(role, { studentName: studentNames.join(', ') })}
            trailing={group === 'read' && <DeliveryIcon status="read" />}
          />
        )}
        empty={
          group === 'read' ? (
            <EmptyState
              illustration="megaphone"
              title={t('readers.nobodyTitle')}
              message={t('readers.nobodyMessage')}
            />
          ) : (
            <EmptyState
              illustration="checkMark"
              title={t('readers.everybodyTitle')}
              message={t('readers.everybodyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
