import { runInInstitution } from '../src/db/transaction.js';
import { ApiError } from '../src/errors/apiError.js';
import { requireInstitutionId } from '../src/services/accounts/checkRegistration.js';
import { issueOperatorResetPin } from '../src/services/accounts/issueResetPin.js';
import { runOperatorCommand } from './operatorCommand.js';

await runOperatorCommand({
  scriptName: 'create-admin-reset-pin',
  argumentNames: ['INSTITUTION_CODE', 'USERNAME'],
  async run(dependencies, { INSTITUTION_CODE: institutionCode, USERNAME: username }) {
    const institutionId = await requireInstitutionId(dependencies, institutionCode);
    const { pin, expiresAt } = await runInInstitution(dependencies, institutionId, (context) =>
      issueOperatorResetPin(context, username),
    ).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
      throw new Error(`Institution ${institutionCode} has no admin with username "${username}"`);
    });
    console.error(`Reset PIN for ${username}, valid until ${expiresAt.toISOString()}:`);
    console.log(pin);
  },
});
