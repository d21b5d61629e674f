import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import type { InspectedAudio } from '../files/inspectAudio.js';
import { lockEditableItem } from '../planEditing/planAccess.js';
import { publishPlanChange } from '../planEditing/publishPlanChange.js';
import { deleteRecording, requestRealignment, storeRecording } from './storeRecording.js';

export const referenceUploadSchema = z.object({
  /** `microphone` names the caller as the reciter. */
  origin: z.enum(['microphone', 'file']).default('file'),
});

export async function saveReferenceAudio(
  context: CallerContext,
  planItemId: string,
  audio: InspectedAudio,
  { origin }: z.infer<typeof referenceUploadSchema>,
): Promise<void> {
  const item = await lockEditableItem(context, planItemId);
  const reciterUserId = origin === 'microphone' ? context.caller.userId : null;
  await storeRecording(context, item, audio, { reciterUserId });
}

export async function removeReferenceAudio(
  context: CallerContext,
  planItemId: string,
): Promise<void> {
  const item = await lockEditableItem(context, planItemId);
  await deleteRecording(context, item.id);
  await publishPlanChange(context, item.grade);
}

export async function realignReferenceAudio(
  context: CallerContext,
  planItemId: string,
): Promise<void> {
  const item = await lockEditableItem(context, planItemId);
  await requestRealignment(context, item.id);
  await publishPlanChange(context, item.grade);
}
