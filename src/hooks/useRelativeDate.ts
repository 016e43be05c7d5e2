import { formatRelativeDate } from '../i18n/formatDate';
import { useClockValue } from './useClockValue';

/** "Il y a 2 h" for an ISO instant, kept true as time passes. */
export function useRelativeDate(instant: string): string {
  return useClockValue((now) => formatRelativeDate(new Date(instant), now));
}
