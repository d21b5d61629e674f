import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoResults } from '../../components/NoResults';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TaughtClassChips } from '../../components/TaughtClassChips';
import { useCurrentUser } from '../../context/SessionContext';
import { useMessageRecipients } from '../../hooks/useThreads';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { getRecipientKey, RecipientRow } from './RecipientRow';

export function RecipientPickerScreen({
  navigation,
}: ScreenProps<'RecipientPicker'>): ReactElement {
  const { t } = useTranslation('messages');
  const context = useReaderContext();
  const isTeacher = useCurrentUser().role === 'teacher';
  const [classId, setClassId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const recipients = useMessageRecipients(classId, searchText);

  return (
    <Screen
      title={t('newMessage')}
      subtitle={t('recipients.subtitle', { context })}
      scroll={false}
      toolbar={
        isTeacher && (
          <>
            <SearchField
              label={t('recipients.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <TaughtClassChips value={classId} onChange={setClassId} />
          </>
        )
      }
    >
      <QueryList
        query={recipients}
        getItems={(items) => items}
        getKey={getRecipientKey}
        renderItem={(recipient) => {
          const address = { userId: recipient.userId, studentId: recipient.studentId };
          const openChat = () => navigation.replace('Chat', { address });
          return <RecipientRow card recipient={recipient} onPress={openChat} />;
        }}
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState
              illustration="key"
              title={t('recipients.emptyTitle')}
              message={t('recipients.emptyMessage', { context: isTeacher ? 'teacher' : undefined })}
            />
          )
        }
      />
    </Screen>
  );
}
