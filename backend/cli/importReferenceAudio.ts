import path from 'node:path';
import { requireInstitutionId } from '../src/services/accounts/checkRegistration.js';
import {
  importRecordings,
  type ImportOutcome,
} from '../src/services/referenceAudio/importRecordings.js';
import { runOperatorCommand } from './operatorCommand.js';

function describeOutcome(outcome: ImportOutcome): string {
  switch (outcome.status) {
    case 'imported':
      return 'imported';
    case 'kept':
      return "kept the teacher's recording (--overwrite replaces it)";
    case 'missing':
      return `missing ${outcome.missingVerseKeys.join(', ')}`;
    case 'failed':
      return `failed. ${outcome.reason}`;
  }
}

await runOperatorCommand({
  scriptName: 'import-reference-audio',
  argumentNames: ['INSTITUTION_CODE', 'DIRECTORY'],
  flagNames: ['overwrite'],
  async run(dependencies, { INSTITUTION_CODE, DIRECTORY }, { overwrite }) {
    const institutionId = await requireInstitutionId(dependencies, INSTITUTION_CODE);
    // npm runs the script in backend/ and passes the caller's directory as INIT_CWD.
    const directory = path.resolve(process.env.INIT_CWD ?? '', DIRECTORY);

    const counts = { imported: 0, kept: 0, missing: 0, failed: 0 };
    const results = importRecordings(dependencies, { institutionId, directory, overwrite });
    for await (const { item, outcome } of results) {
      counts[outcome.status] += 1;
      console.log(`Grade ${item.grade}, ${item.title}: ${describeOutcome(outcome)}`);
    }
    console.log(
      `${counts.imported} imported, ${counts.kept} kept, ${counts.missing} with missing verses, ${counts.failed} failed`,
    );
    if (counts.failed > 0) process.exitCode = 1;
  },
});
