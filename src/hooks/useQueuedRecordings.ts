import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUserServices } from '../context/SessionContext';
import {
  enqueueRecording,
  recordingQueue,
  type QueuedRecording,
  type RecordingPayload,
} from '../services/queues/recordingQueue';
import { useQueueEntries } from './useQueue';

/** The recordings that have not reached the server, newest first, optionally of one item only. */
export function useQueuedRecordings(planItemId?: string): QueuedRecording[] {
  return useQueueEntries(recordingQueue)
    .filter(({ payload }) => planItemId === undefined || payload.planItemId === planItemId)
    .reverse();
}

/** Succeeds with the id of the recitation once the recording is stored on the phone. */
export function useEnqueueRecording(): UseMutationResult<string, Error, RecordingPayload> {
  const services = useUserServices();
  return useMutation({
    mutationFn: (recording) => enqueueRecording(services, recording),
    // The queue invalidates the queries after the upload.
    meta: { invalidate: false },
  });
}
