import { describe, expect, it } from 'vitest';
import { insertStudent, type Person } from '../../dev/fixtures/people.js';
import { fixClockAt } from '../../dev/fixtures/timeTravel.js';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import type { CallerContext } from '../../src/context.js';
import { runAsCaller } from '../../src/db/transaction.js';
import { composeReason } from '../../src/radar/composeReason.js';
import { deleteOwnAccount } from '../../src/services/accountDeletion/deleteOwnAccount.js';
import { logMood } from '../../src/services/moods/logMood.js';
import { deletePlanItem } from '../../src/services/planEditing/editPlanItem.js';
import { runRadar } from '../../src/services/radar/runRadar.js';
import { writeNextReason } from '../../src/services/radar/writeNextReason.js';
import { MS_PER_DAY } from '../../src/utils/calendar.js';
import { getOperation } from '../access/operations.js';
import { sendRequest } from '../access/sendRequest.js';
import { createRadarFixture, toInstant } from '../radar/radarFixtures.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { waitForBlockedQuery } from './processes.js';

const server = await startTestServer({ config: { processRole: 'api' } });

/** Commits `work` only once `runRival` waits for one of its locks. Returns the rival's result. */
async function commitDuring<Result>(
  runRival: () => Promise<Result>,
  person: Person,
  work: (context: CallerContext) => Promise<unknown>,
): Promise<Result> {
  const { rival } = await server.runAs(person, async (context) => {
    await work(context);
    const rival = runRival();
    await waitForBlockedQuery(server);
    return { rival };
  });
  return rival;
}

describe('a plan item deleted during a request', () => {
  it.each([
    ['recordPracticeSession', 204],
    ['recordCoStudy', 404],
    ['submitRecitation', 404],
    ['recordInClassRecitation', 404],
  ])('%s answers %i', async (operationId, expectedStatus) => {
    const school = await server.createSchool();
    const request = await arrangeSampleRequest(operationId, server.dependencies, school);

    const reply = await commitDuring(
      () => sendRequest(server.url, getOperation(operationId), request),
      school.teacher,
      (context) => deletePlanItem(context, school.planItemId),
    );

    expect(reply.status).toBe(expectedStatus);
  });
});

describe('an account deleted during other work', () => {
  it("leaves no copy of the student's moods in a radar flag", async () => {
    const school = await server.createSchool();
    const { student } = school;
    for (const daysAgo of [1, 2, 3]) {
      const dependencies = fixClockAt(
        server.dependencies,
        new Date(Date.now() - daysAgo * MS_PER_DAY),
      );
      await runAsCaller(dependencies, student, (context) => logMood(context, { mood: 'upset' }));
    }

    await commitDuring(
      () => server.runIn(school, runRadar),
      student,
      (context) => deleteOwnAccount(context, student.password),
    );

    const query = 'select evidence from radar_flags where student_id = $1';
    expect(await server.queryRows(query, [student.studentId])).toEqual([]);
  });

  it("stores no radar reason that was written from the student's figures", async () => {
    const school = await createRadarFixture(server);
    const { classId, institutionId, student } = school;
    const classmate = await server.runIn(school, (context) =>
      insertStudent({ ...context, now: new Date(toInstant(1)) }, { classId }),
    );
    await school.runRadar(toInstant(20));
    const radarReasonGenerator = {
      async generateReason(request) {
        await server.runAs(student, (context) => deleteOwnAccount(context, student.password));
        return composeReason(request);
      },
    };

    await writeNextReason({ ...server.dependencies, radarReasonGenerator }, institutionId);

    const query = `select student_id, reason from radar_alerts
      join radar_flags on alert_id = radar_alerts.id where class_id = $1`;
    expect(await server.queryRows(query, [classId])).toEqual([
      { student_id: classmate.studentId, reason: null },
    ]);
  });

  it('links no child to the deleted parent', async () => {
    const school = await server.createSchool();
    const { parent } = school;
    const request = await arrangeSampleRequest('addChild', server.dependencies, school);

    await commitDuring(
      () => sendRequest(server.url, getOperation('addChild'), request),
      parent,
      (context) => deleteOwnAccount(context, parent.password),
    );

    const query = 'select from parent_links where parent_user_id = $1';
    expect(await server.queryRows(query, [parent.userId])).toEqual([]);
  });
});

describe('a sign-out during a socket handshake', () => {
  it('disconnects the socket', async () => {
    const { student } = await server.createSchool();
    // Ends the session after authentication and before the socket has joined its rooms.
    server.dependencies.socketServer.use((_socket, next) => {
      server
        .queryRows('delete from sessions where id = $1', [student.sessionId])
        .then(() => next(), next);
    });

    const socket = await server.connectSocket(student);

    await waitUntil(() => expect(socket.connected).toBe(false));
  });
});
