import type { ReasonRequest } from './reasonGenerator.js';

/** An alert's evidence reduced to numbers: no name, id, date, title or note. */
export type Figures =
  | { type: 'moodDecline'; lowMoodDayCounts: number[]; previousLowMoodDayCounts: number[] }
  | { type: 'inactivity'; inactiveDayCounts: number[] }
  | { type: 'repeatedFail'; previousScores: number[]; latestScores: number[] }
  | { type: 'scoreDrop'; previousMeans: number[]; recentMeans: number[] };

export function extractFigures({ type, evidence }: ReasonRequest): Figures {
  switch (type) {
    case 'moodDecline': {
      const entries = evidence.filter((entry) => entry.type === 'moodDecline');
      return {
        type,
        lowMoodDayCounts: entries.map((entry) => entry.lowMoodCount),
        previousLowMoodDayCounts: entries.map((entry) => entry.previousLowMoodCount),
      };
    }
    case 'inactivity': {
      const entries = evidence.filter((entry) => entry.type === 'inactivity');
      return { type, inactiveDayCounts: entries.map((entry) => entry.inactiveDayCount) };
    }
    case 'repeatedFail': {
      const items = evidence.flatMap((entry) => (entry.type === 'repeatedFail' ? entry.items : []));
      return {
        type,
        previousScores: items.map((item) => item.previousScore),
        latestScores: items.map((item) => item.latestScore),
      };
    }
    case 'scoreDrop': {
      const entries = evidence.filter((entry) => entry.type === 'scoreDrop');
      return {
        type,
        previousMeans: entries.map((entry) => entry.previousMean),
        recentMeans: entries.map((entry) => entry.recentMean),
      };
    }
  }
}
