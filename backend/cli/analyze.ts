/** Reads JSON lines {"audioPath", "text"} on standard input and prints one result line for each. */
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { loadAcousticModel } from '../src/analysis/acoustics/acousticModel.js';
import { analyzeRecording } from '../src/analysis/analyzeRecording.js';

const requestSchema = z.object({ audioPath: z.string(), text: z.string() });
const model = await loadAcousticModel();

async function analyzeLine(line: string): Promise<object> {
  const { audioPath, text } = requestSchema.parse(JSON.parse(line));
  // npm runs scripts in the package's directory and keeps the caller's in INIT_CWD.
  return analyzeRecording(model, {
    audioPath: path.resolve(process.env.INIT_CWD ?? '', audioPath),
    text,
  });
}

/** A bad line still gets a result line, so that results stay paired with their requests. */
function describeFailure(error: unknown): object {
  process.exitCode = 1;
  const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  return { score: null, errors: [], error: message };
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() !== '')
    console.log(JSON.stringify(await analyzeLine(line).catch(describeFailure)));
}
