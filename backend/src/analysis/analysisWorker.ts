/** The child process of `createWorkerProcess`. It answers each request message with its result. */
import { constants, getPriority, setPriority } from 'node:os';
import { loadAcousticModel } from './acoustics/acousticModel.js';
import type { AnalysisRequest } from './analyzer.js';
import { analyzeRecording } from './analyzeRecording.js';

const model = await loadAcousticModel();

// Workers may fill every core, because the scheduler lets the API and PostgreSQL run first.
// A larger value is a lower priority, and only a privileged process may decrease its value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

process.on('disconnect', () => process.exit());

// An unexpected error is left unhandled: Node prints it and exits, which fails the analysis.
process.on('message', (request: AnalysisRequest) => {
  void analyzeRecording(model, request).then((result) => process.send?.(result));
});
