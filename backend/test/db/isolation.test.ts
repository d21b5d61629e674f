import { describe, expect, it } from 'vitest';
import { insertRosterStudent } from '../../dev/fixtures/people.js';
import { students } from '../../src/db/schema/classes.js';
import { pointEntries } from '../../src/db/schema/points.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const FOREIGN_KEY_VIOLATION = '23503';
const INSUFFICIENT_PRIVILEGE = '42501';

describe('row-level security', () => {
  it("shows an unfiltered query only its own institution's rows", async () => {
    const [school] = await Promise.all([server.createSchool(), server.createSchool()]);

    const rows = await server.runIn(school, ({ db }) => db.select().from(students));

    expect(rows.map((row) => row.id)).toEqual([school.student.studentId]);
  });

  it("finds only its own institution's students through the search function", async () => {
    const [school] = await Promise.all([server.createSchool(), server.createSchool()]);

    const { rows } = await server.runIn(school, ({ db }) =>
      db.execute(`select search_student_ids('zeynep', true, 100) as ids`),
    );

    expect(rows).toEqual([{ ids: [school.student.studentId] }]);
  });

  it('shows no rows outside a tenant transaction', async () => {
    await server.createSchool();

    const { rows } = await server.dependencies.requestPool.query('select * from students');

    expect(rows).toEqual([]);
  });

  it('refuses a row for another institution', async () => {
    const [school, other] = await Promise.all([server.createSchool(), server.createSchool()]);
    const row = { institutionId: other.institutionId, classId: other.classId, displayName: 'Ali' };

    const insertion = server.runIn(school, (context) => insertRosterStudent(context, row));

    await expect(insertion).rejects.toMatchObject({ cause: { code: INSUFFICIENT_PRIVILEGE } });
  });

  it("refuses a reference to another institution's row", async () => {
    const [school, other] = await Promise.all([server.createSchool(), server.createSchool()]);
    const row = { classId: other.classId, displayName: 'Ali' };

    const insertion = server.runIn(school, (context) => insertRosterStudent(context, row));

    await expect(insertion).rejects.toMatchObject({ cause: { code: FOREIGN_KEY_VIOLATION } });
  });
});

describe('catalog', () => {
  it('has the isolation policy on every table but the setup codes', async () => {
    const unprotectedTables = await server.queryRows(`
      select tablename from pg_tables
      where schemaname = 'public' and tablename <> 'setup_codes' and not (
        rowsecurity and tablename in (
          select tablename from pg_policies where qual like '%current_institution_id()%'
        )
      )`);

    expect(unprotectedTables).toEqual([]);
  });

  it('includes the institution in every foreign key between tenant tables', async () => {
    const simpleForeignKeys = await server.queryRows(`
      select conname from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace
        and confrelid <> 'institutions'::regclass and cardinality(conkey) < 2`);

    expect(simpleForeignKeys).toEqual([]);
  });

  it('lets no service update the point ledger', async () => {
    const school = await server.createSchool();

    const update = server.runIn(school, ({ db }) => db.update(pointEntries).set({ points: 1 }));

    await expect(update).rejects.toMatchObject({ cause: { code: INSUFFICIENT_PRIVILEGE } });
  });
});
