import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { zipSync } from 'fflate';
import type { Dependencies } from '../../src/context.js';
import { runAsCaller } from '../../src/db/transaction.js';
import type { ErrorResponse } from '../../src/errors/apiError.js';
import { openDirectThread } from '../../src/services/messages/openThreads.js';
import { appendMessages } from '../../src/services/messages/storeMessages.js';
import { createToneWav } from '../fixtures/audio.js';
import { createMisstatedMp3, createMisstatedWav } from '../fixtures/misstatedAudio.js';
import type { School } from '../fixtures/school.js';
import {
  encodeJson,
  encodeUpload,
  toChunkedRequest,
  type EncodedRequest,
} from './encodedRequest.js';
import { SAMPLE_TEXT } from './sampleRequest.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface LimitCase {
  name: string;
  refusal: Omit<ErrorResponse, 'message'>;
  arrangeRequest: (
    school: School,
    dependencies: Dependencies,
  ) => EncodedRequest | Promise<EncodedRequest>;
}

function encodeRecitation({ student, planItemId }: School, bytes: Uint8Array) {
  const fields = { id: randomUUID(), planItemId };
  return encodeUpload({ method: 'POST', path: '/recitations', caller: student, fields }, bytes);
}

function encodeReferenceAudio({ teacher, planItemId }: School, bytes: Uint8Array) {
  const path = `/plan-items/${planItemId}/reference-audio`;
  return encodeUpload({ method: 'PUT', path, caller: teacher }, bytes);
}

function encodeMaterial({ teacher }: School, bytes: Uint8Array) {
  const path = `/materials/${randomUUID()}/file`;
  const fields = { category: 'ethics', title: SAMPLE_TEXT };
  return encodeUpload({ method: 'PUT', path, caller: teacher, fields }, bytes);
}

function encodeRoster({ admin }: School, bytes: Uint8Array) {
  return encodeUpload({ method: 'POST', path: '/roster-imports', caller: admin }, bytes);
}

function encodeAnnouncement({ teacher, classId }: School, body: string) {
  return encodeJson(teacher, '/announcements', {
    clientId: randomUUID(),
    classIds: [classId],
    body,
  });
}

function encodeMessage({ teacher }: School, threadId: string, body: string) {
  return encodeJson(teacher, `/threads/${threadId}/messages`, { clientId: randomUUID(), body });
}

function createOversizedFile(maxMegabytes: number): Buffer {
  return Buffer.alloc(maxMegabytes * BYTES_PER_MEGABYTE + 1);
}

function createRosterCsv(studentCount: number): Buffer {
  const rows = Array.from({ length: studentCount }, (_, index) => `${1000 + index};ELİF KAYA;5/A`);
  return Buffer.from(['Öğrenci No;Adı Soyadı;Sınıfı', ...rows].join('\r\n'));
}

/** Returns the id of a thread with `messageCount` new messages from the teacher. */
function insertThread(
  dependencies: Dependencies,
  { teacher, student }: School,
  messageCount: number,
) {
  return runAsCaller(dependencies, teacher, async (context) => {
    const { threadId } = await openDirectThread(context, student);
    for (let index = 0; index < messageCount; index++) {
      await appendMessages(context, [threadId], { clientId: randomUUID(), body: SAMPLE_TEXT });
    }
    return threadId;
  });
}

function insertUploads(
  dependencies: Dependencies,
  { student, planItemId }: School,
  uploadCount: number,
) {
  return runAsCaller(dependencies, student, ({ db, now }) =>
    db.execute(sql`
      with files as (
        insert into stored_files (extension, byte_count)
        select 'wav', 1 from generate_series(1, ${uploadCount}) returning id
      )
      insert into recitations (student_id, plan_item_id, attempt_number, file_id, status, created_at)
      select ${student.studentId}, ${planItemId}, row_number() over (), id, 'analysisFailed', ${now}
      from files`),
  );
}

const AUDIO_TOO_SHORT = { code: 'audioTooShort', details: { minSeconds: 3 } } as const;
const AUDIO_TOO_LONG = { code: 'audioTooLong', details: { maxSeconds: 300 } } as const;
const AUDIO_TOO_LARGE = { code: 'fileTooLarge', details: { maxMegabytes: 60 } } as const;
const MESSAGE_TOO_LONG = { code: 'messageTooLong', details: { limit: 4000 } } as const;
const TOO_MANY_MESSAGES = { code: 'rateLimited', details: { maxMessagesPerMinute: 60 } } as const;
const BODY_TOO_LARGE = { code: 'bodyTooLarge', details: { maxKilobytes: 256 } } as const;

/** One request just past each limit of the product. Each needs a school of its own. */
export const limitCases: LimitCase[] = [
  {
    name: 'a recitation of 2.9 s',
    refusal: AUDIO_TOO_SHORT,
    arrangeRequest: (school) => encodeRecitation(school, createToneWav(2.9)),
  },
  {
    name: 'a recitation of 301 s',
    refusal: AUDIO_TOO_LONG,
    arrangeRequest: (school) => encodeRecitation(school, createToneWav(301)),
  },
  {
    name: 'a wav of 301 s whose header states 10 s',
    refusal: AUDIO_TOO_LONG,
    arrangeRequest: (school) =>
      encodeRecitation(school, createMisstatedWav({ actualSeconds: 301, statedSeconds: 10 })),
  },
  {
    name: 'an mp3 of an hour whose header states 10 s',
    refusal: AUDIO_TOO_LONG,
    arrangeRequest: (school) =>
      encodeRecitation(school, createMisstatedMp3({ actualSeconds: 3600, statedSeconds: 10 })),
  },
  {
    name: 'an mp3 of 1 s whose header states 10 s',
    refusal: AUDIO_TOO_SHORT,
    arrangeRequest: (school) =>
      encodeRecitation(school, createMisstatedMp3({ actualSeconds: 1, statedSeconds: 10 })),
  },
  {
    name: 'a recitation over 60 MB',
    refusal: AUDIO_TOO_LARGE,
    arrangeRequest: (school) => encodeRecitation(school, createOversizedFile(60)),
  },
  {
    name: 'a chunked recitation of 80 MB',
    refusal: AUDIO_TOO_LARGE,
    arrangeRequest: async (school) =>
      toChunkedRequest(await encodeRecitation(school, createOversizedFile(80))),
  },
  {
    name: 'reference audio of 2.9 s',
    refusal: AUDIO_TOO_SHORT,
    arrangeRequest: (school) => encodeReferenceAudio(school, createToneWav(2.9)),
  },
  {
    name: 'reference audio of 301 s',
    refusal: AUDIO_TOO_LONG,
    arrangeRequest: (school) => encodeReferenceAudio(school, createToneWav(301)),
  },
  {
    name: 'reference audio of 61 MB',
    refusal: AUDIO_TOO_LARGE,
    arrangeRequest: (school) => encodeReferenceAudio(school, createOversizedFile(61)),
  },
  {
    name: 'a material over 50 MB',
    refusal: { code: 'fileTooLarge', details: { maxMegabytes: 50 } },
    arrangeRequest: (school) => encodeMaterial(school, createOversizedFile(50)),
  },
  {
    name: 'a material that is neither PDF nor audio',
    refusal: { code: 'materialFormatUnsupported' },
    arrangeRequest: (school) => encodeMaterial(school, Buffer.from(SAMPLE_TEXT)),
  },
  {
    name: 'a roster over 20 MB',
    refusal: { code: 'fileTooLarge', details: { maxMegabytes: 20 } },
    arrangeRequest: (school) => encodeRoster(school, createOversizedFile(20)),
  },
  {
    name: 'a roster that unpacks to over 200 MB',
    refusal: { code: 'rosterUnpackedTooLarge', details: { limit: 200 } },
    arrangeRequest: (school) =>
      encodeRoster(school, zipSync({ 'users.csv': createOversizedFile(200) }, { level: 1 })),
  },
  {
    name: 'a roster of 20,001 students',
    refusal: { code: 'rosterTooManyStudents', details: { limit: 20_000 } },
    arrangeRequest: (school) => encodeRoster(school, createRosterCsv(20_001)),
  },
  {
    name: 'a message of 4,001 characters',
    refusal: MESSAGE_TOO_LONG,
    arrangeRequest: async (school, dependencies) =>
      encodeMessage(school, await insertThread(dependencies, school, 0), 'ğ'.repeat(4001)),
  },
  {
    name: 'an announcement of 4,001 characters',
    refusal: MESSAGE_TOO_LONG,
    arrangeRequest: (school) => encodeAnnouncement(school, 'ğ'.repeat(4001)),
  },
  {
    name: 'the 61st message of a minute',
    refusal: TOO_MANY_MESSAGES,
    arrangeRequest: async (school, dependencies) =>
      encodeMessage(school, await insertThread(dependencies, school, 60), SAMPLE_TEXT),
  },
  {
    name: 'an announcement after 60 messages in a minute',
    refusal: TOO_MANY_MESSAGES,
    async arrangeRequest(school: School, dependencies: Dependencies): Promise<EncodedRequest> {
      await insertThread(dependencies, school, 60);
      return encodeAnnouncement(school, SAMPLE_TEXT);
    },
  },
  {
    name: 'the 201st recitation of a day',
    refusal: { code: 'dailyUploadLimitReached', details: { maxCount: 200 } },
    async arrangeRequest(school: School, dependencies: Dependencies): Promise<EncodedRequest> {
      await insertUploads(dependencies, school, 200);
      return encodeRecitation(school, createToneWav(4));
    },
  },
  {
    name: 'a JSON body over 256 kB',
    refusal: BODY_TOO_LARGE,
    arrangeRequest: (school) => encodeAnnouncement(school, 'a'.repeat(256 * 1024)),
  },
  {
    name: 'a chunked JSON body of 10 MB',
    refusal: BODY_TOO_LARGE,
    arrangeRequest: (school) =>
      toChunkedRequest(encodeAnnouncement(school, 'a'.repeat(10 * BYTES_PER_MEGABYTE))),
  },
  {
    name: 'a page of 201 rows',
    refusal: { code: 'pageTooLarge', details: { limit: 200 } },
    arrangeRequest: ({ student }) => encodeJson(student, '/recitations?limit=201'),
  },
];
