import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_INSTITUTION_CODE, seedDemoSchoolOnce } from '../../dev/demo/seedDemoSchool.js';
import { FIXTURE_PASSWORD } from '../../dev/fixtures/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { processRole: 'api' } });
let institutionId;

beforeAll(async () => {
  institutionId = await seedDemoSchoolOnce(server.dependencies.config);
}, 300_000);

describe('the demo school', () => {
  it.each([
    ['zeynep', 'student'],
    ['ayse', 'parent'],
    ['ahmet', 'teacher'],
    ['mehmet', 'admin'],
  ])('signs %s in as a %s', async (username, role) => {
    const login = { institutionCode: DEMO_INSTITUTION_CODE, username, password: FIXTURE_PASSWORD };

    expect((await server.post(null, '/auth/login', login)).body.user.role).toBe(role);
  });

  it.each([
    'recitations where is_pending_review',
    'radar_alerts',
    'challenge_entries where medal is not null',
    'student_badges',
    'co_studies',
    'messages',
  ])('has %s', async (rowSource) => {
    expect(await server.queryRows(`select from ${rowSource} limit 1`)).toHaveLength(1);
  });

  it('is seeded only once', async () => {
    expect(await seedDemoSchoolOnce(server.dependencies.config)).toBe(institutionId);
  });
});
