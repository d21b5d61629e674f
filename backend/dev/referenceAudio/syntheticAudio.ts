import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { PlanItemContent } from '../../src/catalog/planItemContent.js';

type ItemSource = Pick<PlanItemContent, 'prayerKey' | 'surahNumber' | 'firstVerse' | 'lastVerse'>;

export function buildSyntheticAudioPath(fileStem: string): string {
  return fileURLToPath(new URL(`files/${fileStem}.mp3`, import.meta.url));
}

/** Returns the absolute path of the item's mp3 in a synthetic voice, or null if it has none. */
export function findSyntheticAudioPath(item: ItemSource): string | null {
  const audioPath = buildSyntheticAudioPath(
    item.prayerKey ?? `surah-${item.surahNumber}-${item.firstVerse}-${item.lastVerse}`,
  );
  return existsSync(audioPath) ? audioPath : null;
}
