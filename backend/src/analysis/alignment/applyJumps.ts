import type { GraphNode } from './buildGraph.js';

/** In nats, tuned on the validation split. */
export const JUMP_COSTS = {
  skip: 4,
  skipPerWord: 2,
  repeat: 16,
  repeatPerWord: 1.5,
  /** Added for each end of a skip or repeat that lies inside a verse. */
  midVerse: 2,
  /** To the start of any verse, however far. */
  anyVerse: 50,
};

/** The best path that ends at each node or state: its score and its last entry in the trace. */
export interface Tokens {
  scores: Float64Array;
  traceIndexes: Int32Array;
}

function offerToken(tokens: Tokens, node: number, score: number, traceIndex: number): void {
  if (score > tokens.scores[node]!) {
    tokens.scores[node] = score;
    tokens.traceIndexes[node] = traceIndex;
  }
}

/** One sweep serves every distance, because the cost of a jump is linear in its length. */
function sweepNodes(nodes: GraphNode[], tokens: Tokens, direction: 1 | -1): void {
  const isForward = direction === 1;
  const jumpCost = isForward ? JUMP_COSTS.skip : JUMP_COSTS.repeat;
  const wordCost = isForward ? JUMP_COSTS.skipPerWord : JUMP_COSTS.repeatPerWord;
  const { scores, traceIndexes } = tokens;
  let carriedScore = -Infinity;
  let carriedTraceIndex = 0;
  const firstNode = isForward ? 0 : nodes.length - 1;
  for (let node = firstNode; node >= 0 && node < nodes.length; node += direction) {
    const { isVerseBoundary, bypassSource } = nodes[node]!;
    const positionCost = isVerseBoundary ? 0 : JUMP_COSTS.midVerse;
    carriedScore -= wordCost;
    offerToken(tokens, node, carriedScore - positionCost, carriedTraceIndex);
    if (isForward && bypassSource !== null) {
      offerToken(tokens, node, scores[bypassSource]!, traceIndexes[bypassSource]!);
    }
    const departureScore = scores[node]! - jumpCost - positionCost;
    if (departureScore > carriedScore) {
      carriedScore = departureScore;
      carriedTraceIndex = traceIndexes[node]!;
    }
  }
}

/** Spreads node tokens along the moves that take no time: repeats, skips and omitted formulas. */
export function applyJumps(nodes: GraphNode[], tokens: Tokens): void {
  const { scores, traceIndexes } = tokens;
  let bestNode = 0;
  for (let node = 1; node < nodes.length; node++) {
    if (scores[node]! > scores[bestNode]!) bestNode = node;
  }
  const verseScore = scores[bestNode]! - JUMP_COSTS.anyVerse;
  for (let node = 0; node < nodes.length; node++) {
    if (nodes[node]!.isVerseBoundary) offerToken(tokens, node, verseScore, traceIndexes[bestNode]!);
  }
  sweepNodes(nodes, tokens, -1);
  sweepNodes(nodes, tokens, 1);
}
