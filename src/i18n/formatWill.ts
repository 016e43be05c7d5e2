import type { IsoDate } from '../domain/time/isoDate';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type WillErrorCode,
} from '../domain/will/validateWillForm';
import type { Will } from '../domain/will/will';
import { formatDate } from './formatDate';
import { formatDay } from './formatDay';
import { t } from './index';

export function formatWillDate(date: IsoDate | null): string {
  return date ? formatDay(date, 'd MMMM yyyy').replace(/^1 /, '1er ') : '';
}

export function formatWillError(
  code: WillErrorCode | undefined,
): string | undefined {
  const maxLength = code === 'textTooLong' ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH;
  return code && t(`will.errors.${code}`, { maxLength });
}

export function formatSaveTime({ status, updatedAt }: Will): string {
  return t(`will.conflict.savedAt.${status}`, {
    date: formatDate(new Date(updatedAt)),
    time: formatDate(new Date(updatedAt), 'HH:mm'),
  });
}
