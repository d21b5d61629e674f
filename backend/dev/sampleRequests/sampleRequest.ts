import { randomUUID } from 'node:crypto';
import type { CallerContext, Dependencies } from '../../src/context.js';
import type { Person } from '../fixtures/people.js';
import type { School } from '../fixtures/school.js';

/** The free text of every sample: mood notes, messages, comments and titles. */
export const SAMPLE_TEXT = 'Bugün kardeşimle birlikte çalıştık';

export interface SampleRequest {
  /** Undefined for a public operation. */
  caller?: Person;
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** The JSON body, the text fields of an upload or the payload of a socket event. */
  body?: Record<string, unknown>;
  /** The multipart part named `file`. */
  file?: { name: string; bytes: Buffer };
}

export interface SampleSchool extends School {
  dependencies: Dependencies;
  runAs: <Result>(
    person: Person,
    work: (context: CallerContext) => Promise<Result>,
  ) => Promise<Result>;
}

/** By operationId or socket event name. */
export type SampleBuilders = Record<
  string,
  (school: SampleSchool) => SampleRequest | Promise<SampleRequest>
>;

export function createUniqueName(): string {
  return `ornek.${randomUUID().slice(0, 8)}`;
}
