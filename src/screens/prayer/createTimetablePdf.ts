import { isFriday } from 'date-fns/isFriday';
import { createStarPath } from '../../components/ui/starGeometry';
import { toHijriDate } from '../../domain/hijri/hijriDate';
import type { Place } from '../../domain/location/place';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { isFastLimit, PRAYER_NAMES } from '../../domain/prayer/prayer';
import {
  listPrayerDays,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import type { TimetablePeriod } from '../../domain/prayer/timetablePeriod';
import { escapeHtml } from '../../domain/text/escapeHtml';
import { toLocalNoon } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDay, formatHijriMonth } from '../../i18n/formatDay';
import {
  formatCalculationSummary,
  formatPlaceLabel,
  formatPrayerTime,
  formatShortPrayerName,
} from '../../i18n/formatPrayer';
import {
  formatPeriodRange,
  formatPeriodTitle,
  listPrayerNotes,
} from '../../i18n/formatTimetable';
import type { PdfDocument } from '../../services/createPdfSharing';
import { colors } from '../../theme';

// With 31 days and every note, the content is under 690 pt: iOS prints 730 pt a page, and Android more.
// All text is dark, because a print engine may omit the backgrounds.
const STYLES = `
@page { size: A4; margin: 20mm; }
body { margin: 0; color: ${colors.text}; font: 9.5pt/12pt -apple-system, Roboto, 'Noto Sans', sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { position: relative; min-height: 60pt; padding-right: 56pt; }
header svg { position: absolute; top: 0; right: 0; width: 50pt; height: 50pt; }
h1, p { margin: 0; }
h1 { color: ${colors.primary}; font-size: 21pt; line-height: 27pt; }
.kind { color: ${colors.goldText}; font-size: 8pt; letter-spacing: 1.5pt; text-transform: uppercase; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2pt 0; text-align: center; white-space: nowrap; }
thead th:not(.date) { width: 10.5%; }
thead th { padding: 4pt 0; border-bottom: 1.5pt solid ${colors.gold}; background: ${colors.primaryTint}; color: ${colors.primary}; }
small { display: block; font-size: 8pt; font-weight: normal; }
tbody tr { border-bottom: 0.5pt solid ${colors.border}; }
.date { padding-left: 6pt; text-align: left; }
td.date { color: ${colors.textSecondary}; font-size: 8.5pt; }
.friday { background: ${colors.goldTint}; }
.fast { color: ${colors.primary}; font-weight: bold; }
footer { padding-top: 6pt; color: ${colors.textSecondary}; font-size: 7.5pt; line-height: 10pt; }
`;

const STAR = `<svg viewBox="0 0 100 100"><path d="${createStarPath(50, 50, 48)}" fill="${colors.primary}"/><path d="${createStarPath(50, 50, 32)}" fill="none" stroke="${colors.gold}" stroke-width="3"/></svg>`;

function renderHeadings(period: TimetablePeriod): string {
  const cells = PRAYER_NAMES.map((prayer) => {
    const caption =
      period.kind === 'ramadan' && isFastLimit(prayer)
        ? t(`prayer.timetable.fastLimits.${prayer}`)
        : t(`prayer.arabicNames.${prayer}`);
    return `<th>${formatShortPrayerName(prayer)}<small>${caption}</small></th>`;
  });
  return `<tr><th class="date">${t('prayer.timetable.date')}</th><th class="date">${t('prayer.timetable.hijriDate')}</th>${cells.join('')}</tr>`;
}

function renderDay(
  { date, times }: PrayerDay,
  parameters: PrayerParameters,
  period: TimetablePeriod,
): string {
  const { day, month } = toHijriDate(date, parameters);
  const cells = PRAYER_NAMES.map(
    (prayer) =>
      `<td class="${period.kind === 'ramadan' && isFastLimit(prayer) ? 'fast' : ''}">${formatPrayerTime(times[prayer], parameters.timeZone)}</td>`,
  );
  return `<tr class="${isFriday(toLocalNoon(date)) ? 'friday' : ''}">
<th class="date">${formatDay(date, 'EEE d MMM')}</th><td class="date">${day} ${formatHijriMonth(month)}</td>${cells.join('')}</tr>`;
}

function listFooterLines(
  days: PrayerDay[],
  parameters: PrayerParameters,
  period: TimetablePeriod,
): string[] {
  const isRamadan = period.kind === 'ramadan';
  const summary = [
    ...(parameters.fridayTime
      ? [t('prayer.fridayAt', { time: parameters.fridayTime })]
      : []),
    formatCalculationSummary(parameters, isRamadan),
    t('prayer.timetable.shareFooter'),
  ];
  return [
    summary.join(' · '),
    ...(isRamadan && !period.isConfirmed
      ? [t('prayer.timetable.forecast')]
      : []),
    ...listPrayerNotes(days, parameters),
  ];
}

/** One A4 page. It names the place, and holds no coordinates. */
export function createTimetablePdf(
  place: Place,
  parameters: PrayerParameters,
  period: TimetablePeriod,
): PdfDocument {
  const days = listPrayerDays(parameters, period.startDate, period.dayCount);
  const placeLabel = formatPlaceLabel(place);
  const title = t('prayer.timetable.shareTitle', { place: placeLabel });
  // "The next 30 days" would be false for a later reader.
  const heading =
    period.kind === 'upcoming'
      ? t('prayer.timetable.thirtyDays')
      : formatPeriodTitle(period);
  const html = `<!doctype html>
<html lang="fr"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style></head><body>
<header>${STAR}<p class="kind">${t('prayer.title')}</p><h1>${heading}</h1><p>${escapeHtml(placeLabel)} · ${formatPeriodRange(period)}</p></header>
<table><thead>${renderHeadings(period)}</thead><tbody>${days.map((day) => renderDay(day, parameters, period)).join('')}</tbody></table>
<footer>${listFooterLines(days, parameters, period)
    .map((line) => `<p>${line}</p>`)
    .join('')}</footer>
</body></html>`;
  return {
    html,
    title,
    fileName: t('prayer.timetable.fileName', { date: period.startDate }),
  };
}
