import { PAGE_COUNT } from '../../domain/quran/divisions';
import {
  countDays,
  type PlanStatus,
  type ReadingPlan,
} from '../../domain/quran/readingPlan';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDay';

/** "Tout le Coran en 30 jours · jour 8". */
export function formatPlanLabel(plan: ReadingPlan, status: PlanStatus): string {
  const label =
    plan.ramadanYear === null
      ? t('readingPlan.label.days', { count: countDays(status) })
      : t('readingPlan.label.ramadan');
  return status.phase === 'reading' || status.phase === 'portionRead'
    ? t('readingPlan.label.withDay', { label, dayNumber: status.dayNumber })
    : label;
}

/** "Encore 9 pages". */
export function formatPlanTitle(status: PlanStatus): string {
  const { phase, readPageCount, lastPage, startDate } = status;
  switch (phase) {
    case 'upcoming':
      return t('readingPlan.upcoming.title', {
        date: formatDay(startDate, 'do MMMM'),
      });
    case 'reading':
      return t('readingPlan.reading.title', {
        count: lastPage - readPageCount,
      });
    case 'late':
      return t('readingPlan.late.title', { count: PAGE_COUNT - readPageCount });
    default:
      return t(`readingPlan.${phase}.title`);
  }
}

/** "Aujourd’hui : pages 142 à 161". */
export function formatPlanDetail(status: PlanStatus): string {
  const { phase, firstPage, lastPage } = status;
  const count = lastPage - firstPage + 1;
  if (phase === 'upcoming') return t('readingPlan.pace', { count });
  if (phase === 'late' || phase === 'finished') {
    return t(`readingPlan.${phase}.detail`);
  }
  return t('readingPlan.reading.portion', { count, firstPage, lastPage });
}
