const dayFormat = new Intl.DateTimeFormat('fr-FR', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

/** "lundi 8 février", from `YYYY-MM-DD`. */
export function formatDay(date: string): string {
  return dayFormat.format(new Date(date)).replace(' 1 ', ' 1er ');
}

/** "Lundi 8 février". */
export function formatDayHeading(date: string): string {
  const text = formatDay(date);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
