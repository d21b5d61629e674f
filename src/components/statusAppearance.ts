import type { Schemas } from '../api/types';
import { isEntryAnalyzing } from '../hooks/usePlan';
import { useQueuedRecordings } from '../hooks/useQueuedRecordings';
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

export function getRecitationStatus(recitation: Schemas['RecitationSummary']): DisplayStatus {
  if (recitation.status === 'analyzing') return 'analyzing';
  if (recitation.status === 'graded') return recitation.passed ? 'passed' : 'tryAgain';
  if (recitation.failureReason === 'noSpeech') return 'noSpeech';
  return recitation.isPendingReview ? 'withTeacher' : 'superseded';
}

/** The status of a plan item, including its recordings that are still on this phone. */
export function usePlanEntryStatus(entry: Schemas['PlanEntry']): DisplayStatus {
  const recordings = useQueuedRecordings(entry.planItemId);
  if (recordings.some(({ status }) => status !== 'failed')) return 'uploading';
  if (recordings.length > 0) return 'refused';
  if (entry.isReviewDue) return 'reviewDue';
  if (entry.status === 'submitted') return isEntryAnalyzing(entry) ? 'analyzing' : 'withTeacher';
  return entry.status === 'failed' ? 'tryAgain' : entry.status;
}
