const HEADER_SIZE = 8;
/** The `size` field's values for a box that runs to the end, and for one with a 64-bit size. */
const OPEN_SIZE = 0;
const LARGE_SIZE = 1;
const SAMPLE_TABLE_PATH = ['trak', 'mdia', 'minf', 'stbl'];
/** The header, the version and flags, and the entry count. */
const FIRST_CHUNK_OFFSET_POSITION = 16;

function splitBoxes(bytes: Buffer): Buffer[] {
  const boxes: Buffer[] = [];
  for (let start = 0; start + HEADER_SIZE <= bytes.length;) {
    let size = bytes.readUInt32BE(start);
    if (size === OPEN_SIZE) size = bytes.length - start;
    else if (size === LARGE_SIZE) size = Number(bytes.readBigUInt64BE(start + HEADER_SIZE));
    if (size < HEADER_SIZE) throw new RangeError(`MP4 box at byte ${start} has size ${size}`);
    boxes.push(bytes.subarray(start, start + size));
    start += size;
  }
  return boxes;
}

function getBoxType(box: Buffer): string {
  return box.toString('latin1', 4, HEADER_SIZE);
}

function findBoxes(parent: Buffer, [type, ...remainingPath]: string[]): Buffer[] {
  if (type === undefined) return [parent];
  return splitBoxes(parent.subarray(HEADER_SIZE))
    .filter((box) => getBoxType(box) === type)
    .flatMap((box) => findBoxes(box, remainingPath));
}

/**
 * Returns the top-level boxes of an MP4 with the index (`moov`) before the audio, and updates its
 * offsets in `file`. Phones write the index last, and the decoder then emits the whole recording
 * at once, which for 300 s takes over 400 MB and cannot be stopped at a limit.
 */
export function moveMp4IndexFirst(file: Buffer): Buffer[] {
  const boxes = splitBoxes(file);
  const types = boxes.map(getBoxType);
  const movieIndex = types.indexOf('moov');
  const dataIndex = types.indexOf('mdat');
  if (dataIndex === -1 || movieIndex < types.lastIndexOf('mdat')) return boxes;

  const movie = boxes[movieIndex]!;
  for (const [type, entrySize] of [
    ['stco', 4],
    ['co64', 8],
  ] as const) {
    for (const table of findBoxes(movie, [...SAMPLE_TABLE_PATH, type])) {
      // In a file under 4 GB, an offset fits the last four bytes of its entry.
      for (
        let end = FIRST_CHUNK_OFFSET_POSITION + entrySize;
        end <= table.length;
        end += entrySize
      ) {
        table.writeUInt32BE(table.readUInt32BE(end - 4) + movie.length, end - 4);
      }
    }
  }
  return boxes.toSpliced(movieIndex, 1).toSpliced(dataIndex, 0, movie);
}
