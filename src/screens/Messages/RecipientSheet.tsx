import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { useStudentRecipients } from '../../hooks/useThreads';
import { getGivenName } from '../../utils/text';
import { getRecipientKey, RecipientRow } from './RecipientRow';

type Recipient = Schemas['MessageRecipient'];

interface RecipientSheetProps {
  classId: string;
  studentIds: readonly string[];
  /** The radar alert that the teacher is writing about. */
  alertType?: Schemas['RadarAlertType'];
  onClose: () => void;
}

/** Lets a teacher open the chat with one of `studentIds` or with one of their parents. */
export function RecipientSheet({
  classId,
  studentIds,
  alertType,
  onClose,
}: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const recipientsQuery = useStudentRecipients(classId, studentIds);

  function getSuggestedText({ role, studentName }: Recipient): string | undefined {
    // A class can hide moods from parents, so a mood alert suggests no text.
    if (role !== 'parent' || !alertType || alertType === 'moodDecline') return undefined;
    return t(`radar.parentTemplates.${alertType}`, { name: getGivenName(studentName) });
  }

  function openChat(recipient: Recipient): void {
    onClose();
    navigation.navigate('Chat', {
      address: { userId: recipient.userId, studentId: recipient.studentId },
      suggestedText: getSuggestedText(recipient),
    });
  }

  return (
    <Sheet visible title={t('recipients.subtitle_adult')} onClose={onClose}>
      <QueryState compact query={recipientsQuery}>
        {(recipients) =>
          recipients.length > 0 ? (
            <ListGroup plain>
              {recipients.map((recipient) => (
                <RecipientRow
                  key={getRecipientKey(recipient)}
                  recipient={recipient}
                  onPress={() => openChat(recipient)}
                />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              compact
              illustration="key"
              title={t('recipients.emptyTitle')}
              message={t('recipients.emptyMessage_teacher')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
