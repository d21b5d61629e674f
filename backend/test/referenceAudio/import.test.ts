import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import decode from 'audio-decode';
import { parseBuffer } from 'music-metadata';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMp3Encoder } from 'wasm-media-encoders';
import { devEnvironment } from '../../dev/environment.js';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { importRecordings } from '../../src/services/referenceAudio/importRecordings.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { getReferenceAudio, uploadReferenceAudio } from './support.js';

const server = await startTestServer();

/** Declares 128 kB, as for a cover picture, and is followed by 1 kB of undeclared padding. */
const ID3V2_TAG = Buffer.concat([Buffer.from('ID3\x03\0\0\0\x08\0\0'), Buffer.alloc(129 * 1024)]);
const ID3V1_TAG = Buffer.from('TAGIhlas'.padEnd(128, '\0'));

/** One second of a tone, tagged at both ends. */
async function createVerseMp3(frequencyHz: number, sampleRate, channels: 1 | 2) {
  const samples = Float32Array.from(
    { length: sampleRate },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
  const encoder = await createMp3Encoder();
  encoder.configure({ channels, sampleRate, outputSampleRate: sampleRate, vbrQuality: 4 });
  const frames = Buffer.from(encoder.encode(Array.from({ length: channels }, () => samples)));
  return Buffer.concat([ID3V2_TAG, frames, encoder.finalize(), ID3V1_TAG]);
}

const IHLAS_FILES = {
  '112001.mp3': await createVerseMp3(400, 44_100, 2),
  '112002.mp3': await createVerseMp3(600, 22_050, 1),
  '112003.MP3': await createVerseMp3(800, 48_000, 2),
  '112/112004.mp3': await createVerseMp3(1000, 11_025, 1),
  '._112001.mp3': Buffer.from('macOS metadata'),
};

async function createDirectory(files: Record<string, Buffer>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rahle-verses-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), bytes);
  }
  return directory;
}

/** Returns the outcome for the school's İhlâs Suresi. */
async function importFiles({ institutionId, planItemId }, files) {
  const options = { institutionId, directory: await createDirectory(files), overwrite: false };
  const outcomes = new Map();
  for await (const { item, outcome } of importRecordings(server.dependencies, options)) {
    outcomes.set(item.id, outcome);
  }
  return outcomes.get(planItemId);
}

async function downloadAudio({ student, planItemId }) {
  return (await server.download(student, `/plan-items/${planItemId}/reference-audio`)).body;
}

/** The frequency in each whole second, to the nearest 100 Hz, from a 0.2 s window. */
async function measureFrequencies(mp3: Buffer) {
  const { channelData, sampleRate } = await decode(mp3);
  const samples = channelData[0]!;
  return Array.from({ length: Math.floor(samples.length / sampleRate) }, (_, second) => {
    const window = samples.subarray((second + 0.6) * sampleRate, (second + 0.8) * sampleRate);
    const periodCount = window.filter(
      (sample, index) => sample >= 0 && window[index - 1]! < 0,
    ).length;
    return Math.round(periodCount / 0.2 / 100) * 100;
  });
}

describe('importing verse files', () => {
  it('joins tagged files of mixed sample rates in order and at their own pitch', async () => {
    const school = await server.createSchool();

    await importFiles(school, IHLAS_FILES);

    expect(await measureFrequencies(await downloadAudio(school))).toEqual([400, 600, 800, 1000]);
  });

  it('starts with the Besmele file if there is one', async () => {
    const school = await server.createSchool();

    await importFiles(school, {
      ...IHLAS_FILES,
      '112000.mp3': await createVerseMp3(200, 32_000, 1),
    });

    expect(await measureFrequencies(await downloadAudio(school))).toEqual([
      200, 400, 600, 800, 1000,
    ]);
  });

  it('writes an mp3 with a constant bit rate', async () => {
    const school = await server.createSchool();

    await importFiles(school, IHLAS_FILES);

    const { format } = await parseBuffer(await downloadAudio(school));
    expect(format).toMatchObject({ codec: 'MPEG 1 Layer 3', codecProfile: 'CBR', bitrate: 96_000 });
  });

  it('queues the alignment', async () => {
    const school = await server.createSchool();

    await importFiles(school, IHLAS_FILES);

    await waitUntil(async () =>
      expect((await getReferenceAudio(server, school)).alignmentStatus).toBe('matched'),
    );
  });

  it('reports missing verses and attaches nothing', async () => {
    const school = await server.createSchool();

    const outcome = await importFiles(school, { '112002.mp3': IHLAS_FILES['112002.mp3'] });

    expect(outcome).toEqual({
      status: 'missing',
      missingVerseKeys: ['112001', '112003', '112004'],
    });
    expect(await getReferenceAudio(server, school)).toBeNull();
  });

  it.each([
    ['112002.mp3 cannot be decoded', { '112002.mp3': Buffer.from('<html>404</html>') }],
    ['longer than 300 s', { '112000.wav': createToneWav(299) }],
  ])('reports "%s"', async (reason, files) => {
    const outcome = await importFiles(await server.createSchool(), { ...IHLAS_FILES, ...files });

    expect(outcome).toEqual({ status: 'failed', reason: expect.stringContaining(reason) });
  });

  it.each([
    ['has no file named like', { 'ihlas.mp3': IHLAS_FILES['112001.mp3'] }],
    ['112001 has two files', { ...IHLAS_FILES, 'other/112001.mp3': IHLAS_FILES['112001.mp3'] }],
  ])('stops with "%s"', async (message, files) => {
    await expect(importFiles(await server.createSchool(), files)).rejects.toThrow(message);
  });

  it("keeps a teacher's recording", async () => {
    const school = await server.createSchool();
    await uploadReferenceAudio(server, school);

    expect(await importFiles(school, IHLAS_FILES)).toEqual({ status: 'kept' });
    expect((await getReferenceAudio(server, school)).file.extension).toBe('wav');
  });

  it('replaces an earlier import', async () => {
    const school = await server.createSchool();
    await importFiles(school, IHLAS_FILES);

    expect(await importFiles(school, IHLAS_FILES)).toEqual({ status: 'imported' });
  });
});

describe('import-reference-audio', () => {
  it("replaces a teacher's recording with --overwrite, from a relative directory", async () => {
    const school = await server.createSchool();
    await uploadReferenceAudio(server, school);
    const { databaseUrl, storageDirectory } = server.dependencies.config;
    const env = {
      ...devEnvironment,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      INIT_CWD: await createDirectory(IHLAS_FILES),
    };

    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        'cli/importReferenceAudio.ts',
        school.institutionCode,
        '.',
        '--overwrite',
      ],
      { env },
    );

    expect(stdout).toContain('Grade 5, İhlâs Suresi: imported');
    expect(stdout).toContain('Grade 5, Kevser Suresi: missing 108001, 108002, 108003');
    expect((await getReferenceAudio(server, school)).file.extension).toBe('mp3');
  });
});
