import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';
import { getFixturePath, getSurahText } from './support.js';

it('prints one result line per input line, also after a bad line', () => {
  const text = getSurahText(112);
  const inputLines = [
    JSON.stringify({ audioPath: 'missing.wav', text }),
    'not JSON',
    JSON.stringify({ audioPath: 'ihlas.m4a', text }),
  ];
  const { stdout } = spawnSync(process.execPath, ['--import', 'tsx', 'cli/analyze.ts'], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { ...process.env, INIT_CWD: getFixturePath('') },
    input: inputLines.join('\n'),
    encoding: 'utf8',
  });

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { score: null, failureReason: 'unreadableAudio' },
    { score: null, error: expect.stringContaining('SyntaxError') },
    { score: expect.any(Number), failureReason: null },
  ]);
});
