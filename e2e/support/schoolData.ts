import { randomUUID } from 'node:crypto';

import type { CallApi, Person, RunDevAction, School } from './fixtures';

/** Adds a registered student to the school's class. */
export function insertClassmate(
  runDevAction: RunDevAction,
  { institutionId, classId }: School,
  displayName: string,
): Promise<School['student']> {
  return runDevAction('insertStudent', { institutionId, classId, displayName });
}

/** `behavior` is a partial analysis result, or the name of a behaviour of the stand-in analyzer. */
export function setAnalyzerBehavior(
  runDevAction: RunDevAction,
  { institutionId }: School,
  behavior: object | 'error' | 'stall' | 'real',
): Promise<void> {
  return runDevAction('setAnalyzerBehavior', { institutionId, behavior });
}

/** Posts `data` with a new client-generated id. */
export function createRecord(
  callApi: CallApi,
  person: Person,
  path: string,
  data: object,
): Promise<{ id: string }> {
  return callApi(person, 'POST', path, { data: { id: randomUUID(), ...data } });
}

export function buildMissedWords(wordIndexes: number[]): object[] {
  return wordIndexes.map((wordIndex) => ({ type: 'missedWord', note: 'wordNotHeard', wordIndex }));
}
