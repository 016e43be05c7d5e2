const decimalFormat = new Intl.NumberFormat('fr', { maximumFractionDigits: 1 });

/** "45 s", "22 min 5 s" or "4 h 50 min". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = durationSec % 60;
  if (hours > 0) return `${hours}\u00a0h ${minutes}\u00a0min`;
  if (minutes > 0) return `${minutes}\u00a0min ${seconds}\u00a0s`;
  return `${seconds}\u00a0s`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1e6
    ? `${Math.ceil(sizeBytes / 1e3)}\u00a0Ko`
    : `${decimalFormat.format(sizeBytes / 1e6)}\u00a0Mo`;
}

/** "1 question" or "1 240 questions". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)}\u00a0${count > 1 ? plural : singular}`;
}

/** Readex Pro lacks the narrow space that French digit groups use. */
export function formatNumber(value: number): string {
  return decimalFormat.format(value).replace(/\s/g, '\u00a0');
}
