import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass } from '../../dev/fixtures/people.js';
import { emitToUsers } from '../../src/realtime/emit.js';
import { routes } from '../../src/routes/index.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createJourneyRequests, type JourneyRequests } from './journeyRequests.js';

const server = await startTestServer();
let school;
let api: JourneyRequests;

beforeEach(async () => {
  server.clock.setTime('2027-01-13T12:00:00+03:00');
  school = await server.createSchool();
  api = createJourneyRequests(server, school);
});

const getPointTotal = async () => (await api.getShowcase()).rankProgress.points;
const listParentMoods = async () => (await api.getChildOverview()).moodHistory.entries;
const listPointEntries = async (person) => (await api.getStudentResource(person, 'points')).items;

function setMoodVisibility(isVisible: boolean) {
  const query = 'update classes set mood_visible_to_parents = $1 where id = $2';
  return server.queryRows(query, [isVisible, school.classId]);
}

describe('POST /moods', () => {
  it.each(['great', 'good', 'okay', 'sad', 'upset'])('pays 1 point for "%s"', async (mood) => {
    await api.logMood(mood);

    expect(await getPointTotal()).toBe(1);
  });

  it('edits the entry at 23:59 Istanbul time without paying again', async () => {
    await api.logMood('sad', { note: 'Yorgunum' });
    server.clock.setTime('2027-01-13T23:59:00+03:00');

    await api.logMood('good');

    expect(await api.getShowcase()).toMatchObject({
      todayMood: { date: '2027-01-13', mood: 'good', note: null },
      rankProgress: { points: 1 },
    });
  });

  it('starts a new entry at 00:01 Istanbul time', async () => {
    server.clock.setTime('2027-01-13T23:59:00+03:00');
    await api.logMood('sad');
    server.clock.setTime('2027-01-14T00:01:00+03:00');

    await api.logMood('good');

    expect(await getPointTotal()).toBe(2);
    expect((await api.getDevelopmentRoom()).moodHistory.entries).toMatchObject([
      { date: '2027-01-13', mood: 'sad' },
      { date: '2027-01-14', mood: 'good' },
    ]);
  });

  it('pays once under concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 8 }, () => api.logMood('good')));

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await getPointTotal()).toBe(1);
  });

  it('refuses a note of 201 characters', async () => {
    const { status } = await api.logMood('good', { note: 'a'.repeat(201) });

    expect(status).toBe(400);
  });

  it('keeps an entry in the history for 30 days', async () => {
    server.clock.setTime('2026-12-14T12:00:00+03:00');
    await api.logMood('sad');
    server.clock.setTime('2026-12-15T12:00:00+03:00');
    await api.logMood('good');
    server.clock.setTime('2027-01-13T12:00:00+03:00');

    const { moodHistory } = await api.getDevelopmentRoom();

    expect(moodHistory.entries).toMatchObject([{ date: '2026-12-15' }]);
  });
});

describe('while the class hides moods, a parent', () => {
  it('gets the same answer from every read route after a mood, but for the point total', async () => {
    const { studentId } = school.student;
    const paths = routes
      .filter(({ method, roles }) => method === 'get' && roles?.includes('parent'))
      .map(({ path }) => `${path.replace('{studentId}', studentId)}?studentId=${studentId}`)
      .filter((path) => !path.includes('{'));
    const readAllRoutes = () =>
      Promise.all(paths.map(async (path) => (await server.get(school.parent, path)).text));
    const bodiesBefore = await readAllRoutes();

    await api.logMood('upset', { note: 'Gizli not' });

    expect(paths).toContain(`/parent-home?studentId=${studentId}`);
    expect(await readAllRoutes()).toEqual(
      bodiesBefore.map((body) => body.replace('"points":0,"rank"', '"points":1,"rank"')),
    );
  });

  it('gets no notification and no socket event', async () => {
    const socket = await server.connectSocket(school.parent);
    const changeEvents = collectEvents(socket, 'data:changed');
    const markerEvents = collectEvents(socket, 'recitation:updated');

    await api.logMood('upset');
    // Events arrive in order, so any event for the mood would precede this one.
    const marker = { recitationId: school.planItemId, status: 'graded' } as const;
    await server.runIn(school, async (context) =>
      emitToUsers(context, [school.parent.userId], 'recitation:updated', marker),
    );
    await waitUntil(() => expect(markerEvents).toHaveLength(1));

    expect(changeEvents).toEqual([]);
    expect(server.pushGateway.listMessagesTo(school.parent.userId)).toEqual([]);
  });

  it('no longer gets the moods and ledger rows that were shared before', async () => {
    await setMoodVisibility(true);
    await api.logMood('sad');

    await setMoodVisibility(false);

    expect((await api.getChildOverview()).moodHistory).toBeNull();
    expect(await listPointEntries(school.parent)).toEqual([]);
  });

  it('gets nothing that the previous class of the child shared', async () => {
    await setMoodVisibility(true);
    await api.logMood('sad');

    const classId = await server.runIn(school, (context) =>
      insertClass(context, { name: '5/B', grade: 5 }),
    );
    const moveQuery = 'update students set class_id = $1 where id = $2';
    await server.queryRows(moveQuery, [classId, school.student.studentId]);

    expect((await api.getChildOverview()).moodHistory).toBeNull();
    expect(await listPointEntries(school.parent)).toEqual([]);
  });

  it('is the only role without the ledger row', async () => {
    await api.logMood('sad');

    expect(await listPointEntries(school.student)).toMatchObject([{ source: 'mood' }]);
    expect(await listPointEntries(school.teacher)).toMatchObject([{ source: 'mood' }]);
  });
});

describe('while the class shares moods, a parent', () => {
  it('gets the mood without its note', async () => {
    await setMoodVisibility(true);

    await api.logMood('sad', { note: 'Gizli not' });

    expect(await listParentMoods()).toEqual([{ date: '2027-01-13', mood: 'sad', note: null }]);
  });

  it('gets only the moods and ledger rows logged while sharing was on', async () => {
    await api.logMood('upset');
    await setMoodVisibility(true);
    server.clock.setTime('2027-01-14T12:00:00+03:00');

    await api.logMood('good');

    expect(await listParentMoods()).toMatchObject([{ mood: 'good' }]);
    expect(await listPointEntries(school.parent)).toMatchObject([
      { source: 'mood', createdAt: expect.stringContaining('2027-01-14') },
    ]);
  });

  it('gets no mood whose prompt told the child that only teachers would see it', async () => {
    await setMoodVisibility(true);

    await api.logMood('upset', { isVisibleToParents: false });

    expect(await listParentMoods()).toEqual([]);
  });
});
