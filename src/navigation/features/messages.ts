import { AnnouncementReadersScreen } from '../../screens/Messages/AnnouncementReadersScreen';
import { ChatScreen } from '../../screens/Messages/ChatScreen';
import { NewAnnouncementScreen } from '../../screens/Messages/NewAnnouncementScreen';
import { RecipientPickerScreen } from '../../screens/Messages/RecipientPickerScreen';
import type { ThreadAddress } from '../../services/messages/messageKeys';
import type { FeatureScreens } from '../screenConfig';

export type MessagesParamList = {
  Chat: { address: ThreadAddress; suggestedText?: string };
  RecipientPicker: undefined;
  NewAnnouncement: { classId: string } | undefined;
  AnnouncementReaders: { threadId: string; sequence: number };
};

export const messagesScreens: FeatureScreens<MessagesParamList> = {
  Chat: { component: ChatScreen, roles: ['student', 'parent', 'teacher'] },
  RecipientPicker: { component: RecipientPickerScreen, roles: ['student', 'parent', 'teacher'] },
  NewAnnouncement: { component: NewAnnouncementScreen, roles: ['teacher'] },
  AnnouncementReaders: { component: AnnouncementReadersScreen, roles: ['teacher'] },
};
