import { readFile } from 'node:fs/promises';
import { jobs } from '../../src/jobs/index.js';
import {
  insertClass,
  insertParent,
  insertRosterStudent,
  insertStudent,
  insertTeacher,
} from '../fixtures/people.js';
import { createRecitation, type RecitationOptions } from '../fixtures/recitations.js';
import { createSchool, type SchoolOptions } from '../fixtures/school.js';
import type { AnalyzerBehavior } from '../standIns/standInAnalyzer.js';
import { exposeFixture, type DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createSchool: (server, options: SchoolOptions) => createSchool(server.dependencies, options),
  insertClass: exposeFixture(insertClass),
  insertTeacher: exposeFixture(insertTeacher),
  insertStudent: exposeFixture(insertStudent),
  insertRosterStudent: exposeFixture(insertRosterStudent),
  insertParent: exposeFixture(insertParent),

  setAnalyzerBehavior: (server, input: { institutionId: string; behavior: AnalyzerBehavior }) =>
    server.analyzer.setBehavior(input.institutionId, input.behavior),

  releaseAnalyzerStalls: (server, input: { institutionId: string }) =>
    server.analyzer.releaseInstitutionStalls(input.institutionId),

  async createRecitation(server, input: RecitationOptions & { audioPath?: string }) {
    const audio = input.audioPath ? await readFile(input.audioPath) : undefined;
    return createRecitation(server, { ...input, audio });
  },

  runScheduledJob(server, input: { institutionId: string; name: string }) {
    const job = jobs.find(({ name }) => name === input.name);
    if (!job) throw new Error(`No job has the name "${input.name}"`);
    return job.run(server.dependencies, input.institutionId, undefined);
  },
};
