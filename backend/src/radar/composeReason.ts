import type { Language } from '../db/schema/users.js';
import { RADAR_WINDOW_DAYS as DAYS } from './evidence.js';
import { extractFigures, type Figures } from './figures.js';
import type { RadarReason, ReasonRequest } from './reasonGenerator.js';

/** Stands for the name in the reason of a one-student alert, since stored reasons hold no names. */
export const STUDENT_PLACEHOLDER = '{student}';

interface Subject {
  text: string;
  isPlural: boolean;
}

/** "3" if all `values` are equal, otherwise "3–5". */
function formatRange(values: number[]): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? String(min) : `${min}–${max}`;
}

function formatMean(values: number[], language: Language): string {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return mean.toLocaleString(language, { maximumFractionDigits: 1 });
}

// No suffix is attached to a number or a name, because its vowel depends on how that is spoken.
function composeTurkish(figures: Figures, { text: subject }: Subject): string {
  switch (figures.type) {
    case 'moodDecline': {
      const previousRange = formatRange(figures.previousLowMoodDayCounts);
      const comparison =
        previousRange === '0'
          ? 'Önceki hafta böyle bir kayıt yoktu.'
          : `Önceki hafta bu süre ${previousRange} gündü.`;
      return `${subject} son ${DAYS} gün içinde ${formatRange(figures.lowMoodDayCounts)} gün kendini üzgün ya da çok kötü hissetti. ${comparison}`;
    }
    case 'inactivity':
      return `${subject} ${formatRange(figures.inactiveDayCounts)} gündür çalışmadı, okuma göndermedi ve ruh hâlini işaretlemedi.`;
    case 'repeatedFail':
      return `${subject} bir ezberde üst üste iki kez geçemedi. Son deneme puanı: ${formatRange(figures.latestScores)}.`;
    case 'scoreDrop':
      return `${subject} için okuma puanı ortalaması önceki hafta ${formatMean(figures.previousMeans, 'tr')} iken son ${DAYS} günde ${formatMean(figures.recentMeans, 'tr')} oldu.`;
  }
}

function composeEnglish(figures: Figures, { text: subject, isPlural }: Subject): string {
  switch (figures.type) {
    case 'moodDecline': {
      const previousRange = formatRange(figures.previousLowMoodDayCounts);
      const comparison =
        previousRange === '0'
          ? 'No such day was logged the week before.'
          : `The week before, it was ${previousRange}.`;
      return `${subject} felt sad or upset on ${formatRange(figures.lowMoodDayCounts)} of the last ${DAYS} days. ${comparison}`;
    }
    case 'inactivity':
      return `${subject} ${isPlural ? 'have' : 'has'} not practised, sent a recitation or logged a mood for ${formatRange(figures.inactiveDayCounts)} days.`;
    case 'repeatedFail':
      return `${subject} did not pass an item twice in a row. Latest score: ${formatRange(figures.latestScores)}.`;
    case 'scoreDrop':
      return `The mean recitation score of ${subject} fell from ${formatMean(figures.previousMeans, 'en')} the week before to ${formatMean(figures.recentMeans, 'en')} in the last ${DAYS} days.`;
  }
}

/** Fills a fixed sentence with the alert's figures. No language model is involved. */
export function composeReason(request: ReasonRequest): RadarReason {
  const figures = extractFigures(request);
  const studentCount = request.evidence.length;
  const isPlural = studentCount > 1;
  const createSubject = (pluralNoun: string): Subject => ({
    text: isPlural ? `${studentCount} ${pluralNoun}` : STUDENT_PLACEHOLDER,
    isPlural,
  });
  return {
    source: 'composed',
    text: {
      tr: composeTurkish(figures, createSubject('öğrenci')),
      en: composeEnglish(figures, createSubject('students')),
    },
  };
}
