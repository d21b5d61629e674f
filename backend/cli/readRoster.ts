import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readRosterFile } from '../src/roster/readRosterFile.js';

async function printRoster(filePath: string): Promise<void> {
  // npm runs scripts in the package directory and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const { students, skippedRows } = await readRosterFile(bytes);
  for (const { className, grade, studentNumber, displayName } of students) {
    console.log(JSON.stringify({ className, grade, studentNumber, displayName }));
  }
  for (const skippedRow of skippedRows) console.error(`Skipped: ${JSON.stringify(skippedRow)}`);
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (!filePath || extraArguments.length > 0) {
  console.error('Usage: npm run -s read-roster --prefix backend -- FILE');
  process.exitCode = 2;
} else {
  try {
    await printRoster(filePath);
  } catch (error) {
    console.error(
      `Cannot read ${filePath}: ${error instanceof Error ? error.message : String(error)}`,
    );
    process.exitCode = 1;
  }
}
