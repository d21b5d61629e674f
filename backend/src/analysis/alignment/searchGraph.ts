import type { Observations } from '../acoustics/buildObservations.js';
import { STATE_COUNT } from '../acoustics/frames.js';
import { applyJumps, type Tokens } from './applyJumps.js';
import type { ArcLabel, Graph } from './buildGraph.js';

/** Tokens further than this many nats below the best are dropped. */
const BEAM_WIDTH = 60;
/** Skipping a state lets a phoneme of fast speech take a single step. */
export const STATE_SKIP_COST = 8;
const NO_TRACE = -1;

/** An arc of the best path and the steps that it covers. `endStep` is exclusive. */
export interface PathSegment {
  label: ArcLabel;
  startStep: number;
  endStep: number;
}

function createTokens(count: number): Tokens {
  return {
    scores: new Float64Array(count).fill(-Infinity),
    traceIndexes: new Int32Array(count).fill(NO_TRACE),
  };
}

/** Viterbi beam search by token passing. Only arc ends are recorded, which keeps memory small. */
class BeamSearch {
  private readonly nodeTokens: Tokens;
  private readonly stateTokens: Tokens;
  /** The states of all arcs in one array, and each arc's first index in it. */
  private readonly states: Uint8Array;
  private readonly arcOffsets: Int32Array;
  /** Per arc, the number of leading states that may hold a token inside the beam. */
  private readonly activeCounts: Int32Array;
  private readonly trace = {
    arcIndexes: [] as number[],
    endSteps: [] as number[],
    previousIndexes: [] as number[],
  };
  private threshold = -BEAM_WIDTH;

  constructor(
    private readonly graph: Graph,
    private readonly observations: Observations,
  ) {
    this.arcOffsets = new Int32Array(graph.arcs.length + 1);
    graph.arcs.forEach((arc, index) => {
      this.arcOffsets[index + 1] = this.arcOffsets[index]! + arc.states.length;
    });
    this.states = new Uint8Array(this.arcOffsets.at(-1)!);
    graph.arcs.forEach((arc, index) => this.states.set(arc.states, this.arcOffsets[index]));
    this.activeCounts = new Int32Array(graph.arcs.length);
    this.stateTokens = createTokens(this.states.length);
    this.nodeTokens = createTokens(graph.nodes.length);
    this.nodeTokens.scores[0] = 0;
    applyJumps(graph.nodes, this.nodeTokens);
  }

  advance(step: number): void {
    const { arcs, nodes } = this.graph;
    const { activeCounts, threshold, nodeTokens } = this;
    const completedArcIndexes: number[] = [];
    let bestScore = -Infinity;
    for (let arcIndex = 0; arcIndex < arcs.length; arcIndex++) {
      const { source, cost, states } = arcs[arcIndex]!;
      const entryScore = nodeTokens.scores[source]! - cost;
      if (activeCounts[arcIndex] === 0 && entryScore < threshold) continue;
      const score = this.advanceArc(arcIndex, step);
      if (score > bestScore) bestScore = score;
      if (activeCounts[arcIndex] === states.length) completedArcIndexes.push(arcIndex);
    }
    this.threshold = bestScore - BEAM_WIDTH;
    nodeTokens.scores.fill(-Infinity);
    for (const arcIndex of completedArcIndexes) this.completeArc(arcIndex, step + 1);
    applyJumps(nodes, nodeTokens);
  }

  /** Updates an arc's tokens in place, last state first, and returns their best score. */
  private advanceArc(arcIndex: number, step: number): number {
    const { scores, traceIndexes } = this.stateTokens;
    const { states, threshold, nodeTokens } = this;
    const arc = this.graph.arcs[arcIndex]!;
    const stepScores = this.observations.scores;
    const stepOffset = step * STATE_COUNT;
    const first = this.arcOffsets[arcIndex]!;
    const reachableCount = Math.min(arc.states.length, this.activeCounts[arcIndex]! + 2);
    let activeCount = 0;
    let bestScore = -Infinity;
    for (let index = first + reachableCount - 1; index >= first; index--) {
      let score = scores[index]!;
      if (index === first && nodeTokens.scores[arc.source]! - arc.cost > score) {
        score = nodeTokens.scores[arc.source]! - arc.cost;
        traceIndexes[index] = nodeTokens.traceIndexes[arc.source]!;
      }
      if (index > first && scores[index - 1]! > score) {
        score = scores[index - 1]!;
        traceIndexes[index] = traceIndexes[index - 1]!;
      }
      if (index > first + 1 && scores[index - 2]! - STATE_SKIP_COST > score) {
        score = scores[index - 2]! - STATE_SKIP_COST;
        traceIndexes[index] = traceIndexes[index - 2]!;
      }
      score += stepScores[stepOffset + states[index]!]!;
      scores[index] = score < threshold ? -Infinity : score;
      if (activeCount === 0 && score >= threshold) activeCount = index - first + 1;
      if (score > bestScore) bestScore = score;
    }
    this.activeCounts[arcIndex] = activeCount;
    return bestScore;
  }

  private completeArc(arcIndex: number, endStep: number): void {
    const { target } = this.graph.arcs[arcIndex]!;
    const last = this.arcOffsets[arcIndex + 1]! - 1;
    if (this.stateTokens.scores[last]! <= this.nodeTokens.scores[target]!) return;
    this.nodeTokens.scores[target] = this.stateTokens.scores[last]!;
    this.nodeTokens.traceIndexes[target] = this.trace.arcIndexes.length;
    this.trace.arcIndexes.push(arcIndex);
    this.trace.endSteps.push(endStep);
    this.trace.previousIndexes.push(this.stateTokens.traceIndexes[last]!);
  }

  getBestPath(): PathSegment[] {
    const { arcIndexes, endSteps, previousIndexes } = this.trace;
    const path: PathSegment[] = [];
    let index = this.nodeTokens.traceIndexes.at(-1)!;
    while (index !== NO_TRACE) {
      const previousIndex = previousIndexes[index]!;
      path.push({
        label: this.graph.arcs[arcIndexes[index]!]!.label,
        startStep: endSteps[previousIndex] ?? 0,
        endStep: endSteps[index]!,
      });
      index = previousIndex;
    }
    return path.reverse();
  }
}

/** Returns the arcs that best explain the recording, in time order. */
export function searchGraph(graph: Graph, observations: Observations): PathSegment[] {
  const search = new BeamSearch(graph, observations);
  for (let step = 0; step < observations.stepCount; step++) search.advance(step);
  return search.getBestPath();
}
