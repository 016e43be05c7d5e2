import { t } from './index';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "45 s", "22 min" or "4 h 50". */
export function formatDuration(durationSec: number): string {
  if (Math.round(durationSec) < 60) {
    return t('common.time.seconds', { seconds: Math.round(durationSec) });
  }
  const minuteCount = Math.round(durationSec / 60);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t('common.time.minutes', { minutes });
  if (minutes === 0) return t('common.time.hours', { hours });
  return t('common.time.hoursAndMinutes', {
    hours,
    minutes: padTwoDigits(minutes),
  });
}

/** "6:12" or "1:06:12". */
export function formatTimecode(positionSec: number): string {
  const secondCount = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const seconds = padTwoDigits(secondCount % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** Formats `value` with a decimal comma and no trailing zero. */
export function formatDecimal(value: number, maxFractionDigits = 2): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', ',');
}

/** "820 Ko", "8,4 Mo" or "1,7 Go", in decimal units as both systems' settings show them. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1e6) {
    return t('common.size.kilobytes', { value: Math.ceil(sizeBytes / 1e3) });
  }
  if (sizeBytes < 1e9) {
    const value = formatDecimal(sizeBytes / 1e6, sizeBytes < 1e7 ? 1 : 0);
    return t('common.size.megabytes', { value });
  }
  return t('common.size.gigabytes', {
    value: formatDecimal(sizeBytes / 1e9, 1),
  });
}

/** "4 500 km": to the nearest 10 km from 1,000 km on. */
export function formatDistance(distanceKm: number): string {
  const precisionKm = distanceKm < 1000 ? 1 : 10;
  const digits = String(Math.round(distanceKm / precisionKm) * precisionKm);
  return `${digits.replace(/\B(?=\d{3}$)/, '\u00a0')}\u00a0km`;
}
