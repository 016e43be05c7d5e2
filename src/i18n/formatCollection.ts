import { getDeviceDate } from '../domain/time/getDeviceDate';
import { countDaysBetween, type IsoDate } from '../domain/time/isoDate';
import { formatDate } from './formatDate';
import { t } from './index';

/** "4 080 €". The interface font lacks the narrow space that `Intl` would use. */
export function formatAmount(amount: number): string {
  const value = String(amount).replace(/\B(?=(\d{3})+$)/g, '\u00a0');
  return t('news.collection.amount', { value });
}

/** "Encore 12 jours", "Dernier jour" or "Collecte terminée". */
export function formatTimeLeft(endDate: IsoDate, today: IsoDate): string {
  const count = countDaysBetween(today, endDate);
  if (count < 0) return t('news.collection.ended');
  if (count === 0) return t('news.collection.lastDay');
  return t('news.collection.daysLeft', { count });
}

/** When the editor last changed the amount raised. */
export function formatUpdateDay(updatedAt: Date, today: IsoDate): string {
  const dayCount = countDaysBetween(getDeviceDate(updatedAt), today);
  if (dayCount <= 0) return t('news.collection.updatedToday');
  if (dayCount === 1) return t('news.collection.updatedYesterday');
  return t('news.collection.updatedOn', {
    date: formatDate(updatedAt, 'd MMM'),
  });
}
