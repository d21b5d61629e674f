import { createSetupCode } from '../src/services/accounts/createInstitution.js';
import { runOperatorCommand } from './operatorCommand.js';

await runOperatorCommand({
  scriptName: 'create-setup-code',
  argumentNames: [],
  async run(dependencies) {
    const { setupCode, expiresAt } = await createSetupCode(dependencies);
    console.error(`Setup code for one institution, valid until ${expiresAt.toISOString()}:`);
    console.log(setupCode);
  },
});
