import { describe, expect, it } from 'vitest';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function reciteItems({ student }, planItemIds) {
  const recitationIds = [];
  for (const planItemId of planItemIds) {
    const options = { student, planItemId, analysis: { score: 80 } };
    recitationIds.push(await createRecitation(server, options));
  }
  return recitationIds;
}

describe('GET /recitations', () => {
  it('pages from newest to oldest', async () => {
    const school = await server.createSchool();
    const [first, second, third] = await reciteItems(school, school.planItemIds.slice(0, 3));

    const page = (await server.get(school.student, '/recitations?limit=2')).body;
    const nextPath = `/recitations?limit=2&cursor=${page.nextCursor}`;
    const nextPage = (await server.get(school.student, nextPath)).body;

    expect(page.items).toMatchObject([{ id: third }, { id: second }]);
    expect(nextPage).toMatchObject({ items: [{ id: first }], nextCursor: null });
  });

  it('filters by plan item', async () => {
    const school = await server.createSchool();
    const [expectedId] = await reciteItems(school, school.planItemIds.slice(0, 2));

    const path = `/recitations?planItemId=${school.planItemIds[0]}`;

    expect((await server.get(school.student, path)).body.items).toMatchObject([{ id: expectedId }]);
  });
});
