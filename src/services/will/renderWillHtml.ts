import { escapeHtml } from '../../domain/text/escapeHtml';
import { formatShare } from '../../domain/will/bequestShare';
import {
  WITNESS_COUNT,
  type WillWithStatus,
  type Witness,
} from '../../domain/will/will';
import { t } from '../../i18n';
import { formatWillDate } from '../../i18n/formatWill';
import { colors } from '../../theme';

// Rules and text colours only: the phones' print engines omit backgrounds.
const STYLES = `
@page { size: A4; margin: 20mm; @bottom-center { content: counter(page) ' / ' counter(pages); font: 9pt serif; } }
body { margin: 0; color: ${colors.text}; font: 11.5pt/1.5 Georgia, 'Noto Serif', serif; overflow-wrap: anywhere; word-wrap: break-word; }
section + section { page-break-before: always; }
header { margin-bottom: 16pt; padding-bottom: 6pt; border-bottom: 3pt double ${colors.gold}; text-align: center; }
h1 { margin: 0; color: ${colors.primary}; font-size: 22pt; font-weight: normal; }
h2 { margin: 16pt 0 6pt; border-bottom: 0.5pt solid ${colors.gold}; color: ${colors.primary}; font-size: 13.5pt; page-break-after: avoid; }
p, li { margin: 0 0 5pt; orphans: 2; widows: 2; }
ol { margin: 0; padding-left: 18pt; }
.copy { padding-left: 14pt; border-left: 2pt solid ${colors.gold}; font-size: 12.5pt; }
.clause { margin-bottom: 13pt; }
.text { min-height: 0.5em; white-space: pre-wrap; }
.note { color: ${colors.textSecondary}; font-size: 9.5pt; }
.blank { color: ${colors.primary}; font-style: italic; }
.closing, .witness { page-break-inside: avoid; }
.signature { width: 55%; height: 50pt; border-bottom: 0.5pt solid ${colors.borderStrong}; }
`;

const STEPS = ['copy', 'complete', 'revoke', 'sign', 'alone', 'keep'] as const;

/** `bdi` keeps an Arabic name from reordering the French around it. */
function renderField(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

/** What the writer fills in by hand. */
function renderBlank(
  name:
    | 'name'
    | 'birthDate'
    | 'birthPlace'
    | 'address'
    | 'place'
    | 'date'
    | 'signature',
): string {
  return `<span class="blank">[${t(`will.pdf.blanks.${name}`)}]</span>`;
}

function renderPart(
  part: 'guide' | 'copy' | 'witnesses',
  will: WillWithStatus,
  bodyHtml: string,
): string {
  const draftNote =
    will.status === 'draft'
      ? `<p><strong>${t('will.pdf.draft')}</strong></p>`
      : '';
  return `<section><header><h1>${t(`will.pdf.${part}.title`)}</h1>
<p class="note">${t(`will.pdf.${part}.subtitle`)}</p>${draftNote}</header>${bodyHtml}</section>`;
}

function renderGuide(): string {
  const steps = STEPS.map(
    (step) => `<li>${t(`will.pdf.guide.steps.${step}`)}</li>`,
  );
  return `<p><strong>${t('will.legal.title')}.</strong> ${t('will.pdf.guide.form')}</p>
<h2>${t('will.pdf.guide.stepsTitle')}</h2><ol>${steps.join('')}</ol>
<h2>${t('will.pdf.guide.estateTitle')}</h2>
<p>${t('will.legal.remainder')}</p><p>${t('will.legal.reservedShare')}</p><p>${t('will.bequests.hint')}</p>
<h2>${t('will.sections.burialWishes')}</h2><p>${t('will.burial.advice')}</p>`;
}

/** One paragraph for each line, so that each takes the direction of its own script. An empty text has no clause. */
function renderClause(text: string, introduction?: string): string {
  if (!text) return '';
  const lines = text
    .split(/\r\n|\r|\n/)
    .map((line) => `<p class="text" dir="auto">${escapeHtml(line)}</p>`);
  return `<div class="clause">${introduction ? `<p>${introduction}</p>` : ''}${lines.join('')}</div>`;
}

/** The date stays blank: a holographic will must bear the day on which it is written. */
function renderTextToCopy(will: WillWithStatus): string {
  const name = will.testatorName
    ? renderField(will.testatorName)
    : renderBlank('name');
  const place = will.place ? renderField(will.place) : renderBlank('place');
  const bequests = will.bequests.map(
    ({ beneficiary, basisPoints }) =>
      `<p>${t('will.pdf.copy.bequest', { share: formatShare(basisPoints) })} ${renderField(beneficiary)}.</p>`,
  );
  return `<div class="copy">
<div class="clause"><p>${t('will.pdf.copy.opening')}</p>
<p>${t('will.pdf.copy.name')} ${name}, ${t('will.pdf.copy.identity', {
    birthDate: renderBlank('birthDate'),
    birthPlace: renderBlank('birthPlace'),
    address: renderBlank('address'),
  })}</p></div>
${renderClause(will.faithDeclaration)}
${renderClause(will.debts, t('will.pdf.copy.debts'))}
${bequests.length > 0 ? `<div class="clause">${bequests.join('')}</div>` : ''}
${renderClause(will.burialWishes, t('will.pdf.copy.burialWishes'))}
<div class="closing"><p>${t('will.pdf.copy.place')} ${place}, ${t('will.pdf.copy.date')} ${renderBlank('date')}.</p>
<p>${renderBlank('signature')}</p></div></div>`;
}

function renderWitness(witness: Witness | undefined, index: number): string {
  const dots = '…'.repeat(12);
  return `<div class="witness"><h2>${t('will.pdf.witnesses.witness', { number: index + 1 })}</h2>
<p>${renderField(witness?.name || dots)}</p>
<p>${t('will.pdf.witnesses.date')} ${formatWillDate(witness?.date ?? null) || dots}</p>
<p class="note">${t('will.pdf.witnesses.signature')}</p><div class="signature"></div></div>`;
}

function renderWitnesses({
  testatorName,
  witnesses,
  status,
  date,
}: WillWithStatus): string {
  const blocks = Array.from({ length: WITNESS_COUNT }, (_, index) =>
    renderWitness(witnesses[index], index),
  );
  const lockDate =
    status === 'locked' && date
      ? `<p>${t('will.pdf.witnesses.lockedOn', { date: formatWillDate(date) })}</p>`
      : '';
  return `<p>${t('will.pdf.witnesses.statement')} ${testatorName ? renderField(testatorName) : renderBlank('name')}.</p>
${lockDate}<p class="note">${t('will.pdf.witnesses.value')}</p>${blocks.join('')}`;
}

/** The member's text is only ever concatenated after escaping, and never passed to i18next. */
export function renderWillHtml(will: WillWithStatus): string {
  return `<!doctype html>
<html lang="fr"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${t('will.pdf.title')}</title><style>${STYLES}</style></head><body>
${renderPart('guide', will, renderGuide())}
${renderPart('copy', will, renderTextToCopy(will))}
${renderPart('witnesses', will, renderWitnesses(will))}
</body></html>`;
}
