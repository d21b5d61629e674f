import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { FooterPanel } from '../../../components/FooterPanel';
import { Notice } from '../../../components/Notice';
import { Composer } from './Composer';

interface ChatFooterProps {
  thread: Schemas['ThreadDetail'];
  suggestedText: string | undefined;
}

/** The way to write in the thread, or the reason why the user cannot. */
export function ChatFooter({ thread, suggestedText }: ChatFooterProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { canSend, counterpart, classId } = thread;

  function getReadOnlyReason(): string {
    if (!counterpart) return t('announcements.readOnly');
    const { displayName: name, role } = counterpart;
    if (name === null) return t('chat.counterpartDeleted');
    return t(role === 'teacher' ? 'chat.teacherUnavailable' : 'chat.parentUnavailable', { name });
  }

  if (canSend && counterpart) {
    return <Composer threadId={thread.id} recipient={counterpart} suggestedText={suggestedText} />;
  }
  return (
    <FooterPanel>
      {canSend && classId ? (
        <Button
          icon="megaphone"
          label={t('announcements.create')}
          onPress={() => navigation.navigate('NewAnnouncement', { classId })}
        />
      ) : (
        <Notice tone="neutral" icon="lock-closed" message={getReadOnlyReason()} />
      )}
    </FooterPanel>
  );
}
