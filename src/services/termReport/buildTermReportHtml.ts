import type { Schemas } from '../../api/types';
import { i18n, type Language } from '../../i18n';
import { logoGeometry } from '../../theme/logo';
import { escapeValues } from '../../utils/escapeHtml';
import { createFormatters } from '../../utils/formatters';
import { REPORT_STYLES, RESULT_TONES } from './reportStyles';

const NO_VALUE = '–';

const { viewBoxSize, pagesPath, standPath, standStrokeWidth } = logoGeometry;
const LOGO = `<svg viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
  <path d="${pagesPath}" fill="currentColor"/>
  <path d="${standPath}" stroke="currentColor" stroke-width="${standStrokeWidth}" stroke-linecap="round"/>
</svg>`;

type StudentReport = Schemas['StudentTermReport'];

interface TermReportDocument {
  report: Schemas['TermReport'];
  institutionName: string;
  teacherName: string;
  language: Language;
}

/** A document for `printToPdf` in which each of `report.students` starts a new A4 page. */
export function buildTermReportHtml({
  report,
  institutionName,
  teacherName,
  language,
}: TermReportDocument): string {
  const t = i18n.getFixedT(language, 'review');
  const texts = t('report.document', { returnObjects: true });
  const { formatFullDate, formatNumber } = createFormatters(language);

  const heading = escapeValues`<div><b>${texts.heading}</b>${institutionName}</div>
    <p class="range">${formatFullDate(report.startDate)} – ${formatFullDate(report.endDate)}</p>`;

  const tableHead = escapeValues`<thead><tr>
    <th>${texts.item}</th><th>${texts.result}</th><th class="number">${texts.score}</th>
    <th class="number">${texts.attemptCount}</th><th>${texts.date}</th>
  </tr></thead>`;

  const footer = escapeValues`<footer>
    <h2>${texts.teacherNote}</h2>
    <div class="remarks">
      <div></div>
      <p class="signature"><b>${teacherName}</b><span class="muted">${texts.signature}</span></p>
    </div>
    <p class="footnote muted">${t('appName')} · ${texts.footnote}</p>
  </footer>`;

  function renderSummary(student: StudentReport): string {
    const number = student.studentNumber && `${texts.studentNumber} ${student.studentNumber}`;
    return escapeValues`<h1>${student.displayName}</h1>
      <p class="muted">${[report.className, number].filter(Boolean).join(' · ')}</p>
      <div class="figures">
        <p class="green"><b>${student.passedItemCount}/${student.items.length}</b>${texts.passedItemCount}</p>
        <p class="brand"><b>${student.averageGrade ?? NO_VALUE}</b>${texts.averageGrade}</p>
        <p class="blue"><b>${formatNumber(student.practiceMinutes)}</b>${texts.practiceMinutes}</p>
        <p class="amber"><b>${formatNumber(student.coStudyMinutes)}</b>${texts.coStudyMinutes}</p>
        <p class="violet"><b>${formatNumber(student.earnedPoints)}</b>${texts.earnedPoints}</p>
      </div>`;
  }

  function renderItem(item: Schemas['TermReportItem']): string {
    return escapeValues`<tr>
      <td><b>${item.title}</b><p class="comment muted">${item.teacherComment ?? ''}</p></td>
      <td><span class="pill ${RESULT_TONES[item.result]}">${t(`report.results.${item.result}`)}</span></td>
      <td class="number"><b>${item.score ?? NO_VALUE}</b></td>
      <td class="number">${item.attemptCount || NO_VALUE}</td>
      <td class="muted">${item.date ? formatFullDate(item.date) : NO_VALUE}</td>
    </tr>`;
  }

  /** Omits virtues without points, since a printed zero would read as a judgement of the child. */
  function renderKumbara(student: StudentReport): string {
    const virtues = student.virtues.filter(({ points }) => points > 0);
    if (virtues.length === 0) return '';

    const maxPoints = Math.max(...virtues.map(({ points }) => points));
    const bars = virtues.map(
      ({ virtue, points }) => escapeValues`<div class="virtue">
        <span>${t(`virtues.${virtue}`)}</span>
        <div class="bar"><div style="width: ${(100 * points) / maxPoints}%"></div></div>
        <b>${points}</b>
      </div>`,
    );
    const title = escapeValues`<h2>${texts.kumbara}</h2>`;
    return `<div class="kumbara">${title}<div class="virtues">${bars.join('')}</div></div>`;
  }

  function renderStudent(student: StudentReport): string {
    return `<section>
      <header>${LOGO}${heading}</header>
      ${renderSummary(student)}
      ${escapeValues`<h2>${texts.items}</h2>`}
      <table>${tableHead}<tbody>${student.items.map(renderItem).join('')}</tbody></table>
      ${renderKumbara(student)}
      ${footer}
    </section>`;
  }

  return `<!DOCTYPE html><html lang="${language}">
    <head><meta charset="utf-8"><style>${REPORT_STYLES}</style></head>
    <body>${report.students.map(renderStudent).join('')}</body>
  </html>`;
}
