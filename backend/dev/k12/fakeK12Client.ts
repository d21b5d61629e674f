import { setTimeout as delay } from 'node:timers/promises';
import { K12Error, type K12Client, type K12ErrorCode } from '../../src/k12/k12Client.js';
import { isK12UrlAllowed } from '../../src/k12/urlPolicy.js';
import type { Roster } from '../../src/roster/roster.js';

/** The host of a connection's `baseUrl` selects the outcome. Null returns the school. */
const ERROR_CODES_BY_HOST: Record<string, K12ErrorCode | null> = {
  'k12.example': null,
  'slow.k12.example': 'k12Timeout',
  'down.k12.example': 'k12Unreachable',
  'failing.k12.example': 'k12ServerError',
  'unauthorized.k12.example': 'k12Unauthorized',
};

const DEFAULT_SLOW_TIMEOUT_MS = 8_000;
const FIRST_STUDENT_NUMBER = 7001;
const STUDENTS_PER_CLASS = 12;
const CLASSES = [
  { name: '7/A', grade: 7, k12ExternalId: 'class-7a' },
  { name: '7/B', grade: 7, k12ExternalId: 'class-7b' },
  { name: '8/A', grade: 8, k12ExternalId: 'class-8a' },
];
// The list lengths are coprime, so no full name repeats.
const GIVEN_NAMES =
  'Ahmet,Zeynep,Ömer Faruk,Elif,Yusuf,Şeyma,Miraç,İrem,Eymen,Büşra,Çağrı,Hatice Nur,Yiğit'.split(
    ',',
  );
const FAMILY_NAMES = 'Yıldırım,Kaya,Öztürk,Çelik,Şahin,Işık,Aydın,Doğan,Kılıç,Güneş,Ünal'.split(
  ',',
);

function buildFakeRoster(): Roster {
  const students = CLASSES.flatMap(({ name, grade }, classIndex) =>
    Array.from({ length: STUDENTS_PER_CLASS }, (_, offset) => {
      const index = classIndex * STUDENTS_PER_CLASS + offset;
      const studentNumber = String(FIRST_STUDENT_NUMBER + index);
      return {
        className: name,
        grade,
        studentNumber,
        displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
        k12ExternalId: `student-${studentNumber}`,
      };
    }),
  );
  return { classes: structuredClone(CLASSES), students, skippedRows: [] };
}

/** A K12 system that makes no request and accepts any credentials. */
export function createFakeK12Client({
  slowTimeoutMs = DEFAULT_SLOW_TIMEOUT_MS,
}: { slowTimeoutMs?: number } = {}): K12Client {
  const isUrlAllowed = (url: string): boolean =>
    isK12UrlAllowed(url, Object.keys(ERROR_CODES_BY_HOST));

  return {
    isUrlAllowed,
    async fetchRoster({ baseUrl, tokenUrl }, signal) {
      const errorCode = [baseUrl, tokenUrl].every(isUrlAllowed)
        ? ERROR_CODES_BY_HOST[new URL(baseUrl).host]
        : 'k12UrlNotAllowed';
      if (!errorCode) return buildFakeRoster();
      // An abort only ends the delay early: the outcome is a timeout either way.
      if (errorCode === 'k12Timeout')
        await Promise.allSettled([delay(slowTimeoutMs, undefined, { signal })]);
      throw new K12Error(errorCode, `Simulated ${errorCode} for baseUrl ${baseUrl}`);
    },
  };
}
