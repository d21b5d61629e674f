// Regenerates files/*.mp3. Needs espeak-ng and ffmpeg, which running the demo does not.
import { execFileSync } from 'node:child_process';
import { PRONUNCIATIONS } from './pronunciations.js';
import { buildSyntheticAudioPath } from './syntheticAudio.js';

const ESPEAK_OPTIONS = ['-v', 'ar', '-s', '110', '-m', '--stdout'];
const FFMPEG_INPUT_OPTIONS = ['-v', 'error', '-y', '-i', 'pipe:'];
const FFMPEG_OUTPUT_OPTIONS = ['-ac', '1', '-b:a', '32k', '-bitexact'];
const LINE_PAUSE = '<break time="700ms"/>';

for (const [fileStem, lines] of Object.entries(PRONUNCIATIONS)) {
  const ssml = lines.map((line) => `[[${line}]] . ${LINE_PAUSE}`).join('\n');
  const wav = execFileSync('espeak-ng', [...ESPEAK_OPTIONS, ssml], { maxBuffer: Infinity });
  const outputPath = buildSyntheticAudioPath(fileStem);
  execFileSync('ffmpeg', [...FFMPEG_INPUT_OPTIONS, ...FFMPEG_OUTPUT_OPTIONS, outputPath], {
    input: wav,
  });
  console.log(outputPath);
}
