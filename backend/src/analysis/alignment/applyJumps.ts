import type { GraphNode } from './buildGraph.js';

/** In nats, tuned on the validation split. */
const JUMP_COSTS = {
  /** Costs by phone, so that garbage does not replace a long word that is merely unclear. */
  shortSkip: { direction: 1, base: 0, perWord: 0, perPhone: 2 },
  longSkip: { direction: 1, base: 25, perWord: 2, perPhone: 0 },
  repeat: { direction: -1, base: 20, perWord: 1.5, perPhone: 0 },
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
function sweepNodes(nodes: GraphNode[], tokens: Tokens, jump: typeof JUMP_COSTS.repeat): void {
  const { direction, base, perWord, perPhone } = jump;
  const isForward = direction === 1;
  const { scores, traceIndexes } = tokens;
  let carriedScore = -Infinity;
  let carriedTraceIndex = 0;
  const firstNode = isForward ? 0 : nodes.length - 1;
  for (let node = firstNode; node >= 0 && node < nodes.length; node += direction) {
    const { isVerseBoundary, phoneCount, bypassSource } = nodes[node]!;
    const positionCost = isVerseBoundary ? 0 : JUMP_COSTS.midVerse;
    carriedScore -= perWord + perPhone * phoneCount;
    offerToken(tokens, node, carriedScore - positionCost, carriedTraceIndex);
    if (isForward && bypassSource !== null) {
      offerToken(tokens, node, scores[bypassSource]!, traceIndexes[bypassSource]!);
    }
    const departureScore = scores[node]! - base - positionCost;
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
  sweepNodes(nodes, tokens, JUMP_COSTS.repeat);
  sweepNodes(nodes, tokens, JUMP_COSTS.shortSkip);
  sweepNodes(nodes, tokens, JUMP_COSTS.longSkip);
}
