import type { Language } from '../../db/schema/users.js';

const TITLE_DATE_OPTIONS = { dateStyle: 'long', timeZone: 'UTC' } as const;

const turkish = {
  title: 'Dönem raporu',
  titleDateFormat: new Intl.DateTimeFormat('tr', TITLE_DATE_OPTIONS),
  cellDateFormat: 'dd\\.mm\\.yyyy',
  summarySheet: 'Özet',
  itemSheet: 'Ezberler',
  studentNumber: 'No',
  studentName: 'Öğrenci',
  passedItemCount: 'Geçtiği ezber',
  averageGrade: 'Not ortalaması',
  recitationCount: 'Okuma sayısı',
  practiceMinutes: 'Çalışma (dk)',
  coStudyMinutes: 'Aileyle çalışma (dk)',
  kumbaraPoints: 'Kumbara',
  earnedPoints: 'Dönem puanı',
  item: 'Ezber',
  result: 'Durum',
  score: 'Not',
  date: 'Tarih',
  teacherComment: 'Öğretmen yorumu',
  results: {
    passed: 'Geçti',
    assistantPassed: 'Geçti (asistan)',
    repeat: 'Tekrar okuyacak',
    ungraded: 'Not bekliyor',
    notRecited: 'Henüz okumadı',
  },
};

export type SpreadsheetLabels = typeof turkish;

const english: SpreadsheetLabels = {
  title: 'Term report',
  titleDateFormat: new Intl.DateTimeFormat('en', TITLE_DATE_OPTIONS),
  cellDateFormat: 'dd/mm/yyyy',
  summarySheet: 'Summary',
  itemSheet: 'Items',
  studentNumber: 'No.',
  studentName: 'Student',
  passedItemCount: 'Items passed',
  averageGrade: 'Average grade',
  recitationCount: 'Recitations',
  practiceMinutes: 'Practice (min)',
  coStudyMinutes: 'With family (min)',
  kumbaraPoints: 'Piggy bank',
  earnedPoints: 'Term points',
  item: 'Item',
  result: 'Result',
  score: 'Grade',
  date: 'Date',
  teacherComment: "Teacher's comment",
  results: {
    passed: 'Passed',
    assistantPassed: 'Passed (assistant)',
    repeat: 'Will try again',
    ungraded: 'Awaiting grade',
    notRecited: 'Not recited yet',
  },
};

export const SPREADSHEET_LABELS: Record<Language, SpreadsheetLabels> = { tr: turkish, en: english };
