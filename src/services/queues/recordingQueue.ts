import { randomUUID } from 'expo-crypto';

import { ApiError } from '../../api/ApiError';
import { MIN_RECORDING_SECONDS } from '../../api/sharedLimits';
import type { Schemas } from '../../api/types';
import { getFileExtension, getUserDirectory } from '../filePaths';
import type { Recording } from '../platformServices';
import type { UserServices } from '../session/userServices';
import type { QueueEntry } from './PersistentQueue';
import type { QueueDefinition } from './QueueRegistry';

export interface RecordingPayload extends Recording {
  planItemId: string;
  planItemTitle: string;
}

/** Its `clientId` becomes the id of the recitation. */
export type QueuedRecording = QueueEntry<RecordingPayload>;

export const recordingQueue: QueueDefinition<RecordingPayload> = {
  name: 'recordings',
  version: 1,
  async sendEntry({ clientId, payload: { path, planItemId } }, { transfers, queryClient }) {
    const recitation = await transfers.uploadFile<Schemas['RecitationDetail']>({
      method: 'POST',
      urlPath: '/recitations',
      path,
      fields: { id: clientId, planItemId },
    });
    // Feedback switches from the queue entry to this query, which must not start empty.
    queryClient.setQueryData(
      ['get', '/recitations/{recitationId}', { params: { path: { recitationId: clientId } } }],
      recitation,
    );
  },
  releaseEntry: ({ payload }, { files }) => files.delete(payload.path),
};

/**
 * Moves a recording into the queue, removes the item's draft and returns the id of the recitation.
 * After a rejection the file is still at `recording.path`.
 */
export async function enqueueRecording(
  { userId, files, queues, recordingDrafts }: UserServices,
  recording: RecordingPayload,
): Promise<string> {
  if (recording.durationSeconds < MIN_RECORDING_SECONDS) {
    throw new ApiError(
      'audioTooShort',
      `durationSeconds must be at least ${MIN_RECORDING_SECONDS}, received ${recording.durationSeconds}`,
      { details: { minSeconds: MIN_RECORDING_SECONDS } },
    );
  }
  const recitationId = randomUUID();
  const fileName = recitationId + getFileExtension(recording.path);
  const path = `${getUserDirectory(userId)}/recordings/${fileName}`;
  await files.move(recording.path, path);
  try {
    await queues.getQueue(recordingQueue).enqueue({ ...recording, path }, recitationId);
  } catch (error) {
    await files.move(path, recording.path);
    throw error;
  }
  await recordingDrafts.removeDraft(recording.planItemId);
  return recitationId;
}
