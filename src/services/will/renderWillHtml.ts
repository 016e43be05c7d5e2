import { escapeHtml } from '../../domain/text/escapeHtml';
import { formatShare } from '../../domain/will/bequestShare';
import {
  WITNESS_COUNT,
  type Bequest,
  type WillWithStatus,
  type WillSection,
  type Witness,
} from '../../domain/will/will';
import { t } from '../../i18n';
import { formatWillDate } from '../../i18n/formatWill';
import { colors } from '../../theme';

// Rules and text colours only: the phones' print engines omit backgrounds.
const STYLES = `
@page { size: A4; margin: 20mm; @bottom-center { content: counter(page) ' / ' counter(pages); font: 9pt serif; } }
body { margin: 0; color: ${colors.text}; font: 11.5pt/1.5 Georgia, 'Noto Serif', serif; overflow-wrap: anywhere; word-wrap: break-word; }
header { padding-bottom: 6pt; border-bottom: 3pt double ${colors.gold}; text-align: center; }
h1 { margin: 0; color: ${colors.primary}; font-size: 26pt; font-weight: normal; letter-spacing: 1pt; }
h2 { margin: 16pt 0 6pt; border-bottom: 0.5pt solid ${colors.gold}; color: ${colors.primary}; font-size: 13.5pt; page-break-after: avoid; }
p { margin: 0 0 4pt; orphans: 2; widows: 2; }
.text { min-height: 0.5em; white-space: pre-wrap; }
.note { color: ${colors.textSecondary}; font-size: 9.5pt; }
aside { margin: 16pt 0; padding: 8pt 12pt 4pt; border: 0.75pt solid ${colors.gold}; font-size: 9.5pt; line-height: 1.45; }
table { width: 100%; margin-bottom: 6pt; border-collapse: collapse; table-layout: fixed; }
tr, .closing { page-break-inside: avoid; }
td { padding: 4pt 0; vertical-align: top; }
.bequests td { border-bottom: 0.5pt solid ${colors.border}; }
.share { width: 70pt; text-align: right; }
.total { font-weight: bold; }
.signatures td { padding: 2pt 16pt 0 0; }
.signatures p { margin: 0; }
.signature { height: 34pt; border-bottom: 0.5pt solid ${colors.borderStrong}; }
`;

const BLANK_FIELD = '…'.repeat(9);

/** `bdi` keeps an Arabic name from reordering the French around it. */
function renderField(text: string): string {
  return `<bdi>${escapeHtml(text || BLANK_FIELD)}</bdi>`;
}

function renderNote(text: string): string {
  return `<p class="note">${text}</p>`;
}

function renderHeading(section: WillSection): string {
  return `<h2>${t(`will.sections.${section}`)}</h2>`;
}

/** One paragraph for each line, so that each takes the direction of its own script. */
function renderText(text: string): string {
  if (!text) return renderNote(t('will.notWritten'));
  return text
    .split(/\r\n|\r|\n/)
    .map((line) => `<p class="text" dir="auto">${escapeHtml(line)}</p>`)
    .join('');
}

function renderShareRow(label: string, basisPoints: number): string {
  return `<td>${label}</td><td class="share">${formatShare(basisPoints)}</td>`;
}

function renderBequests(bequests: Bequest[]): string {
  if (bequests.length === 0) return renderNote(t('will.bequests.none'));
  const total = bequests.reduce((sum, { basisPoints }) => sum + basisPoints, 0);
  const rows = bequests.map(
    ({ beneficiary, basisPoints }) =>
      `<tr>${renderShareRow(renderField(beneficiary), basisPoints)}</tr>`,
  );
  return `<table class="bequests">${rows.join('')}
<tr class="total">${renderShareRow(t('will.pdf.total'), total)}</tr></table>
${renderNote(t('will.bequests.hint'))}`;
}

function renderSignatory(role: string, { name, date }: Witness): string {
  return `<td>${renderNote(role)}<p>${renderField(name)}</p>
<p class="note">${t('will.pdf.signedOn')} ${renderField(formatWillDate(date))}</p></td>`;
}

function renderSignatures({
  testatorName,
  date,
  witnesses,
}: WillWithStatus): string {
  const cells = [
    renderSignatory(t('will.pdf.testator'), { name: testatorName, date }),
    ...Array.from({ length: WITNESS_COUNT }, (_, index) =>
      renderSignatory(
        t('will.pdf.witness', { number: index + 1 }),
        witnesses[index] ?? { name: '', date: null },
      ),
    ),
  ];
  const lines = '<td><div class="signature"></div></td>'.repeat(cells.length);
  return `<table class="signatures"><tr>${cells.join('')}</tr><tr>${lines}</tr></table>`;
}

/** The member's text is only ever concatenated after escaping, and never passed to i18next. */
export function renderWillHtml(will: WillWithStatus): string {
  return `<!doctype html>
<html lang="fr"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${t('will.pdf.title')}</title><style>${STYLES}</style></head><body>
<header><h1>${t('will.pdf.title')}</h1><p>${renderField(will.testatorName)}</p>
${will.status === 'draft' ? renderNote(t('will.pdf.draft')) : ''}</header>
<aside><p><strong>${t('will.legal.title')}</strong></p>
<p>${t('will.legal.form')}</p><p>${t('will.legal.reservedShare')}</p></aside>
${renderHeading('faithDeclaration')}${renderText(will.faithDeclaration)}
${renderHeading('debts')}${renderText(will.debts)}
${renderHeading('bequests')}${renderBequests(will.bequests)}
${renderHeading('burialWishes')}${renderText(will.burialWishes)}
<div class="closing"><h2>${t('will.pdf.closing')}</h2>
<p>${t('will.pdf.place')} ${renderField(will.place)}, ${t('will.pdf.date')} ${renderField(formatWillDate(will.date))}</p>
${renderSignatures(will)}</div>
</body></html>`;
}
