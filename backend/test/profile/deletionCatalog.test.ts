import { describe, expect, it } from 'vitest';
import { foldText } from '../../src/utils/foldText.js';
import { startTestServer } from '../support/testServer.js';
import { createFilledSchool, STUDENT_TEXTS } from './createFilledSchool.js';

const server = await startTestServer();

const ANONYMOUS_ROW = 'The row without name or credentials that the other references point to';
const ANONYMOUS_MESSAGES = "The recipient keeps the conversation, shown as a deleted user's";
const ROSTER_ROW = "The school's roster row stays, unregistered";
const ROSTER_PREVIEW = "The school's own list, kept until it is imported, replaced or a day old";
const RESET_RECORD = "The record of another user's reset stays, without the issuer's name";

/** Everything that may remain after a deletion, as `table.column: value`, each with its reason. */
const RETAINED_VALUES_BY_ROLE = {
  student: {
    'users.id: userId': ANONYMOUS_ROW,
    'messages.sender_id: userId': ANONYMOUS_MESSAGES,
    'threads.family_user_id: userId': ANONYMOUS_MESSAGES,
    'students.id: studentId': ROSTER_ROW,
    'students.display_name: displayName': ROSTER_ROW,
    'students.search_name: displayName': ROSTER_ROW,
    'parent_links.student_id: studentId': 'Parents are linked to the roster row, not the account',
    'registration_pins.student_id: studentId': "The parents' PINs belong to the roster row",
    'threads.student_id: studentId': "A parent's thread names the roster row that it is about",
    'challenges.group_student_ids: studentId': 'The teacher chose the group from the roster',
    'roster_imports.roster: displayName': ROSTER_PREVIEW,
    'roster_preview_rows.content: displayName': ROSTER_PREVIEW,
    'roster_preview_rows.content: studentId': ROSTER_PREVIEW,
  },
  parent: {
    'users.id: userId': ANONYMOUS_ROW,
    'messages.sender_id: userId': ANONYMOUS_MESSAGES,
    'threads.family_user_id: userId': ANONYMOUS_MESSAGES,
  },
  teacher: {
    'users.id: userId': ANONYMOUS_ROW,
    'messages.sender_id: userId': ANONYMOUS_MESSAGES,
    'threads.teacher_id: userId': ANONYMOUS_MESSAGES,
    'recitations.graded_by_user_id: userId': 'The student keeps the grade',
    'character_deposits.teacher_id: userId': 'The student keeps the deposit',
    'materials.created_by_user_id: userId': "The material belongs to the school's library",
    'radar_alerts.handled_by_user_id: userId': 'The alert stays handled',
    'password_resets.issuer_id: userId': RESET_RECORD,
  },
  admin: {
    'users.id: userId': ANONYMOUS_ROW,
    'password_resets.issuer_id: userId': RESET_RECORD,
  },
};
const ROLES = Object.keys(RETAINED_VALUES_BY_ROLE);

/** Every table, including those of the job queue, the rate limiter and the socket adapter. */
const tables = await server.queryRows(`
  select oid::regclass::text as name, relnamespace = 'public'::regnamespace as "isPublic"
  from pg_class
  where relkind = 'r'
    and relnamespace not in ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)`);

/** Skips the rows of other institutions, because every fixture school uses the same names. */
async function readAllCells(institutionId: string) {
  const selects = tables.map(
    ({ name }) =>
      `select '${name}' as name, to_jsonb(table_row) as fields from ${name} as table_row`,
  );
  const rows = await server.queryRows(selects.join(' union all '));
  return rows
    .filter(({ fields }) => (fields.institution_id ?? institutionId) === institutionId)
    .flatMap(({ name, fields }) =>
      Object.entries(fields).map(([column, value]) => ({
        location: `${name}.${column}`,
        text: foldText(JSON.stringify(value)),
      })),
    );
}

/** Returns `table.column: name` for each column that contains a value of `valuesByName`. */
async function findValues({ institutionId }, valuesByName: Record<string, string>) {
  const cells = await readAllCells(institutionId);
  const occurrences = Object.entries(valuesByName).flatMap(([name, value]) => {
    const searchText = foldText(value);
    return cells
      .filter(({ text }) => text.includes(searchText))
      .map(({ location }) => `${location}: ${name}`);
  });
  return [...new Set(occurrences)].sort();
}

function getPersonalValues({ userId, studentId, sessionId, displayName, username }) {
  const studentValues = studentId && { studentId, ...STUDENT_TEXTS };
  return { userId, sessionId, displayName, username, ...studentValues };
}

describe('the filled school', () => {
  it('has rows in every table of an institution', async () => {
    const school = await createFilledSchool(server);

    const filledTables = (await findValues(school, { institutionId: school.institutionId })).map(
      (value) => value.split('.')[0],
    );

    const emptyTables = tables.filter(
      ({ name, isPublic }) => isPublic && !filledTables.includes(name),
    );
    expect(emptyTables.map(({ name }) => name)).toEqual(['setup_codes']);
  });

  it('uses every column that references a user or a student', async () => {
    const school = await createFilledSchool(server);
    const references = await server.queryRows(`
      select conrelid::regclass || '.' || attname as location
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid in ('users'::regclass, 'students'::regclass)`);
    const userIdByRole = Object.fromEntries(ROLES.map((role) => [role, school[role].userId]));

    const values = await findValues(school, {
      ...userIdByRole,
      studentId: school.student.studentId,
    });

    const filledLocations = values.map((value) => value.split(':')[0]);
    expect(references.filter(({ location }) => !filledLocations.includes(location))).toEqual([]);
  });
});

it.each(ROLES)('keeps nothing of a deleted %s outside the retained list', async (role) => {
  const { [role]: person, callApi } = await createFilledSchool(server);

  await callApi(person, 'post', '/me/deletion', { password: person.password });

  const retainedValues = Object.keys(RETAINED_VALUES_BY_ROLE[role]).sort();
  expect(await findValues(person, getPersonalValues(person))).toEqual(retainedValues);
});
