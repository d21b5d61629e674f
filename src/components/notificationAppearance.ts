import type { Schemas } from '../api/types';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const NOTIFICATION_APPEARANCE: Record<
  Schemas['NotificationCategory'],
  { icon: IconName; tone: Tone }
> = {
  message: { icon: 'chatbubble-ellipses', tone: 'brand' },
  announcement: { icon: 'megaphone', tone: 'violet' },
  grade: { icon: 'ribbon', tone: 'green' },
  deposit: { icon: 'heart', tone: 'violet' },
  radar: { icon: 'radio', tone: 'red' },
  security: { icon: 'key', tone: 'amber' },
};
