import { SAMPLE_RATE } from '../audio/samples.js';
import { PHONEMES, type Phoneme } from '../phonetics/phonemes.js';

export const FRAME_MS = 20;
export const FRAME_SAMPLE_COUNT = (SAMPLE_RATE * FRAME_MS) / 1000;
export const STATES_PER_PHONEME = 2;
/** The number of scores that the model gives each frame. */
export const STATE_COUNT = PHONEMES.length * STATES_PER_PHONEME;
export const SILENCE_STATE = 0;
/** Speech that is not in the text. It takes the index of silence's unused second state. */
export const GARBAGE_STATE = 1;

const STATES_BY_PHONEME = new Map(
  PHONEMES.map((phoneme, index) => {
    const firstState = index * STATES_PER_PHONEME;
    return [phoneme, [firstState, firstState + 1]];
  }),
);

export function getStates(phoneme: Phoneme): readonly number[] {
  return STATES_BY_PHONEME.get(phoneme)!;
}
