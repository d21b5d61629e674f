import type { Role, Schemas } from '../../api/types';
import { i18n, type Language } from '../../i18n';
import { lightTheme } from '../../theme';
import { escapeValues } from '../../utils/escapeHtml';
import { createFormatters } from '../../utils/formatters';
import type { SlipPage } from './paginateSlips';

/** Registration can ask for the whole name, so a longer one is printed smaller, never cut off. */
const MAX_REGULAR_NAME_LENGTH = 28;

const STEP_KEYS = {
  student: 'childSteps',
  parent: 'parentSteps',
  teacher: 'staffSteps',
  admin: 'staffSteps',
} as const satisfies Record<Role, string>;

const { colors } = lightTheme;

// Five rows leave a tenth of the page free, for web views that print at a larger scale.
const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 8pt/1.3 -apple-system, Roboto, Arial, sans-serif; color: ${colors.text}; }
  section + section { page-break-before: always; }
  header { height: 18pt; }
  main { font-size: 0; }
  article { display: inline-block; vertical-align: top; width: 50%; min-height: 138pt;
    padding: 9pt 12pt 0; border: 0.5pt dashed ${colors.borderStrong}; font-size: 8pt; }
  h2 { font-size: 12pt; line-height: 1.15; overflow-wrap: anywhere; }
  ol { padding-left: 11pt; }
  .row { display: flex; justify-content: space-between; gap: 8pt; white-space: nowrap; }
  .truncated { overflow: hidden; text-overflow: ellipsis; }
  .muted { color: ${colors.textSecondary}; }
  .brand { color: ${colors.accent}; }
  .holder { display: flex; flex-direction: column; justify-content: center; min-height: 33pt; }
  .long-name { font-size: 8.5pt; }
  .code { flex: 1; padding: 2pt 7pt; border: 0.75pt solid ${colors.borderStrong};
    border-radius: 5pt; font-size: 6.5pt; }
  .code b { display: block; font: bold 15pt/1.1 Menlo, monospace; letter-spacing: 2pt; }
  .pin { border-color: ${colors.accent}; }
  .expiry { margin: 2pt 0; font-size: 7pt; text-align: right; }
`;

export interface PinSheet {
  pages: SlipPage[];
  expiresAt: string;
  institution: { name: string; code: string };
  language: Language;
}

/** A4 pages of cut-apart slips, as a document for `printToPdf`. */
export function buildPinSheetHtml({ pages, expiresAt, institution, language }: PinSheet): string {
  const t = i18n.getFixedT(language, 'pins');
  const { formatFullDate, formatTime } = createFormatters(language);
  // Read once, since a file holds up to 2,000 slips.
  const texts = t('slip', { returnObjects: true });
  const roleNames = t('roles', { returnObjects: true });
  const appName = t('appName');
  const expiry = t('slip.expiry', {
    date: `${formatFullDate(expiresAt)} ${formatTime(expiresAt)}`,
  });

  function renderSlip({ pin, role, displayName, className }: Schemas['PinSlip']): string {
    const steps = texts[STEP_KEYS[role]];
    const nameClass = displayName.length > MAX_REGULAR_NAME_LENGTH ? 'long-name' : '';
    return escapeValues`<article data-role="${role}">
      <p class="row">
        <span class="truncated muted"><b class="brand">${appName}</b> · ${institution.name}</span>
        <b>${[className, roleNames[role]].filter(Boolean).join(' · ')}</b>
      </p>
      <div class="holder">
        <h2 class="${nameClass}">${displayName}</h2>
        <p class="muted">${role === 'parent' ? texts.parentSuffix : ''}</p>
      </div>
      <div class="row">
        <p class="code">${texts.institutionCode}<b>${institution.code}</b></p>
        <p class="code pin">${texts.pin}<b>${pin}</b></p>
      </div>
      <p class="expiry muted">${expiry}</p>
      <ol><li>${steps.open}</li><li>${steps.enter}</li><li>${steps.choose}</li></ol>
    </article>`;
  }

  function renderPage({ className, slips }: SlipPage, pageIndex: number): string {
    const pageNumber = `${pageIndex + 1}/${pages.length}`;
    const header = escapeValues`<header class="row">
      <b class="truncated">${className ?? texts.staff}</b>
      <span class="muted">${texts.cutHint} · ${pageNumber}</span>
    </header>`;
    return `<section>${header}<main>${slips.map(renderSlip).join('')}</main></section>`;
  }

  return `<!DOCTYPE html><html lang="${language}">
    <head><meta charset="utf-8"><style>${STYLES}</style></head>
    <body>${pages.map(renderPage).join('')}</body>
  </html>`;
}
