import { useUserServices } from '../context/SessionContext';
import type { DraftStorage } from '../services/RecordingController';
import { useStore } from './useStore';

/** The item's finished but unsent recording, which survives a relaunch. */
export function useRecordingDraft(planItemId: string): DraftStorage {
  const { recordingDrafts } = useUserServices();
  return {
    draft: useStore(recordingDrafts.byPlanItemId).get(planItemId) ?? null,
    saveDraft: (recording) => recordingDrafts.saveDraft(planItemId, recording),
    removeDraft: () => recordingDrafts.removeDraft(planItemId),
  };
}
