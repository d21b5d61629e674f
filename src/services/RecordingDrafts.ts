import { randomUUID } from 'expo-crypto';

import { resampleLevels } from '../utils/resampleLevels';
import { getFileExtension, getUserDirectory } from './filePaths';
import type { FileStore } from './platformServices';
import type { FinishedRecording } from './RecordingController';
import { createStore, type ReadonlyStore } from './store';
import {
  createStoredValue,
  listStorageKeys,
  removeStorageKeys,
  type StoredValue,
} from './storedValue';

/** More than the bars of the widest waveform. */
const STORED_LEVEL_COUNT = 100;

type DraftsByPlanItemId = ReadonlyMap<string, FinishedRecording>;

/** Outside the user's key prefix, because a forced sign-out keeps drafts. */
function getKeyPrefix(userId: string): string {
  return `recordingDraft.${userId}.`;
}

function getDraftDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/drafts`;
}

export async function removeRecordingDrafts(files: FileStore, userId: string): Promise<void> {
  await files.deleteDirectory(getDraftDirectory(userId));
  await removeStorageKeys(getKeyPrefix(userId));
}

/**
 * One user's finished but unsent recordings, at most one per plan item. A key is written before
 * its file arrives and removed after the file is gone, so a killed app leaves no orphan file.
 */
export class RecordingDrafts {
  private readonly store = createStore<DraftsByPlanItemId>(new Map());
  readonly byPlanItemId: ReadonlyStore<DraftsByPlanItemId> = this.store;

  constructor(
    private readonly files: FileStore,
    private readonly userId: string,
  ) {}

  /** Loads the stored drafts, and removes those whose file is missing. */
  async restore(): Promise<void> {
    const keyPrefix = getKeyPrefix(this.userId);
    for (const key of await listStorageKeys(keyPrefix)) {
      const planItemId = key.slice(keyPrefix.length);
      const storedDraft = this.getStoredDraft(planItemId);
      const draft = await storedDraft.read();
      if (!draft) continue;
      if (await this.files.exists(draft.path)) this.putDraft(planItemId, draft);
      else await storedDraft.remove();
    }
  }

  /** Replaces the item's draft. After a rejection the file is still at `recording.path`. */
  async saveDraft(planItemId: string, recording: FinishedRecording): Promise<FinishedRecording> {
    const fileName = randomUUID() + getFileExtension(recording.path);
    const draft = {
      ...recording,
      path: `${getDraftDirectory(this.userId)}/${fileName}`,
      levels: resampleLevels(recording.levels, STORED_LEVEL_COUNT),
    };
    await this.removeDraft(planItemId);
    await this.getStoredDraft(planItemId).write(draft);
    await this.files.move(recording.path, draft.path);
    this.putDraft(planItemId, draft);
    return draft;
  }

  /** Never rejects: a draft that cannot be removed is checked again by the next `restore`. */
  async removeDraft(planItemId: string): Promise<void> {
    const drafts = new Map(this.store.getState());
    const draft = drafts.get(planItemId);
    if (!draft) return;
    drafts.delete(planItemId);
    this.store.setState(drafts);
    await this.files
      .delete(draft.path)
      .then(this.getStoredDraft(planItemId).remove)
      .catch(() => undefined);
  }

  private putDraft(planItemId: string, draft: FinishedRecording): void {
    this.store.setState(new Map(this.store.getState()).set(planItemId, draft));
  }

  private getStoredDraft(planItemId: string): StoredValue<FinishedRecording> {
    return createStoredValue({ key: getKeyPrefix(this.userId) + planItemId, version: 1 });
  }
}
