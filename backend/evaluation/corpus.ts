import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { buildPrayerItem } from '../src/catalog/prayers.js';
import { getVerseText } from '../src/catalog/quran.js';

const manifestRowSchema = z.object({
  path: z.string(),
  split: z.enum(['train', 'validation', 'test']),
  speaker: z.string(),
  speaker_kind: z.enum(['professional', 'amateur']),
  surah: z.coerce.number(),
  ayah_start: z.coerce.number(),
  ayah_end: z.coerce.number(),
  seconds: z.coerce.number(),
  label: z.string(),
});

export type Recording = z.infer<typeof manifestRowSchema> & { text: string };

function getRowText(row: z.infer<typeof manifestRowSchema>): string {
  if (row.surah === 0) return buildPrayerItem(row.label.replace('prayer:', '')).text;
  return Array.from({ length: row.ayah_end - row.ayah_start + 1 }, (_, offset) =>
    getVerseText(row.surah, row.ayah_start + offset),
  ).join('\n');
}

/** Reads `manifest.tsv` and adds the text that each recording is expected to hold. */
export function readManifest(corpusDirectory: string): Recording[] {
  const [columns = [], ...rows] = readFileSync(path.join(corpusDirectory, 'manifest.tsv'), 'utf8')
    .trimEnd()
    .split(/\r?\n/u)
    .map((line) => line.split('\t'));
  return rows.map((cells) => {
    const row = manifestRowSchema.parse(
      Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
    );
    return { ...row, text: getRowText(row) };
  });
}

/** Returns each run of at least three recordings in which one speaker reads on through a surah. */
export function groupConsecutiveVerses(recordings: Recording[]): Recording[][] {
  const groups: Recording[][] = [];
  for (const [index, recording] of recordings.entries()) {
    const previous = recordings[index - 1];
    const isContinuation =
      previous?.speaker === recording.speaker &&
      previous.surah === recording.surah &&
      previous.ayah_end + 1 === recording.ayah_start;
    if (isContinuation) groups.at(-1)!.push(recording);
    else groups.push([recording]);
  }
  return groups.filter((group) => group.length >= 3);
}
