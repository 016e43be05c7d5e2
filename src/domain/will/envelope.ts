import nacl from 'tweetnacl';
import util from 'tweetnacl-util';
import type { Schemas } from '../api/schemas';

const FORMAT_VERSION = 1;
const KEY_ID_BYTE_COUNT = 8;

export const NONCE_BYTE_COUNT = nacl.secretbox.nonceLength;

/** The only form in which a will is stored or sent. `nonce` and `ciphertext` are base64. */
export type Envelope = Schemas['WillEnvelope'];

export type Decrypted<Value> =
  | { status: 'readable'; value: Value; code: string }
  | { status: 'codeMissing' | 'damaged' };

/** The code is random and long, so a fast hash is a sufficient key derivation. */
function hashCode(purpose: 'key' | 'keyId', code: string): Uint8Array {
  return nacl.hash(util.decodeUTF8(`oulfa/will/${purpose}/${code}`));
}

function deriveKey(code: string): Uint8Array {
  return hashCode('key', code).slice(0, nacl.secretbox.keyLength);
}

/** Tells a wrong code from an altered ciphertext, and reveals nothing of the key. */
export function deriveKeyId(code: string): string {
  const bytes = hashCode('keyId', code).slice(0, KEY_ID_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

export function findCode(
  envelope: Envelope | null,
  codes: readonly string[],
): string | undefined {
  return codes.find((code) => deriveKeyId(code) === envelope?.keyId);
}

export function encryptValue(
  value: unknown,
  code: string,
  nonce: Uint8Array,
): Envelope {
  const json = JSON.stringify({ version: FORMAT_VERSION, value });
  const box = nacl.secretbox(util.decodeUTF8(json), nonce, deriveKey(code));
  return {
    keyId: deriveKeyId(code),
    nonce: util.encodeBase64(nonce),
    ciphertext: util.encodeBase64(box),
  };
}

function openBox(envelope: Envelope, code: string): Uint8Array | null {
  try {
    return nacl.secretbox.open(
      util.decodeBase64(envelope.ciphertext),
      util.decodeBase64(envelope.nonce),
      deriveKey(code),
    );
  } catch {
    // Invalid base64, or a nonce of another length: the same outcome as a failed authentication.
    return null;
  }
}

/** An envelope from a newer format version counts as damaged, so it is never edited. */
export function decryptValue<Value>(
  envelope: Envelope,
  codes: readonly string[],
): Decrypted<Value> {
  const code = findCode(envelope, codes);
  if (!code) return { status: 'codeMissing' };
  const plaintext = openBox(envelope, code);
  if (!plaintext) return { status: 'damaged' };
  const { version, value } = JSON.parse(util.encodeUTF8(plaintext)) as {
    version: number;
    value: Value;
  };
  if (version !== FORMAT_VERSION) return { status: 'damaged' };
  return { status: 'readable', value, code };
}
