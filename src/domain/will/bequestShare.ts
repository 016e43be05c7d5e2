import { toAsciiDigits } from '../text/toAsciiDigits';

/** One third of the estate, rounded down. */
export const MAX_TOTAL_BASIS_POINTS = 3333;

export type ShareError =
  'shareMissing' | 'shareNotPositive' | 'shareTooPrecise' | 'shareNotNumeric';

/** Sign, integer digits, then decimals after a comma, a point or the Arabic separator. */
const SHARE_PATTERN = /^([-−–+]?)\s*(?=[.,٫]?\d)(\d*)(?:[.,٫](\d*))?\s*[%٪]?$/;

/** Converts a typed percentage to basis points from its digits, so that no float is ever summed. */
export function parseShare(text: string): number | ShareError {
  const trimmedText = toAsciiDigits(text).trim();
  if (trimmedText === '') return 'shareMissing';
  const match = SHARE_PATTERN.exec(trimmedText);
  if (!match) return 'shareNotNumeric';
  const [, sign = '', integerDigits = '', decimalDigits = ''] = match;
  if (sign !== '' && sign !== '+') return 'shareNotPositive';
  if (/[1-9]/.test(decimalDigits.slice(2))) return 'shareTooPrecise';
  const basisPoints = Number(
    integerDigits + decimalDigits.padEnd(2, '0').slice(0, 2),
  );
  return basisPoints === 0 ? 'shareNotPositive' : basisPoints;
}

/** Sums the shares that are valid. */
export function sumShares(bequests: { share: string }[]): number {
  return bequests
    .map(({ share }) => parseShare(share))
    .filter((share) => typeof share === 'number')
    .reduce((total, share) => total + share, 0);
}

/** 1720 gives "17,2 %". */
export function formatShare(basisPoints: number): string {
  return `${String(basisPoints / 100).replace('.', ',')}\u00a0%`;
}
