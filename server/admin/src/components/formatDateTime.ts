const dateTimeFormat = new Intl.DateTimeFormat('fr-FR', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function formatDateTime(isoDateTime: string | null): string {
  return isoDateTime ? dateTimeFormat.format(new Date(isoDateTime)) : '—';
}
