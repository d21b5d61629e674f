import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { PlanItem } from '../planEditing/planAccess.js';
import { buildPassage } from '../plans/passage.js';

/** Three digits for the surah and three for the verse. Verse 000 is the surah's Besmele. */
const VERSE_FILE_NAME = /^(\d{6})\.(?:mp3|m4a|wav)$/i;

/** File paths by verse key, such as `112001`. */
export type VerseFileIndex = ReadonlyMap<string, string>;

function formatVerseKey(surahNumber: number, verseNumber: number): string {
  return [surahNumber, verseNumber].map((number) => String(number).padStart(3, '0')).join('');
}

/** @throws if `directory` and its subdirectories hold no verse file, or two for one verse. */
export async function indexVerseFiles(directory: string): Promise<VerseFileIndex> {
  const index = new Map<string, string>();
  for (const relativePath of await readdir(directory, { recursive: true })) {
    const verseKey = VERSE_FILE_NAME.exec(path.basename(relativePath))?.[1];
    if (!verseKey) continue;
    const filePath = path.join(directory, relativePath);
    if (index.has(verseKey)) {
      throw new Error(`Verse ${verseKey} has two files: ${index.get(verseKey)} and ${filePath}`);
    }
    index.set(verseKey, filePath);
  }
  if (index.size === 0) throw new Error(`${directory} has no file named like 112001.mp3`);
  return index;
}

/** The item's files in reading order, and the verses without one. Null for a prayer. */
export function findItemFiles(
  index: VerseFileIndex,
  item: PlanItem,
): { filePaths: string[]; missingVerseKeys: string[] } | null {
  const { surahNumber, firstVerse, lastVerse } = item;
  if (surahNumber === null || firstVerse === null || lastVerse === null) return null;

  const verseKeys = Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) =>
    formatVerseKey(surahNumber, firstVerse + offset),
  );
  // The Besmele file is optional, because many collections include it in verse 1.
  const besmeleKeys = buildPassage(item).besmele ? [formatVerseKey(surahNumber, 0)] : [];
  return {
    filePaths: [...besmeleKeys, ...verseKeys].flatMap((verseKey) => index.get(verseKey) ?? []),
    missingVerseKeys: verseKeys.filter((verseKey) => !index.has(verseKey)),
  };
}
