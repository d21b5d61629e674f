import type { Tone } from '../theme';
import type { IconName } from './Icon';

/** How the status of a plan item or a recitation looks. The labels are `practice:statuses`. */
export const STATUS_APPEARANCE = {
  notStarted: { icon: 'book-outline', tone: 'neutral' },
  practicing: { icon: 'book', tone: 'brand' },
  uploading: { icon: 'cloud-upload', tone: 'amber' },
  refused: { icon: 'alert-circle', tone: 'red' },
  analyzing: { icon: 'sparkles', tone: 'violet' },
  noSpeech: { icon: 'mic-off', tone: 'amber' },
  withTeacher: { icon: 'hourglass', tone: 'blue' },
  passed: { icon: 'checkmark', tone: 'green' },
  tryAgain: { icon: 'mic', tone: 'amber' },
  reviewDue: { icon: 'refresh', tone: 'violet' },
  superseded: { icon: 'time-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type DisplayStatus = keyof typeof STATUS_APPEARANCE;
