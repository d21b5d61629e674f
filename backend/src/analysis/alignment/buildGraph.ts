import { GARBAGE_STATE, getStates, SILENCE_STATE } from '../acoustics/frames.js';
import type { Pronunciation } from '../phonetics/phonemes.js';
import { phonemizeText, type TextWord } from '../phonetics/phonemizeText.js';

/** In nats, tuned on the validation split. */
const ARC_COSTS = { pause: 2, insertion: 11, formulaWord: 3 };
/** The length of the chain sets the least duration of an added word. */
const GARBAGE_STATES = Array<number>(14).fill(GARBAGE_STATE);

/** What a reciter may say before and after any text: Eûzü and Besmele; Âmin and Sadakallah. */
const OPENING_FORMULAS = ['أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ', 'بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ'].map(
  phonemizeText,
);
const CLOSING_FORMULAS = ['آمِينَ', 'صَدَقَ اللَّهُ الْعَظِيمُ'].map(phonemizeText);

export type ArcLabel =
  | { kind: 'word'; wordIndex: number; pronunciation: Pronunciation }
  | { kind: 'formula' | 'pause' | 'garbage' };

/** A left-to-right chain of HMM states between two nodes. */
export interface Arc {
  source: number;
  target: number;
  states: readonly number[];
  cost: number;
  label: ArcLabel;
}

/** A position between two words. */
export interface GraphNode {
  isVerseBoundary: boolean;
  /** The length of the word that ends here. */
  phoneCount: number;
  /** At the end of a formula, the node at its start, from which this one is reached at no cost. */
  bypassSource: number | null;
}

/** Paths run from the first node to the last. Skips and repeats are added by the search. */
export interface Graph {
  nodes: GraphNode[];
  arcs: Arc[];
}

export function getPronunciationStates(pronunciation: Pronunciation): number[] {
  const states: number[] = [];
  for (const { phoneme } of pronunciation) states.push(...getStates(phoneme));
  return states;
}

export function buildGraph(words: TextWord[]): Graph {
  const nodes: GraphNode[] = [];
  const arcs: Arc[] = [];

  /** Adds an arc from the last node, either to itself or to the node that is added next. */
  function addArc(span: 0 | 1, states: number[], cost: number, label: ArcLabel): void {
    const source = nodes.length - 1;
    arcs.push({ source, target: source + span, states, cost, label });
  }

  function addNode(
    word: TextWord | null,
    isVerseBoundary: boolean,
    bypassSource: number | null = null,
  ): void {
    nodes.push({ isVerseBoundary, phoneCount: word?.pronunciations[0]!.length ?? 0, bypassSource });
    addArc(0, [SILENCE_STATE], ARC_COSTS.pause, { kind: 'pause' });
    addArc(0, GARBAGE_STATES, ARC_COSTS.insertion, { kind: 'garbage' });
  }

  function addFormula(formulaWords: TextWord[]): void {
    const startNode = nodes.length - 1;
    for (const word of formulaWords) {
      for (const states of word.pronunciations.map(getPronunciationStates)) {
        addArc(1, states, ARC_COSTS.formulaWord, { kind: 'formula' });
      }
      const isLast = word === formulaWords.at(-1);
      addNode(word, isLast, isLast ? startNode : null);
    }
  }

  addNode(null, true);
  OPENING_FORMULAS.forEach(addFormula);
  for (const [wordIndex, word] of words.entries()) {
    for (const pronunciation of word.pronunciations) {
      addArc(1, getPronunciationStates(pronunciation), 0, {
        kind: 'word',
        wordIndex,
        pronunciation,
      });
    }
    addNode(word, words[wordIndex + 1]?.verseIndex !== word.verseIndex);
  }
  CLOSING_FORMULAS.forEach(addFormula);
  return { nodes, arcs };
}
