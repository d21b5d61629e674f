import { readConfig, type Config } from '../src/config.js';
import { connectDependencies } from '../src/connect.js';
import type { Dependencies } from '../src/context.js';
import { createProductionAdapters } from '../src/productionAdapters.js';

interface OperatorCommand<Name extends string> {
  /** The npm script that starts the command. */
  scriptName: string;
  /** The positional arguments, all required, as the usage line shows them. */
  argumentNames: readonly Name[];
  run: (dependencies: Dependencies, values: Record<Name, string>) => Promise<void>;
}

function readCommandConfig(scriptName: string): Config {
  try {
    return readConfig(process.env);
  } catch (error) {
    const hint = `For the development database: npm run dev-command --prefix backend -- ${scriptName}`;
    throw new Error(`${(error as Error).message}\n${hint}`, { cause: error });
  }
}

/** Runs a command with the server's environment. Exits with 2 on misuse and 1 on an error. */
export async function runOperatorCommand<Name extends string>({
  scriptName,
  argumentNames,
  run,
}: OperatorCommand<Name>): Promise<void> {
  const values = process.argv.slice(2);
  if (values.length !== argumentNames.length) {
    console.error(`Usage: npm run ${scriptName} --prefix backend -- ${argumentNames.join(' ')}`);
    process.exit(2);
  }
  const valueByName = Object.fromEntries(argumentNames.map((name, index) => [name, values[index]]));

  try {
    const adapters = createProductionAdapters(readCommandConfig(scriptName));
    const connection = await connectDependencies(adapters);
    await run(connection.dependencies, valueByName as Record<Name, string>).finally(() =>
      connection.close(),
    );
  } catch (error) {
    // A refused connection is an AggregateError without a message.
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
