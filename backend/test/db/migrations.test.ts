import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createSystemPool } from '../../src/db/database.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';
import { createFilledSchool } from '../profile/createFilledSchool.js';
import { startTestServer } from '../support/testServer.js';

const FIRST_RELEASE_MIGRATION_COUNT = 3;

const server = await startTestServer();

async function applyFirstMigrations(pool: pg.Pool, migrationCount: number) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rahle-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(drizzle(pool), { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

async function listTables(pool: pg.Pool): Promise<{ name: string; columns: string }[]> {
  const { rows } = await pool.query(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  return rows;
}

/** One statement, so that foreign keys are checked after every table is filled. */
async function copyServerRows(pool: pg.Pool, tables) {
  const selects = tables.map(({ name }) => `(select json_agg(t)::text from ${name} t) as ${name}`);
  const [jsonByTable] = await server.queryRows(`select ${selects.join(', ')}`);
  const inserts = tables.map(
    ({ name, columns }, index) => `insert_${name} as (
      insert into ${name} (${columns})
      select ${columns} from json_populate_recordset(null::${name}, $${index + 1})
    )`,
  );
  await pool.query(
    `with ${inserts.join(', ')} select`,
    tables.map(({ name }) => jsonByTable[name]),
  );
}

async function readRows(pool: pg.Pool, tables) {
  const selects = tables.map(
    ({ name, columns }) => `select '${name} ' || row(${columns})::text as line from ${name}`,
  );
  return (await pool.query(`${selects.join(' union all ')} order by line`)).rows;
}

describe('a database filled under the first release', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const pool = createSystemPool(databaseUrl, server.dependencies.logger);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  await createFilledSchool(server);
  const { admin, student } = await server.createSchool();
  await server.patch(admin, `/admin/students/${student.studentId}`, { isActive: false });

  await applyFirstMigrations(pool, FIRST_RELEASE_MIGRATION_COUNT);
  const tables = await listTables(pool);
  await copyServerRows(pool, tables);
  const expectedRows = await readRows(pool, tables);
  await migrateDatabase(pool);

  it('keeps every row through the later migrations', async () => {
    expect(expectedRows.length).toBeGreaterThan(tables.length);
    expect(await readRows(pool, tables)).toEqual(expectedRows);
  });

  it.each([
    'select id, parent_count from students order by id',
    `select institution_id, sum(active_count) as active, sum(registered_count) as registered,
      sum(linked_count) as linked
    from student_counts group by institution_id having sum(active_count) > 0`,
  ])('gets the counts that the triggers maintain: %s', async (query) => {
    expect((await pool.query(query)).rows).toEqual(await server.queryRows(query));
  });
});
