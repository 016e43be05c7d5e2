import uuid from 'react-native-uuid';
import {
  decryptValue,
  encryptValue,
  findCode,
  NONCE_BYTE_COUNT,
  type Envelope,
} from '../../domain/will/envelope';
import type { WillCipher } from '../../domain/will/reconcileWill';
import type { Will } from '../../domain/will/will';
import type { SecureRandom } from '../../platform/secureRandom';

export function encryptWithNewNonce(
  secureRandom: SecureRandom,
  value: unknown,
  code: string,
): Envelope {
  return encryptValue(
    value,
    code,
    secureRandom.generateBytes(NONCE_BYTE_COUNT),
  );
}

export function createWillCipher(
  secureRandom: SecureRandom,
  codes: string[],
): WillCipher {
  return {
    readWill(envelope) {
      const will = envelope && decryptValue<Will>(envelope, codes);
      return will?.status === 'readable' ? will.value : null;
    },
    createVersion(will, keyEnvelope) {
      const code = findCode(keyEnvelope, codes);
      if (!code) return null;
      return {
        changeId: uuid.v4(),
        envelope: encryptWithNewNonce(secureRandom, will, code),
      };
    },
  };
}
