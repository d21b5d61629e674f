import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { insertTeacher } from '../../dev/fixtures/people.js';
import { attachSyntheticAudio } from '../../dev/fixtures/referenceAudio.js';
import { buildSyntheticAudioPath } from '../../dev/referenceAudio/syntheticAudio.js';
import { listFilePaths, uploadRecording, waitForAnalysis } from '../resilience/processes.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { getReferenceAudio, uploadReferenceAudio } from './support.js';

const server = await startTestServer({ config: { logLevel: 'silent' } });

const WORD_TIMINGS = [{ wordIndex: 0, startMs: 100, endMs: 600 }];

async function uploadAndAlign(school, behavior) {
  server.analyzer.setBehavior(school.institutionId, behavior);
  await uploadReferenceAudio(server, school);
  return waitForAlignment(school);
}

function waitForAlignment(school) {
  return waitUntil(async () => {
    const audio = await getReferenceAudio(server, school);
    expect(audio.alignmentStatus).not.toBe('pending');
    return audio;
  });
}

describe('saving reference audio', () => {
  it('serves the uploaded bytes to a student', async () => {
    const school = await server.createSchool();
    const file = createToneWav(5);

    await uploadReferenceAudio(server, school, { file });

    const path = `/plan-items/${school.planItemId}/reference-audio`;
    expect((await server.download(school.student, path)).body.equals(file)).toBe(true);
  });

  it.each([
    ['microphone', 'Ahmet Yıldız'],
    ['file', null],
  ])('with origin %s names the reciter as %s', async (origin, reciterName) => {
    const school = await server.createSchool();

    await uploadReferenceAudio(server, school, { fields: { origin } });

    expect(await getReferenceAudio(server, school)).toMatchObject({ reciterName });
  });

  it('keeps one file after concurrent replacements', async () => {
    const school = await server.createSchool();

    const responses = await Promise.all([1, 2, 3].map(() => uploadReferenceAudio(server, school)));

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204]);
    expect(listFilePaths(server, school)).toHaveLength(1);
  });

  it.each([
    ['audioTooShort', createToneWav(2)],
    ['audioTooLong', createToneWav(302)],
    ['audioFormatUnsupported', Buffer.from('not audio')],
  ])('answers %s and keeps the previous recording', async (code, file) => {
    const school = await server.createSchool();
    await uploadReferenceAudio(server, school);

    expect((await uploadReferenceAudio(server, school, { file })).body.code).toBe(code);
    expect(await getReferenceAudio(server, school)).toMatchObject({ durationMs: 4000 });
  });

  it('is refused to a teacher outside the grade', async () => {
    const school = await server.createSchool();
    const teacher = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [] }),
    );

    expect((await uploadReferenceAudio(server, { ...school, teacher })).status).toBe(404);
  });

  it.each([
    ['the audio', '/reference-audio'],
    ['the item', ''],
  ])('deletes the file with %s', async (_name, pathSuffix) => {
    const school = await server.createSchool();
    await uploadReferenceAudio(server, school);

    await server.delete(school.teacher, `/plan-items/${school.planItemId}${pathSuffix}`);

    expect(listFilePaths(server, school)).toEqual([]);
  });
});

describe('the alignment job', () => {
  it('gives a matching recording its word timings', async () => {
    const audio = await uploadAndAlign(await server.createSchool(), {
      score: 70,
      wordTimings: WORD_TIMINGS,
    });

    expect(audio).toMatchObject({ alignmentStatus: 'matched', wordTimings: WORD_TIMINGS });
  });

  it.each([
    ['mismatched', { score: 69, wordTimings: WORD_TIMINGS }],
    ['mismatched', { failureReason: 'noSpeech' }],
    ['failed', { failureReason: 'unreadableAudio' }],
    ['failed', 'error'],
  ])('ends as %s, without timings, after %j', async (alignmentStatus, behavior) => {
    const audio = await uploadAndAlign(await server.createSchool(), behavior);

    expect(audio).toMatchObject({ alignmentStatus, wordTimings: [] });
  });

  it.each([
    ['surah-112-1-4', 'matched'],
    ['surah-108-1-3', 'mismatched'],
  ])('with the real analyzer, marks %s for İhlâs as %s', async (fileStem, expectedStatus) => {
    const school = await server.createSchool();
    server.analyzer.setBehavior(school.institutionId, 'real');
    const file = await readFile(buildSyntheticAudioPath(fileStem));

    await uploadReferenceAudio(server, school, { file });

    expect((await waitForAlignment(school)).alignmentStatus).toBe(expectedStatus);
  });

  it('shows the teacher the words that were not heard', async () => {
    const school = await server.createSchool();
    const missedWord = { type: 'missedWord', wordIndex: 3, note: 'wordNotHeard' };
    const styleNote = { type: 'style', wordIndex: null, note: 'tempoSlow' };

    await uploadAndAlign(school, { score: 88, errors: [missedWord, styleNote] });

    const path = `/classes/${school.classId}/plan-items/${school.planItemId}`;
    expect((await server.get(school.teacher, path)).body.missedWords).toEqual([missedWord]);
  });

  it('runs again when the teacher asks', async () => {
    const school = await server.createSchool();
    await uploadAndAlign(school, 'error');
    server.analyzer.setBehavior(school.institutionId, { score: 95 });

    await server.post(school.teacher, `/plan-items/${school.planItemId}/reference-audio/alignment`);

    expect((await waitForAlignment(school)).alignmentStatus).toBe('matched');
  });

  it.each([
    ['runs again for a new text', { lastVerse: 2 }, 'mismatched'],
    ['does not run again for a new title', { title: 'Kul hüvallâh' }, 'matched'],
  ])('%s', async (_name, changes, expectedStatus) => {
    const school = await server.createSchool();
    await uploadAndAlign(school, { score: 95 });
    server.analyzer.setBehavior(school.institutionId, { score: 20 });
    const source = { type: 'quran', surahNumber: 112, firstVerse: 1, lastVerse: 4, ...changes };

    await server.put(school.teacher, `/plan-items/${school.planItemId}`, { source });

    expect((await waitForAlignment(school)).alignmentStatus).toBe(expectedStatus);
  });

  it("does not delay a child's analysis while many alignments stall", async () => {
    const importingSchool = await server.createSchool();
    const school = await server.createSchool();
    server.analyzer.setBehavior(importingSchool.institutionId, 'stall');
    onTestFinished(() => server.analyzer.releaseStalls());
    await server.runIn(importingSchool, (context) => attachSyntheticAudio(context));

    const { id } = (await uploadRecording(server, school)).body;

    expect((await waitForAnalysis(server, school, id)).aiScore).toBe(85);
  });
});
