const dateTimeFormat = new Intl.DateTimeFormat('fr-FR', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function formatDateTime(isoDateTime: string | null): string {
  return isoDateTime ? dateTimeFormat.format(new Date(isoDateTime)) : '—';
}

const DAY_MS = 24 * 60 * 60_000;

/** Whole days only. */
export function countDaysSince(isoDateTime: string): number {
  return Math.floor((Date.now() - Date.parse(isoDateTime)) / DAY_MS);
}
