import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { fromBufferPromise, type Entry } from 'yauzl';
import { BYTES_PER_MEGABYTE, MAX_UNPACKED_BYTES } from '../limits.js';
import { RosterFileError } from '../rosterFileError.js';

const MAX_ENTRY_COUNT = 5_000;

/** File contents by path within the archive. */
export type ZipEntries = Map<string, Buffer>;

async function unpackEntries(bytes: Uint8Array): Promise<ZipEntries> {
  // `validateEntrySizes` aborts an entry as soon as it inflates past its declared size, so the
  // sum of declared sizes is a true bound.
  const zipFile = await fromBufferPromise(Buffer.from(bytes), { validateEntrySizes: true });
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw new RosterFileError('rosterFileTooComplex');

  const entries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);
  if (entries.some((entry) => entry.isEncrypted()))
    throw new RosterFileError('rosterFileEncrypted');
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    throw new RosterFileError('rosterUnpackedTooLarge', {
      limit: MAX_UNPACKED_BYTES / BYTES_PER_MEGABYTE,
    });
  }

  const contents: ZipEntries = new Map();
  for (const entry of entries) {
    if (entry.fileName.endsWith('/')) continue;
    const content = await buffer(await zipFile.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new RosterFileError('rosterFileDamaged');
    contents.set(entry.fileName, content);
  }
  return contents;
}

/** Unpacks an archive, after checking its unpacked size without inflating anything. */
export async function readZipEntries(bytes: Uint8Array): Promise<ZipEntries> {
  try {
    return await unpackEntries(bytes);
  } catch (error) {
    throw error instanceof RosterFileError ? error : new RosterFileError('rosterFileDamaged');
  }
}
