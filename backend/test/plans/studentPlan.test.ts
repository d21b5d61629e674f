import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /plan', () => {
  it("lists the default plan of the student's grade in order", async () => {
    const { student, planItemIds } = await server.createSchool();

    const { body } = await server.get(student, '/plan');

    expect(body.entries).toMatchObject(
      planItemIds.map((planItemId) => ({ planItemId, status: 'notStarted' })),
    );
  });

  it("shows a parent their child's plan", async () => {
    const { student, parent } = await server.createSchool();

    const { body } = await server.get(parent, `/plan?studentId=${student.studentId}`);

    expect(body.entries).toHaveLength(6);
  });
});

describe('GET /plan-items/{id}', () => {
  it('numbers the words across verses, without the Besmele', async () => {
    const { student, planItemId } = await server.createSchool();

    const { passage } = (await server.get(student, `/plan-items/${planItemId}`)).body;

    expect(passage.besmele).not.toBeNull();
    expect(passage.verses.map((verse) => verse.tokens[0].wordIndex)).toEqual([0, 4, 6, 10]);
  });
});
