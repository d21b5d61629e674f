import { parseFile, type IFormat } from 'music-metadata';

// A header can state any duration, so these functions count the frames that the file holds.

/** Room for cover art and frame tables. It bounds the work that a crafted file causes. */
const MAX_METADATA_BYTE_COUNT = 4 * 1024 * 1024;

/** The metadata parser reads from disk once per chunk or box, however small it is. */
const MAX_CHUNK_COUNT = 20_000;

const MP3_HEADER_BYTE_COUNT = 4;
const ID3_HEADER_BYTE_COUNT = 10;
const MPEG1_KILOBIT_RATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KILOBIT_RATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Layer 3, by the second header byte without its protection bit: MPEG 1, 2 and 2.5. */
const MP3_VERSIONS: Record<
  number,
  { kilobitRates: number[]; sampleRates: number[]; sampleCount: number }
> = {
  0xfa: {
    kilobitRates: MPEG1_KILOBIT_RATES,
    sampleRates: [44100, 48000, 32000],
    sampleCount: 1152,
  },
  0xf2: { kilobitRates: MPEG2_KILOBIT_RATES, sampleRates: [22050, 24000, 16000], sampleCount: 576 },
  0xe2: { kilobitRates: MPEG2_KILOBIT_RATES, sampleRates: [11025, 12000, 8000], sampleCount: 576 },
};

/** A RIFF chunk and an MP4 box both begin with a four-letter type and a 32-bit size. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const RIFF_HEADER_BYTE_COUNT = 12;

const AAC_SAMPLES_PER_FRAME = 1024;
/** A file omits a sample rate that does not fit its 16-bit field. */
const MAX_AAC_SAMPLE_RATE = 96_000;
const MP4_CONTAINER_TYPE = /^(moov|trak|tref|mdia|minf|stbl|udta|meta|ilst|moof|traf)$/;
const MP4_FRAME_TABLES = [
  { boxTypes: ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsz'], countOffset: 8 },
  { boxTypes: ['moof', 'traf', 'trun'], countOffset: 4 },
];

interface Measurement {
  format: IFormat;
  seconds: number;
}

/** It rejects a truncated m4a. */
async function readFormat(filePath: string): Promise<IFormat> {
  return (await parseFile(filePath, { skipCovers: true })).format;
}

function readMp3Frame(
  bytes: Buffer,
  offset: number,
): { byteCount: number; seconds: number } | null {
  const version = bytes[offset] === 0xff && MP3_VERSIONS[bytes.readUInt8(offset + 1) & 0xfe];
  if (!version) return null;

  const flags = bytes.readUInt8(offset + 2);
  const kilobitRate = version.kilobitRates[flags >> 4];
  const sampleRate = version.sampleRates[(flags >> 2) & 0b11];
  if (!kilobitRate || !sampleRate) return null;

  const paddingByteCount = (flags >> 1) & 1;
  const bitCount = (version.sampleCount * kilobitRate * 1000) / sampleRate;
  return {
    byteCount: Math.floor(bitCount / 8) + paddingByteCount,
    seconds: version.sampleCount / sampleRate,
  };
}

/** The tag's size is stored in four bytes of seven bits each. */
function readId3TagByteCount(bytes: Buffer): number {
  if (bytes.toString('latin1', 0, 3) !== 'ID3') return 0;
  return ID3_HEADER_BYTE_COUNT + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
}

function checkMetadataSize(metadataByteCount: number): void {
  if (metadataByteCount > MAX_METADATA_BYTE_COUNT) {
    throw new RangeError(`The file has more than ${MAX_METADATA_BYTE_COUNT} bytes of metadata`);
  }
}

function checkChunkCount(chunkCount: number): void {
  if (chunkCount > MAX_CHUNK_COUNT) {
    throw new RangeError(`The file has more than ${MAX_CHUNK_COUNT} chunks`);
  }
}

async function measureMp3(bytes: Buffer, filePath: string): Promise<Measurement> {
  let seconds = 0;
  let offset = readId3TagByteCount(bytes);
  let metadataByteCount = offset;
  checkMetadataSize(metadataByteCount);
  while (offset + MP3_HEADER_BYTE_COUNT <= bytes.length) {
    const frame = readMp3Frame(bytes, offset);
    if (frame) seconds += frame.seconds;
    else checkMetadataSize(++metadataByteCount);
    offset += frame?.byteCount ?? 1;
  }
  return { seconds, format: await readFormat(filePath) };
}

/** Every byte outside a well-formed metadata chunk counts as samples. */
async function measureWav(bytes: Buffer, filePath: string): Promise<Measurement> {
  let offset = RIFF_HEADER_BYTE_COUNT;
  let metadataByteCount = offset;
  let chunkCount = 0;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const type = bytes.toString('latin1', offset, offset + 4);
    const size = bytes.readUInt32LE(offset + 4);
    const endOffset = offset + CHUNK_HEADER_BYTE_COUNT + size;
    if (!/^[\w ]{4}$/.test(type) || endOffset > bytes.length) break;

    metadataByteCount += CHUNK_HEADER_BYTE_COUNT + (type === 'data' ? 0 : size);
    checkMetadataSize(metadataByteCount);
    checkChunkCount(++chunkCount);
    offset = endOffset + (size % 2);
  }

  const format = await readFormat(filePath);
  const { sampleRate = 0, numberOfChannels = 0, bitsPerSample = 0 } = format;
  const bytesPerSecond = (sampleRate * numberOfChannels * bitsPerSample) / 8;
  return { format, seconds: (bytes.length - metadataByteCount) / bytesPerSecond };
}

function listMp4Boxes(bytes: Buffer): { type: string; content: Buffer }[] {
  const boxes = [];
  let offset = 0;
  let metadataByteCount = 0;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const type = bytes.toString('latin1', offset + 4, offset + 8);
    // Size 1 announces a 64-bit size after the type, and size 0 extends to the end.
    const isLarge = bytes.readUInt32BE(offset) === 1;
    const size = isLarge ? Number(bytes.readBigUInt64BE(offset + 8)) : bytes.readUInt32BE(offset);
    const endOffset = size < CHUNK_HEADER_BYTE_COUNT ? bytes.length : offset + size;
    const contentOffset = offset + CHUNK_HEADER_BYTE_COUNT * (isLarge ? 2 : 1);

    metadataByteCount +=
      (type === 'mdat' ? contentOffset : Math.min(endOffset, bytes.length)) - offset;
    checkMetadataSize(metadataByteCount);
    boxes.push({ type, content: bytes.subarray(contentOffset, endOffset) });
    checkChunkCount(boxes.length);
    offset = endOffset;
  }
  return boxes;
}

/** The contents of every box that the list of nested box types leads to. */
function findMp4Boxes(bytes: Buffer, [expectedType, ...nestedTypes]: string[]): Buffer[] {
  if (!expectedType) return [bytes];
  return listMp4Boxes(bytes)
    .filter(({ type }) => type === expectedType)
    .flatMap(({ content }) => findMp4Boxes(content, nestedTypes));
}

function countMp4Boxes(bytes: Buffer, parentType = ''): number {
  // Except in QuickTime files, four bytes of version and flags precede the children of `meta`.
  const hasVersion = parentType === 'meta' && bytes.toString('latin1', 4, 8) !== 'hdlr';
  let boxCount = 0;
  for (const { type, content } of listMp4Boxes(bytes.subarray(hasVersion ? 4 : 0))) {
    const isContainer = MP4_CONTAINER_TYPE.test(type) || parentType === 'ilst';
    boxCount += 1 + (isContainer ? countMp4Boxes(content, type) : 0);
  }
  return boxCount;
}

async function measureM4a(bytes: Buffer, filePath: string): Promise<Measurement> {
  checkChunkCount(countMp4Boxes(bytes));
  const frameCount = MP4_FRAME_TABLES.flatMap(({ boxTypes, countOffset }) =>
    findMp4Boxes(bytes, boxTypes).map((table) => table.readUInt32BE(countOffset)),
  ).reduce((sum, count) => sum + count, 0);

  const format = await readFormat(filePath);
  const { duration = 0, sampleRate = MAX_AAC_SAMPLE_RATE } = format;
  // The header only selects within this range: an HE-AAC frame decodes to twice as many samples.
  const minSeconds = (frameCount * AAC_SAMPLES_PER_FRAME) / sampleRate;
  return { format, seconds: Math.min(Math.max(duration, minSeconds), 2 * minSeconds) };
}

/** For a corrupt file it rejects, or `seconds` is not finite. `bytes` is the file's content. */
export function measureAudio(
  extension: 'm4a' | 'mp3' | 'wav',
  bytes: Buffer,
  filePath: string,
): Promise<Measurement> {
  return { m4a: measureM4a, mp3: measureMp3, wav: measureWav }[extension](bytes, filePath);
}
