/**
 * Gives training/ the server's phonemes and texts, as JSON on standard output:
 *   phonemes                   the model's output units
 *   prayers                    the texts of the prayer catalog
 *   manifest CORPUS_DIRECTORY  the recordings with their texts
 *   pronunciations             per text of a JSON array on standard input, per word, its variants
 */
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { PHONEMES } from '../src/analysis/phonetics/phonemes.js';
import { phonemizeText } from '../src/analysis/phonetics/phonemizeText.js';
import { listPrayers } from '../src/catalog/prayers.js';
import { readManifest } from './corpus.js';

async function runCommand(command = '', corpusDirectory = ''): Promise<unknown> {
  switch (command) {
    case 'phonemes':
      return PHONEMES;
    case 'prayers':
      return listPrayers().map((prayer) => prayer.text);
    case 'manifest':
      return readManifest(corpusDirectory);
    case 'pronunciations':
      return z
        .array(z.string())
        .parse(await json(process.stdin))
        .map((text) =>
          phonemizeText(text).map((word) =>
            word.pronunciations.map((phones) => phones.map((phone) => phone.phoneme)),
          ),
        );
    default:
      throw new RangeError(`Unknown command "${command}"`);
  }
}

console.log(JSON.stringify(await runCommand(process.argv[2], process.argv[3])));
