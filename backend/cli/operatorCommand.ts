import { parseArgs } from 'node:util';
import { readConfig, type Config } from '../src/config.js';
import { connectDependencies } from '../src/connect.js';
import type { Dependencies } from '../src/context.js';
import { createProductionAdapters } from '../src/productionAdapters.js';

interface OperatorCommand<Name extends string, Flag extends string> {
  /** The npm script that starts the command. */
  scriptName: string;
  /** The positional arguments, all required, as the usage line shows them. */
  argumentNames: readonly Name[];
  /** Boolean options, without their leading hyphens. */
  flagNames?: readonly Flag[];
  run: (
    dependencies: Dependencies,
    values: Record<Name, string>,
    flags: Record<Flag, boolean>,
  ) => Promise<void>;
}

function parseCommandLine<Name extends string, Flag extends string>({
  scriptName,
  argumentNames,
  flagNames = [],
}: OperatorCommand<Name, Flag>): [Record<Name, string>, Record<Flag, boolean>] {
  const flagOption = { type: 'boolean', default: false } as const;
  const options = Object.fromEntries(flagNames.map((name) => [name, flagOption]));
  try {
    const { positionals, values: flags } = parseArgs({ options, allowPositionals: true });
    if (positionals.length !== argumentNames.length) {
      throw new Error(`Expected ${argumentNames.length} arguments, received ${positionals.length}`);
    }
    const values = Object.fromEntries(
      argumentNames.map((name, index) => [name, positionals[index]]),
    );
    return [values as Record<Name, string>, flags as Record<Flag, boolean>];
  } catch (error) {
    const usage = [...argumentNames, ...flagNames.map((name) => `[--${name}]`)].join(' ');
    console.error(
      `${(error as Error).message}\nUsage: npm run ${scriptName} --prefix backend -- ${usage}`,
    );
    process.exit(2);
  }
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
export async function runOperatorCommand<Name extends string, Flag extends string = never>(
  command: OperatorCommand<Name, Flag>,
): Promise<void> {
  const [values, flags] = parseCommandLine(command);
  try {
    const config = readCommandConfig(command.scriptName);
    const connection = await connectDependencies(
      createProductionAdapters({ ...config, processRole: 'api' }),
    );
    await command.run(connection.dependencies, values, flags).finally(() => connection.close());
  } catch (error) {
    // A refused connection is an AggregateError without a message.
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
