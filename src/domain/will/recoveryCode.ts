import { toAsciiDigits } from '../text/toAsciiDigits';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_PATTERN = /.{5}/g;

/** 150 bits. */
export const RECOVERY_CODE_LENGTH = 30;

/** Each of `RECOVERY_CODE_LENGTH` bytes gives one character. 32 divides 256, so there is no bias. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % 32]).join('');
}

/** Removes separators and case, and reads O as 0, and I and L as 1. */
export function normalizeRecoveryCode(text: string): string {
  return toAsciiDigits(text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(GROUP_PATTERN) ?? [];
}
