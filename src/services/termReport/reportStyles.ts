import type { Schemas } from '../../api/types';
import { lightTheme, type Tone } from '../../theme';

export const RESULT_TONES = {
  passed: 'green',
  assistantPassed: 'green',
  repeat: 'amber',
  ungraded: 'blue',
  notRecited: 'neutral',
} as const satisfies Record<Schemas['TermReportItem']['result'], Tone>;

const { colors, gradients, tones } = lightTheme;

const toneClasses = Object.entries(tones).map(
  ([name, { tint, foreground }]) => `.${name} { background: ${tint}; color: ${foreground}; }`,
);

export const REPORT_STYLES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9.5pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; }
  section + section { page-break-before: always; }
  tr, footer, .figures, .kumbara { page-break-inside: avoid; }
  header { display: flex; align-items: center; gap: 14pt; padding: 16pt 18pt; border-radius: 14pt;
    color: ${colors.onPrimary}; background: linear-gradient(110deg, ${gradients.home[0]} 45%, ${gradients.home[1]}); }
  header svg { flex: none; width: 38pt; height: 38pt; }
  header div { flex: 1; }
  header b { display: block; font-size: 18pt; line-height: 1.2; }
  .range { padding: 4pt 10pt; border-radius: 20pt; font-weight: bold; white-space: nowrap;
    color: ${colors.accent}; background: ${colors.surface}; }
  h1 { margin-top: 16pt; font-size: 21pt; line-height: 1.2; }
  h2 { margin: 16pt 0 6pt; font-size: 12pt; color: ${colors.accent}; }
  .muted { color: ${colors.textSecondary}; }
  .figures { display: flex; gap: 7pt; margin-top: 12pt; }
  .figures p { flex: 1; padding: 9pt 4pt; border-radius: 10pt; font-size: 8.5pt; text-align: center; }
  .figures b { display: block; font-size: 17pt; line-height: 1.25; }
  table { width: 100%; border-collapse: collapse; }
  th { font-size: 8.5pt; color: ${colors.textSecondary}; background: ${colors.surfaceMuted}; }
  th, td { padding: 6pt 8pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; }
  th + th, td + td { width: 1%; white-space: nowrap; }
  .number { text-align: center; }
  .comment { font-size: 8.5pt; font-style: italic; white-space: pre-line; }
  .pill { display: inline-block; padding: 2pt 8pt; border-radius: 10pt; font-size: 8.5pt; font-weight: bold; }
  .virtues { display: flex; flex-wrap: wrap; justify-content: space-between; }
  .virtue { display: flex; align-items: center; gap: 8pt; width: 47%; padding: 4pt 0; }
  .virtue span { width: 28%; }
  .virtue b { width: 10%; text-align: right; }
  .bar { flex: 1; height: 6pt; border-radius: 3pt; background: ${tones.violet.tint}; }
  .bar div { height: 100%; border-radius: 3pt; background: ${tones.violet.solid}; }
  .remarks { display: flex; align-items: flex-end; gap: 18pt; margin-bottom: 12pt; }
  .remarks div { flex: 1; height: 70pt; border: 0.75pt solid ${colors.paperBorder}; border-radius: 10pt;
    background: ${colors.paper}; }
  .signature { width: 28%; padding-top: 4pt; border-top: 0.75pt solid ${colors.borderStrong}; text-align: center; }
  .signature b { display: block; }
  .footnote { font-size: 7.5pt; }
  ${toneClasses.join('\n')}
`;
