/** The child process of `createWorkerProcess`. It answers each request message with its result. */
import { constants, getPriority, setPriority } from 'node:os';
import { loadAcousticModel } from './acoustics/acousticModel.js';
import type { AnalysisRequest, AnalysisResult } from './analyzer.js';
import { analyzeRecording } from './analyzeRecording.js';

const model = await loadAcousticModel();

// Workers may fill every core, because the scheduler lets the API and PostgreSQL run first.
// A larger value is a lower priority, and only a privileged process may decrease its value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_LOW));

function sendResult(result: AnalysisResult): void {
  // Sending fails only if the server has died during the analysis.
  process.send?.(result, (error: Error | null) => {
    if (error) process.exit();
  });
}

process.on('disconnect', () => process.exit());

// An unexpected error is left unhandled: Node prints it and exits, which fails the analysis.
process.on('message', (request: AnalysisRequest) => {
  void analyzeRecording(model, request).then(sendResult);
});
