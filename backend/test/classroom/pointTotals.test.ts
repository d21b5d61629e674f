import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { startTestServer } from '../support/testServer.js';

const PASSING_GRADE = 70;
const server = await startTestServer();

const scoreArbitrary = fc.constantFrom(0, 69, 70, 100);
const operationArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('recite'),
      itemIndex: fc.nat(1),
      aiScore: fc.option(scoreArbitrary),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('grade'),
      index: fc.nat(),
      teacherGrade: scoreArbitrary,
      passOverride: fc.constantFrom(null, null, true, false),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('deposit'), points: fc.integer({ min: 1, max: 10 }) }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('void', 'retry'), index: fc.nat() }) },
);

/** The rules of the points, written without any of the server's code. */
function computeExpectedPoints({ attempts, deposits }) {
  const passedAttempts = attempts.filter(
    ({ passOverride, teacherGrade, aiScore }) =>
      passOverride ?? (teacherGrade ?? aiScore ?? -1) >= PASSING_GRADE,
  );
  const passedItemCount = new Set(passedAttempts.map((attempt) => attempt.itemIndex)).size;
  const gradedCount = attempts.filter((attempt) => attempt.teacherGrade !== undefined).length;
  const depositPoints = deposits.reduce(
    (sum, { isVoided, points }) => sum + (isVoided ? 0 : points),
    0,
  );
  return 20 * passedItemCount + 5 * gradedCount + depositPoints;
}

/** Applies each operation to both the server and `model`. A retry repeats any earlier request. */
function createOperationHandlers({ teacher, student, planItemIds }, model) {
  const sentRequests = [];
  const pickElement = (elements, index) => elements[index % elements.length];

  function sendRepeatably(sendRequest) {
    sentRequests.push(sendRequest);
    return sendRequest();
  }

  return {
    async recite({ itemIndex, aiScore }) {
      const analysis = aiScore === null ? 'error' : { score: aiScore };
      const id = await createRecitation(server, {
        student,
        planItemId: planItemIds[itemIndex],
        analysis,
      });
      model.attempts.push({ id, itemIndex, aiScore });
      const upload = { file: createToneWav(4), fields: { id, planItemId: planItemIds[itemIndex] } };
      sentRequests.push(() => server.upload(student, '/recitations', upload));
    },
    async grade({ index, teacherGrade, passOverride }) {
      const attempt = pickElement(model.attempts, index);
      if (!attempt) return;
      await sendRepeatably(() => {
        Object.assign(attempt, { teacherGrade, passOverride });
        return server.patch(teacher, `/recitations/${attempt.id}/grade`, {
          teacherGrade,
          passOverride,
        });
      });
    },
    async deposit({ points }) {
      const deposit = {
        id: randomUUID(),
        studentIds: [student.studentId],
        virtue: 'respect',
        points,
      };
      const { body } = await sendRepeatably(() => server.post(teacher, '/deposits', deposit));
      model.deposits.push({ id: body.deposits[0].id, points });
    },
    async void({ index }) {
      const deposit = pickElement(model.deposits, index);
      if (!deposit) return;
      deposit.isVoided = true;
      await sendRepeatably(() => server.delete(teacher, `/deposits/${deposit.id}`));
    },
    retry: ({ index }) => pickElement(sentRequests, index)?.(),
  };
}

it("keeps points at the rules' sum through any order of grades, regrades, retries, deposits and voids", async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 12, maxLength: 20 });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const school = await server.createSchool({ passingGrade: PASSING_GRADE });
    const model = { attempts: [], deposits: [] };
    const handlers = createOperationHandlers(school, model);

    for (const operation of operations) {
      await handlers[operation.type](operation);

      const { body } = await server.get(school.teacher, '/students');
      expect(body.items[0].points).toBe(computeExpectedPoints(model));
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 15 });
}, 180_000);
